import { useNavigation } from '@react-navigation/native';
import { getBudgetSummary } from '@waypurse/domain/budgets/summary';
import { formatDayRange } from '@waypurse/domain/calendar/format';
import { getMonthRange } from '@waypurse/domain/calendar/month';
import { getSpendingTotals } from '@waypurse/domain/expenses/totals';
import { formatMoney } from '@waypurse/domain/money/format';
import type { ReactNode } from 'react';

import { HeadlineTile } from '@/components/layout/HeadlineTile';
import { Text } from '@/components/Text';
import { useCurrentMonth, useToday } from '@/data/clock';
import { useLedger, useUser } from '@/data/ledger';

import { MonthBudgetBar } from './MonthBudgetBar';

export function SpentThisMonthTile(): ReactNode {
  const navigation = useNavigation();
  const ledger = useLedger();
  const user = useUser();
  const today = useToday();
  const month = useCurrentMonth();
  const range = getMonthRange(month, user.monthStartDay);
  const { everydayMinor, eventMinor } = getSpendingTotals(ledger, range);
  const budgets = getBudgetSummary(ledger, month);

  return (
    <HeadlineTile
      label="Spent this month"
      value={formatMoney(everydayMinor, user)}
      caption={user.monthStartDay === 1 ? undefined : formatDayRange(range, today)}
      onPress={() => navigation.navigate('FilteredExpenses', { month, isEverydayOnly: true })}
    >
      {budgets.lines.length > 0 && <MonthBudgetBar budgets={budgets} />}
      {eventMinor !== 0 && (
        <Text variant="caption">{`Plus ${formatMoney(eventMinor, user)} on events`}</Text>
      )}
    </HeadlineTile>
  );
}
