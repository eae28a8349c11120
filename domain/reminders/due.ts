import { addDays, type Day, getLocalDay } from '../calendar/day';
import { combineDayAndTime } from '../calendar/instant';
import { memoizeByIdentity } from '../collections/maps';
import { type Ledger, listRows } from '../ledger/ledger';
import type { Reminder } from '../records/schema';
import { compareStrings } from '../text/text';
import { listReadings } from '../vehicles/readings';

export type DueState = 'overdue' | 'today' | 'upcoming';

/** The highest reading of the reminder's vehicle, or null without a vehicle or a reading. */
export function getVehicleReading(ledger: Ledger, { vehicleId }: Reminder): number | null {
  return vehicleId === null ? null : (listReadings(ledger, vehicleId)[0]?.reading ?? null);
}

export function isMileageReached(ledger: Ledger, reminder: Reminder): boolean {
  if (reminder.dueMileage === null) return false;
  const reading = getVehicleReading(ledger, reminder);
  return reading !== null && reading >= reminder.dueMileage;
}

/** Its date, or `today` if its mileage came first. Null while it waits for a mileage alone. */
export function getDueDay(ledger: Ledger, reminder: Reminder, today: Day): Day | null {
  const day = reminder.dueAt && getLocalDay(reminder.dueAt);
  return (day === null || day > today) && isMileageReached(ledger, reminder) ? today : day;
}

/** Compares instants with the bounds of `today`, so that no row's date has to be parsed. */
function createClassifier(ledger: Ledger, today: Day): (reminder: Reminder) => DueState {
  const todayStart = combineDayAndTime(today, '00:00');
  const tomorrowStart = combineDayAndTime(addDays(today, 1), '00:00');
  return (reminder) => {
    const { dueAt } = reminder;
    if (dueAt !== null && dueAt < tomorrowStart) return dueAt < todayStart ? 'overdue' : 'today';
    return isMileageReached(ledger, reminder) ? 'today' : 'upcoming';
  };
}

/** The state of a pending reminder, by date or by mileage, whichever comes first. */
export function getDueState(ledger: Ledger, reminder: Reminder, today: Day): DueState {
  return createClassifier(ledger, today)(reminder);
}

function compareDue(left: Reminder, right: Reminder): number {
  return (
    Number(left.dueAt === null) - Number(right.dueAt === null) ||
    compareStrings(left.dueAt ?? '', right.dueAt ?? '') ||
    (left.dueMileage ?? 0) - (right.dueMileage ?? 0) ||
    compareStrings(left.title, right.title)
  );
}

const indexPending = memoizeByIdentity((rows: readonly Reminder[]) => {
  const pending = rows.filter(({ status }) => status === 'pending').sort(compareDue);
  return {
    reminders: pending.filter(({ isIncome }) => !isIncome),
    incomes: pending.filter(({ isIncome }) => isIncome),
  };
});

/** Soonest first, then those due by mileage alone. Repeating incomes are left out. */
export function listPendingReminders(ledger: Ledger): readonly Reminder[] {
  return indexPending(listRows(ledger, 'reminders')).reminders;
}

/** The next occurrence of each repeating income, soonest first. */
export function listRepeatingIncomes(ledger: Ledger): readonly Reminder[] {
  return indexPending(listRows(ledger, 'reminders')).incomes;
}

/** `listPendingReminders`, divided by state. */
export function groupByDueState(ledger: Ledger, today: Day): Record<DueState, Reminder[]> {
  const classifyReminder = createClassifier(ledger, today);
  const groups: Record<DueState, Reminder[]> = { overdue: [], today: [], upcoming: [] };
  for (const reminder of listPendingReminders(ledger)) {
    groups[classifyReminder(reminder)].push(reminder);
  }
  return groups;
}

/** The day from which the user asked to be warned, or null if they did not. */
export function getWarningDay({ dueAt, warnDaysBefore }: Reminder): Day | null {
  if (dueAt === null || warnDaysBefore === null) return null;
  return addDays(getLocalDay(dueAt), -warnDaysBefore);
}

const sortFinished = memoizeByIdentity((rows: readonly Reminder[]): readonly Reminder[] =>
  rows
    .filter(({ status }) => status !== 'pending')
    .sort((left, right) =>
      compareStrings(right.completedAt ?? right.updatedAt, left.completedAt ?? left.updatedAt),
    ),
);

/** Done and skipped occurrences, most recently finished first. */
export function listFinishedReminders(ledger: Ledger): readonly Reminder[] {
  return sortFinished(listRows(ledger, 'reminders'));
}
