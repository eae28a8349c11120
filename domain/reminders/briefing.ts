import type { Day } from '../calendar/day';
import type { Ledger } from '../ledger/ledger';
import type { Reminder } from '../records/schema';
import { type CostDue, getRangeAhead, listCostsDue } from './costs';
import { getDueDay, getWarningDay, groupByDueState } from './due';

export const SOON_DAY_COUNT = 7;

export interface ReminderAlerts {
  overdue: Reminder[];
  /** Due today or within their warning period, apart from those in `listCostsDueSoon`. */
  approaching: Reminder[];
}

export function listCostsDueSoon(ledger: Ledger, today: Day): CostDue[] {
  return listCostsDue(ledger, getRangeAhead(today, SOON_DAY_COUNT), today);
}

/** With `listCostsDueSoon`, everything that a notification would have announced by tonight. */
export function getReminderAlerts(ledger: Ledger, today: Day): ReminderAlerts {
  const groups = groupByDueState(ledger, today);
  const soon = getRangeAhead(today, SOON_DAY_COUNT);
  const warned = groups.upcoming.filter((reminder) => {
    const warningDay = getWarningDay(reminder);
    return warningDay !== null && warningDay <= today;
  });
  const isCostDueSoon = (reminder: Reminder): boolean =>
    Boolean(reminder.expectedAmountMinor) &&
    (getDueDay(ledger, reminder, today) ?? today) <= soon.end;
  return {
    overdue: groups.overdue,
    approaching: [...groups.today, ...warned].filter((reminder) => !isCostDueSoon(reminder)),
  };
}
