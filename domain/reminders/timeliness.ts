import { type Day, type DayRange, getLocalDay, isInRange } from '../calendar/day';
import { findRows, type Ledger } from '../ledger/ledger';
import type { Reminder } from '../records/schema';

export interface BillCounts {
  onTimeCount: number;
  lateCount: number;
}

/** The last day on which completing the occurrence is on time. */
export function getDeadline({ deadlineDate, dueAt }: Reminder): Day | null {
  return deadlineDate ?? (dueAt && getLocalDay(dueAt));
}

/** Null for what does not count: another type, an income, a skipped bill, or one not yet late. */
export function getBillTimeliness(reminder: Reminder, today: Day): 'on_time' | 'late' | null {
  const { type, isIncome, status, completedAt, updatedAt } = reminder;
  const deadline = getDeadline(reminder);
  if (type !== 'bill' || isIncome || status === 'dismissed' || deadline === null) return null;
  if (status === 'pending') return today > deadline ? 'late' : null;
  return getLocalDay(completedAt ?? updatedAt) > deadline ? 'late' : 'on_time';
}

/** Counts the bills whose deadline is within `range`. */
export function countBillsByTimeliness(ledger: Ledger, range: DayRange, today: Day): BillCounts {
  const counts = { onTimeCount: 0, lateCount: 0 };
  for (const bill of findRows(ledger, 'reminders', 'type', 'bill')) {
    const deadline = getDeadline(bill);
    if (deadline === null || !isInRange(deadline, range)) continue;
    const timeliness = getBillTimeliness(bill, today);
    if (timeliness === 'on_time') counts.onTimeCount += 1;
    if (timeliness === 'late') counts.lateCount += 1;
  }
  return counts;
}
