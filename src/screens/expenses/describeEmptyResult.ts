import { formatMonth } from '@waypurse/domain/calendar/format';
import type { ExpenseFilter } from '@waypurse/domain/expenses/filters';

import type { IconName } from '@/components/Icon';

interface EmptyResult {
  icon: IconName;
  title: string;
  message: string;
}

/** Every month starts empty, so a filter that has only `month` is not described as a mismatch. */
export function describeEmptyResult({ month, ...criteria }: ExpenseFilter): EmptyResult {
  return month && !Object.values(criteria).some(Boolean)
    ? {
        icon: 'calendar-blank',
        title: `Nothing in ${formatMonth(month)}`,
        message: 'What you log for this month appears here.',
      }
    : {
        icon: 'text-search',
        title: 'Nothing matches',
        message: 'Try another month, fewer filters or a different word.',
      };
}
