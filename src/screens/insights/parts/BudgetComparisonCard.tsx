import { useNavigation } from '@react-navigation/native';
import { formatRemaining } from '@waypurse/domain/budgets/state';
import type { DayRange } from '@waypurse/domain/calendar/day';
import { compareBudgets } from '@waypurse/domain/insights/budgetComparison';
import { describeMonthSpan, getMonthSpan, getSpanRange } from '@waypurse/domain/insights/period';
import { formatMoney } from '@waypurse/domain/money/format';
import type { ReactNode } from 'react';

import { BarChart } from '@/components/charts/BarChart';
import { ChartCard } from '@/components/charts/ChartCard';
import type { ChartSeries } from '@/components/charts/chartData';
import { Button } from '@/components/controls/Button';
import { toIconName } from '@/components/Icon';
import { Stack } from '@/components/layout/Stack';
import { useLedger, useUser } from '@/data/ledger';

import { CategoryLegendRow } from './CategoryLegendRow';
import { useOpenExpenses } from './useOpenExpenses';

const TITLE = 'Budget vs actual';
const BUDGET_SERIES: ChartSeries = { name: 'Budget', color: 'strongOutline' };
const SERIES: ChartSeries[] = [BUDGET_SERIES, { name: 'Spent', color: 'brand' }];
const OVER_BUDGET_COLORS = [BUDGET_SERIES.color, 'negative'] as const;

export function BudgetComparisonCard({ range }: { range: DayRange }): ReactNode {
  const navigation = useNavigation();
  const user = useUser();
  const span = getMonthSpan(range, user.monthStartDay);
  const openExpenses = useOpenExpenses(getSpanRange(span, user.monthStartDay));
  const { lines, total } = compareBudgets(useLedger(), span);
  const openBudgets = (): void => navigation.navigate('Budgets', { month: span.last });

  if (lines.length === 0) {
    return (
      <ChartCard title={TITLE} caption={`No limits are set for ${describeMonthSpan(span)}.`}>
        <Button variant="secondary" isCompact label="Set a limit" onPress={openBudgets} />
      </ChartCard>
    );
  }

  const scope = span.first === span.last ? '' : ', counting each category’s months with a limit';
  const caption = `${formatMoney(total.spentMinor, user)} spent of ${formatMoney(total.limitMinor, user)} budgeted for ${describeMonthSpan(span)}${scope}`;
  return (
    <ChartCard title={TITLE} caption={caption} legend={SERIES}>
      <BarChart
        series={SERIES}
        initialIndex={0}
        columns={lines.map(({ category, limitMinor, spentMinor, state }) => ({
          name: category.name,
          icon: toIconName(category.icon),
          values: [limitMinor, spentMinor],
          colors: state === 'over' ? OVER_BUDGET_COLORS : undefined,
          onPress: openBudgets,
        }))}
      />
      <Stack gap="none">
        {lines.map(({ category, spentMinor, remainingMinor, state }) => (
          <CategoryLegendRow
            key={category.id}
            category={category}
            detail={formatMoney(spentMinor, user)}
            value={formatRemaining(remainingMinor, user)}
            valueColor={state === 'over' ? 'negative' : undefined}
            onPress={() => openExpenses({ categoryId: category.id, isEverydayOnly: true })}
          />
        ))}
      </Stack>
    </ChartCard>
  );
}
