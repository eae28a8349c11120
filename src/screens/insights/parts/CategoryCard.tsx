import type { DayRange } from '@waypurse/domain/calendar/day';
import { getSpendingTotals } from '@waypurse/domain/expenses/totals';
import { listCategoryShares } from '@waypurse/domain/insights/categoryShares';
import { formatMoney } from '@waypurse/domain/money/format';
import type { ReactNode } from 'react';

import { ChartCard } from '@/components/charts/ChartCard';
import { DonutChart } from '@/components/charts/DonutChart';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Stack } from '@/components/layout/Stack';
import { openSheet } from '@/components/overlays/overlayStore';
import { useLedger, useUser } from '@/data/ledger';
import { ExpenseEditor } from '@/screens/expenses/ExpenseEditor';

import { CategoryLegendRow } from './CategoryLegendRow';
import { useOpenExpenses } from './useOpenExpenses';

function formatShare(percent: number | null, hasTinyShare: boolean): string {
  if (percent === null) return 'Net refund';
  if (percent === 100 && hasTinyShare) return '>99%';
  return percent === 0 ? '<1%' : `${percent}%`;
}

export function CategoryCard({ range }: { range: DayRange }): ReactNode {
  const ledger = useLedger();
  const user = useUser();
  const openExpenses = useOpenExpenses(range);
  const shares = listCategoryShares(ledger, range);
  if (shares.length === 0) {
    return (
      <EmptyState
        icon="chart-donut"
        title="No everyday spending"
        message="Once this period has an expense, you’ll see where your money went."
        action={{ label: 'Add an expense', onPress: () => openSheet(ExpenseEditor, {}) }}
      />
    );
  }
  const hasTinyShare = shares.some(({ percent }) => percent === 0);
  return (
    <ChartCard title="By category">
      <DonutChart
        label="Everyday"
        value={formatMoney(getSpendingTotals(ledger, range).everydayMinor, user)}
        slices={shares.map(({ category, spentMinor }) => ({
          name: category.name,
          value: spentMinor,
          hue: category.color,
        }))}
      />
      <Stack gap="none">
        {shares.map(({ category, spentMinor, percent }) => (
          <CategoryLegendRow
            key={category.id}
            category={category}
            detail={formatShare(percent, hasTinyShare)}
            value={formatMoney(spentMinor, user)}
            onPress={() => openExpenses({ categoryId: category.id, isEverydayOnly: true })}
          />
        ))}
      </Stack>
    </ChartCard>
  );
}
