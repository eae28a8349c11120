import type { DayRange } from '@waypurse/domain/calendar/day';
import { type ReactNode, useDeferredValue } from 'react';

import { PanelScreen } from '@/components/layout/PanelScreen';
import { CashFlowCard } from '@/screens/incomes/CashFlowCard';

import { BudgetComparisonCard } from './parts/BudgetComparisonCard';
import { CategoryCard } from './parts/CategoryCard';
import { ForecastSection } from './parts/ForecastSection';
import { HealthSection } from './parts/HealthSection';
import { MerchantRanking } from './parts/MerchantRanking';
import { PeriodSelector } from './parts/PeriodSelector';
import { PeriodTotals } from './parts/PeriodTotals';
import { RecommendationsSection } from './parts/RecommendationsSection';
import { TrendCard } from './parts/TrendCard';
import { usePeriod } from './parts/usePeriod';

export function InsightsScreen(): ReactNode {
  const period = usePeriod();
  // The sections beneath the first screenful render after it has been painted.
  const deferredRange = useDeferredValue<DayRange | null>(period.range, null);
  return (
    <PanelScreen
      title="Insights"
      panel={
        <>
          <PeriodSelector period={period} />
          <PeriodTotals range={period.range} />
        </>
      }
    >
      <CategoryCard range={period.range} />
      {deferredRange && (
        <>
          <BudgetComparisonCard range={deferredRange} />
          <TrendCard range={deferredRange} />
          <CashFlowCard range={deferredRange} />
          <MerchantRanking range={deferredRange} />
          <HealthSection />
          <ForecastSection />
          <RecommendationsSection />
        </>
      )}
    </PanelScreen>
  );
}
