import { type Day, getLocalDay } from '../calendar/day';
import { combineDayAndTime, getLocalTime, type Instant } from '../calendar/instant';
import { findRow, type Ledger } from '../ledger/ledger';
import type { Expense, Reminder } from '../records/schema';
import { RecordError } from '../records/validation';
import { type Change, createRow, deleteRow, updateRow, upsertRow } from '../writes/changes';
import { getVehicleReading } from './due';
import { EXPECT_OPEN, requireOpenOccurrence } from './occurrence';
import { getPaymentValues } from './payment';
import { getNextOccurrence, hasNextOccurrence, PENDING_VALUES } from './recurrence';
import { deriveNextOccurrenceId, derivePaymentId, getPaymentTable } from './series';

export interface Completion {
  /** The day on which it was paid or done. */
  date: Day;
  /** Null or 0 logs nothing. */
  amountMinor: number | null;
  /** The odometer at a service. */
  reading?: number | null;
  vehicleCostType?: Expense['vehicleCostType'];
}

function buildFinish(
  ledger: Ledger,
  reminder: Reminder,
  outcome: Pick<Reminder, 'status' | 'completedAt'>,
  atService: number | null = null,
): Change[] {
  const latest = getVehicleReading(ledger, reminder);
  const next = getNextOccurrence(reminder, { latest, atService });
  return [
    updateRow('reminders', reminder.id, { ...outcome, completedAutomatically: false }, EXPECT_OPEN),
    ...(next ? [createRow('reminders', next.id, next)] : []),
  ];
}

/** Sent even if this phone has no payment, because another may have logged one automatically. */
function buildPaymentDeletion(reminder: Reminder): Change {
  return deleteRow(getPaymentTable(reminder), derivePaymentId(reminder));
}

function buildPayment(reminder: Reminder, completion: Completion): Change[] {
  const { amountMinor, date, vehicleCostType } = completion;
  if (!amountMinor) return [buildPaymentDeletion(reminder)];
  const table = getPaymentTable(reminder);
  const id = derivePaymentId(reminder);
  const values = {
    ...getPaymentValues(reminder, amountMinor, date),
    ...(vehicleCostType && { vehicleCostType }),
  };
  // If an automatic payment arrived first, the create changes nothing and the update replaces it.
  return [createRow(table, id, values), updateRow(table, id, values)];
}

/** Marks occurrence `id` done, logs its payment and reading, and creates the next occurrence. */
export function buildCompletion(
  ledger: Ledger,
  id: string,
  completion: Completion,
  now: Instant,
): Change[] {
  const reminder = requireOpenOccurrence(ledger, id);
  const { vehicleId } = reminder;
  const { date, reading = null } = completion;
  const today = getLocalDay(now);
  if (date > today) throw new RecordError('invalid_field', { date: 'Can’t be after today' });

  const completedAt = date === today ? now : combineDayAndTime(date, getLocalTime(now));
  const changes = [
    ...buildFinish(ledger, reminder, { status: 'done', completedAt }, reading),
    ...buildPayment(reminder, completion),
  ];
  if (vehicleId !== null && reading !== null) {
    // A cost and its reading share an id.
    changes.push(
      upsertRow('mileage-logs', derivePaymentId(reminder), { vehicleId, date, reading }),
    );
  }
  return changes;
}

/** Dismisses occurrence `id`, and creates the next one. */
export function buildSkip(ledger: Ledger, id: string, now: Instant): Change[] {
  const reminder = requireOpenOccurrence(ledger, id);
  return [
    ...buildFinish(ledger, reminder, { status: 'dismissed', completedAt: now }),
    buildPaymentDeletion(reminder),
  ];
}

/** A user's completion or skip can be undone until the next occurrence is finished or deleted. */
export function canUndoFinish(ledger: Ledger, reminder: Reminder): boolean {
  if (reminder.status === 'pending') return false;
  if (reminder.completedAutomatically) return true;
  const next = findRow(ledger, 'reminders', deriveNextOccurrenceId(reminder));
  return next ? next.status === 'pending' : !hasNextOccurrence(reminder);
}

/**
 * Reopens occurrence `id`, and deletes what finishing it created. An automatic completion becomes
 * a skip instead, because a reopened one would be paid again at once.
 */
export function buildUndo(ledger: Ledger, id: string): Change[] {
  const reminder = findRow(ledger, 'reminders', id);
  if (!reminder || !canUndoFinish(ledger, reminder)) {
    throw new RecordError('not_allowed', { status: 'This can no longer be undone' });
  }
  const { status, completedAt, completedAutomatically } = reminder;
  const options = { expect: [{ status, completedAt, completedAutomatically }] };
  if (completedAutomatically) {
    return [
      updateRow('reminders', id, { status: 'dismissed', completedAutomatically: false }, options),
      buildPaymentDeletion(reminder),
    ];
  }

  const next = findRow(ledger, 'reminders', deriveNextOccurrenceId(reminder));
  const mileageLog = findRow(ledger, 'mileage-logs', derivePaymentId(reminder));
  return [
    updateRow('reminders', id, PENDING_VALUES, options),
    buildPaymentDeletion(reminder),
    ...(next ? [deleteRow('reminders', next.id, { expect: [{ status: 'pending' }] })] : []),
    ...(mileageLog ? [deleteRow('mileage-logs', mileageLog.id)] : []),
  ];
}

/** Deletes pending occurrence `id` and ends its series. Earlier occurrences stay as history. */
export function buildSeriesDeletion(id: string): Change[] {
  return [deleteRow('reminders', id, { scope: 'series' })];
}
