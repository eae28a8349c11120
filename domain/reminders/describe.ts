import { type Day, getLocalDay } from '../calendar/day';
import { formatDay, formatRelativeDay } from '../calendar/format';
import { getLocalTime, type Instant } from '../calendar/instant';
import { findRow, type Ledger } from '../ledger/ledger';
import type { Reminder } from '../records/schema';
import { formatInteger } from '../text/text';
import { formatDistance } from '../vehicles/readings';
import { isMileageReached } from './due';

export const PERIOD_NOUNS = { weekly: 'week', monthly: 'month', yearly: 'year' };
const PERIOD_ADVERBS = { weekly: 'Weekly', monthly: 'Monthly', yearly: 'Yearly' };

function formatMileage(ledger: Ledger, { vehicleId }: Reminder, mileage: number): string {
  const unit = findRow(ledger, 'vehicles', vehicleId)?.odometerUnit;
  return unit ? formatDistance(mileage, unit) : `${formatInteger(mileage)} (no vehicle)`;
}

/** `Tomorrow at 09:00`, or `Fri 5 Mar at 09:00`. */
export function describeInstant(instant: Instant, today: Day): string {
  return `${formatRelativeDay(getLocalDay(instant), today)} at ${getLocalTime(instant)}`;
}

/** `Today at 09:00`, `Fri 5 Mar`, `Fri 5 Mar or at 48,000 mi`, or `Reached 48,000 mi`. */
export function describeDue(ledger: Ledger, reminder: Reminder, today: Day): string {
  const { dueAt, dueMileage } = reminder;
  const mileage = dueMileage === null ? null : formatMileage(ledger, reminder, dueMileage);
  if (isMileageReached(ledger, reminder)) return `Reached ${mileage}`;
  if (dueAt === null) return `At ${mileage}`;
  const day = getLocalDay(dueAt);
  const showsTime = day === today || reminder.type === 'appointment';
  const date = showsTime ? describeInstant(dueAt, today) : formatRelativeDay(day, today);
  return mileage === null ? date : `${date} or at ${mileage}`;
}

/** `Monthly`, `Every 3 months`, `Yearly or every 10,000 mi`, or null if it does not repeat. */
export function describeRepeat(ledger: Ledger, reminder: Reminder): string | null {
  const { repeat, repeatInterval, repeatDistance } = reminder;
  const distance = repeatDistance === null ? null : formatMileage(ledger, reminder, repeatDistance);
  if (repeat === 'none') return distance && `Every ${distance}`;
  const period =
    repeatInterval === 1
      ? PERIOD_ADVERBS[repeat]
      : `Every ${repeatInterval} ${PERIOD_NOUNS[repeat]}s`;
  return distance === null ? period : `${period} or every ${distance}`;
}

/** `3 of 10`, `Until 5 Dec`, or null if the series has no end. */
export function describeEnd(reminder: Reminder, today: Day): string | null {
  const { occurrenceIndex, repeatCount, repeatUntil } = reminder;
  if (repeatCount !== null) return `${occurrenceIndex + 1} of ${repeatCount}`;
  return repeatUntil && `Until ${formatDay(repeatUntil, today)}`;
}

/** `Done 5 Mar`, `Skipped 5 Mar`, `Paid itself 5 Mar` or `Received 5 Mar`. */
export function describeOutcome(reminder: Reminder, today: Day): string {
  const day = formatDay(getLocalDay(reminder.completedAt ?? reminder.updatedAt), today);
  if (reminder.status === 'dismissed') return `Skipped ${day}`;
  if (reminder.isIncome) return `Received ${day}`;
  return `${reminder.completedAutomatically ? 'Paid itself' : 'Done'} ${day}`;
}
