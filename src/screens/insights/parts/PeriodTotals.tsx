import type { DayRange } from '@waypurse/domain/calendar/day';
import { formatDayRange } from '@waypurse/domain/calendar/format';
import { getSpendingTotals } from '@waypurse/domain/expenses/totals';
import { formatMoney } from '@waypurse/domain/money/format';
import type { ReactNode } from 'react';

import { HeadlineTile } from '@/components/layout/HeadlineTile';
import { StatRow, StatTile } from '@/components/layout/StatTile';
import { useLedger, useUser } from '@/data/ledger';

import { useOpenExpenses } from './useOpenExpenses';

export function PeriodTotals({ range }: { range: DayRange }): ReactNode {
  const user = useUser();
  const openExpenses = useOpenExpenses(range);
  const { everydayMinor, eventMinor, allMinor } = getSpendingTotals(useLedger(), range);
  return (
    <>
      <HeadlineTile
        label="Everyday spending"
        value={formatMoney(everydayMinor, user)}
        caption={user.monthStartDay === 1 ? undefined : formatDayRange(range)}
        onPress={() => openExpenses({ isEverydayOnly: true })}
      />
      {eventMinor !== 0 && (
        <StatRow>
          <StatTile
            label="Events"
            value={formatMoney(eventMinor, user)}
            onPress={() => openExpenses({ isEventOnly: true })}
          />
          <StatTile
            label="All spending"
            value={formatMoney(allMinor, user)}
            onPress={() => openExpenses({})}
          />
        </StatRow>
      )}
    </>
  );
}
