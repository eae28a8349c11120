import { listMonthlyContributions } from '@waypurse/domain/goals/contributions';
import type { ReactNode } from 'react';

import { BarChart } from '@/components/charts/BarChart';
import { ChartCard } from '@/components/charts/ChartCard';
import { buildMonthColumn, type ChartSeries } from '@/components/charts/chartData';
import { useCurrentMonth } from '@/data/clock';
import { useLedger } from '@/data/ledger';

const SERIES: ChartSeries[] = [{ name: 'Saved', color: 'brand' }];

export function ContributionChart({ goalId }: { goalId: string }): ReactNode {
  const totals = listMonthlyContributions(useLedger(), goalId, useCurrentMonth());
  return (
    <ChartCard title="Monthly contributions">
      <BarChart
        series={SERIES}
        columns={totals.map(({ month, totalMinor }) => buildMonthColumn(month, [totalMinor]))}
        emptyMessage="Nothing saved in these months"
      />
    </ChartCard>
  );
}
