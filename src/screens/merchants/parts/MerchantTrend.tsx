import { useNavigation } from '@react-navigation/native';
import { ALL_TIME, type DayRange } from '@waypurse/domain/calendar/day';
import { getMonthSpan } from '@waypurse/domain/insights/period';
import { listTrendMonths } from '@waypurse/domain/insights/trend';
import type { Merchant } from '@waypurse/domain/merchants/merchants';
import { getMerchantMonthTotal } from '@waypurse/domain/merchants/spending';
import type { ReactNode } from 'react';

import { BarChart } from '@/components/charts/BarChart';
import { ChartCard } from '@/components/charts/ChartCard';
import { buildMonthColumn, type ChartSeries } from '@/components/charts/chartData';
import { useToday } from '@/data/clock';
import { useUser } from '@/data/ledger';

interface MerchantTrendProps {
  merchant: Merchant;
  /** The period with which the chart ends. Null ends it with the merchant's latest expense. */
  range: DayRange | null;
}

const SERIES: ChartSeries[] = [{ name: 'Spent', color: 'brand' }];

export function MerchantTrend({ merchant, range }: MerchantTrendProps): ReactNode {
  const navigation = useNavigation();
  const { monthStartDay } = useUser();
  const today = useToday();
  const history = { start: ALL_TIME.start, end: merchant.expenses[0]?.date ?? today };
  const columns = listTrendMonths(getMonthSpan(range ?? history, monthStartDay)).map((month) =>
    buildMonthColumn(month, [getMerchantMonthTotal(merchant, month, monthStartDay)], () =>
      navigation.navigate('FilteredExpenses', { month, merchant: merchant.name }),
    ),
  );
  return (
    <ChartCard title="By month">
      <BarChart series={SERIES} columns={columns} emptyMessage="No spending in these months" />
    </ChartCard>
  );
}
