import { formatDayRange } from '@waypurse/domain/calendar/format';
import {
  type ExpenseFilter,
  type FilteredExpenses,
  getFilterRange,
} from '@waypurse/domain/expenses/filters';
import { countPurchases } from '@waypurse/domain/expenses/purchases';
import { formatMoney } from '@waypurse/domain/money/format';
import { formatCount } from '@waypurse/domain/text/text';
import type { ReactNode } from 'react';

import { joinFacts } from '@/components/joinFacts';
import { HeadlineTile } from '@/components/layout/HeadlineTile';
import { useToday } from '@/data/clock';
import { useUser } from '@/data/ledger';

import { formatPeriod } from '../formatPeriod';

interface FilterTotalProps {
  filter: ExpenseFilter;
  result: FilteredExpenses;
}

export function FilterTotal({ filter, result }: FilterTotalProps): ReactNode {
  const user = useUser();
  const today = useToday();
  const isOffsetMonth = filter.month !== undefined && user.monthStartDay !== 1;
  const includesEvents = result.eventMinor !== 0 && !filter.eventId && !filter.isEventOnly;
  return (
    <HeadlineTile
      label={joinFacts('Total', formatPeriod(filter, today))}
      value={formatMoney(result.allMinor, user)}
      caption={joinFacts(
        formatCount(countPurchases(result.expenses), 'expense'),
        isOffsetMonth && formatDayRange(getFilterRange(filter, user.monthStartDay), today),
        includesEvents && `includes ${formatMoney(result.eventMinor, user)} on events`,
      )}
    />
  );
}
