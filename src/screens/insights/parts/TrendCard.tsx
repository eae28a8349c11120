import { useNavigation } from '@react-navigation/native';
import type { DayRange } from '@waypurse/domain/calendar/day';
import { formatMonth } from '@waypurse/domain/calendar/format';
import { getMonthSpan } from '@waypurse/domain/insights/period';
import { getTrend } from '@waypurse/domain/insights/trend';
import type { ReactNode } from 'react';

import { ChartCard } from '@/components/charts/ChartCard';
import { buildMonthColumn, type ChartSeries } from '@/components/charts/chartData';
import { LineChart } from '@/components/charts/LineChart';
import { joinFacts } from '@/components/joinFacts';
import { useCurrentMonth, useToday } from '@/data/clock';
import { useLedger, useUser } from '@/data/ledger';

const SERIES: ChartSeries[] = [{ name: 'Everyday spending', color: 'brand' }];

export function TrendCard({ range }: { range: DayRange }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const span = getMonthSpan(range, useUser().monthStartDay);
  const isInProgress = useCurrentMonth() === span.last;
  const columns = getTrend(useLedger(), span).map(({ month, spentMinor }) =>
    buildMonthColumn(month, [spentMinor], () =>
      navigation.navigate('FilteredExpenses', { month, isEverydayOnly: true }),
    ),
  );
  return (
    <ChartCard
      title={`${columns.length}-month trend`}
      caption={joinFacts(
        'Everyday spending',
        isInProgress && `${formatMonth(span.last, today)} so far`,
      )}
    >
      <LineChart series={SERIES} columns={columns} emptyMessage="No spending in these months" />
    </ChartCard>
  );
}
