import { useNavigation } from '@react-navigation/native';
import { getSpendingTotals } from '@waypurse/domain/expenses/totals';
import { formatMoney } from '@waypurse/domain/money/format';
import type { ReactNode } from 'react';

import { StatTile } from '@/components/layout/StatTile';
import { useToday } from '@/data/clock';
import { useLedger, useUser } from '@/data/ledger';

export function SpentTodayTile(): ReactNode {
  const navigation = useNavigation();
  const user = useUser();
  const today = useToday();
  const range = { start: today, end: today };
  const { everydayMinor, eventMinor } = getSpendingTotals(useLedger(), range);
  return (
    <StatTile
      label="Spent today"
      value={formatMoney(everydayMinor, user)}
      caption={eventMinor === 0 ? undefined : `Events ${formatMoney(eventMinor, user)}`}
      onPress={() => navigation.navigate('FilteredExpenses', { ...range, isEverydayOnly: true })}
    />
  );
}
