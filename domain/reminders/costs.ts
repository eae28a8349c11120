import { addDays, ALL_TIME, type Day, type DayRange, isInRange } from '../calendar/day';
import { combineDayAndTime } from '../calendar/instant';
import { memoizeByIdentity } from '../collections/maps';
import type { Ledger } from '../ledger/ledger';
import { divideAmount, sumAmounts } from '../money/amount';
import type { Reminder } from '../records/schema';
import { compareStrings } from '../text/text';
import { getDueDay, listPendingReminders } from './due';
import { iterateLaterDays } from './recurrence';

/** One time that a pending reminder's amount falls due. */
export interface CostDue {
  reminder: Reminder;
  day: Day;
  amountMinor: number;
}

export interface SubscriptionCosts {
  monthlyMinor: number;
  yearlyMinor: number;
}

const PERIODS_PER_YEAR = { none: 0, weekly: 52, monthly: 12, yearly: 1 };

const getFollowingDay = memoizeByIdentity(
  (reminder: Reminder): Day => iterateLaterDays(reminder).next().value ?? ALL_TIME.end,
);

/** "The next `dayCount` days": from today to the day that is `dayCount` days away. */
export function getRangeAhead(today: Day, dayCount: number): DayRange {
  return { start: today, end: addDays(today, dayCount) };
}

/**
 * Each time that a cost falls due within `range`, soonest first. A range that starts today leaves
 * out an overdue occurrence, but not the later ones of its series.
 */
export function listCostsDue(ledger: Ledger, range: DayRange, today: Day): CostDue[] {
  const latestDueAt = combineDayAndTime(addDays(range.end, 1), '00:00');
  const costs: CostDue[] = [];
  for (const reminder of listPendingReminders(ledger)) {
    const amountMinor = reminder.expectedAmountMinor;
    if (!amountMinor) continue;
    // Most reminders lie beyond the range, and these comparisons skip them without date arithmetic.
    const isDueLater =
      reminder.dueAt !== null && reminder.dueAt > latestDueAt && reminder.dueMileage === null;
    if (isDueLater && getFollowingDay(reminder) > range.end) continue;

    const dueDay = getDueDay(ledger, reminder, today);
    if (dueDay && isInRange(dueDay, range)) costs.push({ reminder, day: dueDay, amountMinor });
    for (const day of iterateLaterDays(reminder)) {
      if (day > range.end) break;
      if (day >= range.start) costs.push({ reminder, day, amountMinor });
    }
  }
  return costs.sort((left, right) => compareStrings(left.day, right.day));
}

/** Each time that a cost fell due before today and is still unpaid. */
export function listOverdueCosts(ledger: Ledger, today: Day): CostDue[] {
  return listCostsDue(ledger, { start: ALL_TIME.start, end: addDays(today, -1) }, today);
}

export function listSubscriptions(ledger: Ledger): Reminder[] {
  return listPendingReminders(ledger).filter(({ type }) => type === 'subscription');
}

export function sumCostsDue(costs: readonly CostDue[]): number {
  return sumAmounts(costs, (cost) => cost.amountMinor);
}

/** What the repeating subscriptions cost at their current prices. A year has 52 weeks. */
export function getSubscriptionCosts(ledger: Ledger): SubscriptionCosts {
  const yearlyMinor = sumAmounts(
    listSubscriptions(ledger),
    ({ expectedAmountMinor, repeat, repeatInterval }) =>
      divideAmount((expectedAmountMinor ?? 0) * PERIODS_PER_YEAR[repeat], repeatInterval),
  );
  return { monthlyMinor: divideAmount(yearlyMinor, 12), yearlyMinor };
}
