import { type Day, getLocalDay } from '../calendar/day';
import { findRow, type Ledger } from '../ledger/ledger';
import { fillDefaults } from '../records/rows';
import type { Reminder } from '../records/schema';
import { type FieldErrors, RecordError } from '../records/validation';
import { type Change, createRow, type RowValues, updateRow } from '../writes/changes';
import { EXPECT_OPEN, requireOpenOccurrence } from './occurrence';
import { getAnchor, PENDING_VALUES } from './recurrence';
import { getMissedDeadline } from './rescheduling';
import { getDeadline } from './timeliness';

/** The table accepts these rows, because a snooze or a vehicle's deletion can produce them. */
function assertConsistent(reminder: Reminder): void {
  const { dueMileage, repeatDistance, repeatUntil, repeatCount, occurrenceIndex } = reminder;
  const deadline = getDeadline(reminder);
  const errors: FieldErrors = {};
  if ((reminder.autoPay || reminder.isIncome) && !reminder.expectedAmountMinor) {
    errors.expectedAmountMinor = 'Enter the amount to log each time';
  }
  if (reminder.vehicleId === null) {
    if (dueMileage !== null) errors.dueMileage = 'Needs a vehicle';
    if (repeatDistance !== null) errors.repeatDistance = 'Needs a vehicle';
  }
  if (repeatUntil !== null && deadline !== null && repeatUntil < deadline) {
    errors.repeatUntil = 'Can’t be before the due date';
  }
  if (repeatCount !== null && repeatCount <= occurrenceIndex) {
    errors.repeatCount = `Must be at least ${occurrenceIndex + 1}`;
  }
  if (Object.keys(errors).length > 0) throw new RecordError('invalid_field', errors);
}

function getScheduleValues(stored: Reminder, edited: Reminder, today: Day): RowValues<'reminders'> {
  const isMoved = edited.dueAt !== stored.dueAt;
  const hasNewDay =
    (edited.dueAt && getLocalDay(edited.dueAt)) !== (stored.dueAt && getLocalDay(stored.dueAt));
  const hasNewPeriod =
    edited.repeat !== stored.repeat || edited.repeatInterval !== stored.repeatInterval;
  return {
    // A new time alone keeps the anchor's day, so a series on the 31st survives a February edit.
    ...getAnchor({
      ...edited,
      anchorDate: hasNewDay || hasNewPeriod ? null : stored.anchorDate,
      anchorTime: isMoved ? null : stored.anchorTime,
    }),
    deadlineDate: hasNewDay ? getMissedDeadline(stored, today) : stored.deadlineDate,
    pushSent: stored.pushSent && !isMoved,
  };
}

/**
 * Creates reminder `id`, or merges `values` into it. A new date moves the rest of its series.
 * @throws RecordError if its fields contradict each other, or a user has finished it.
 */
export function buildReminderSave(
  ledger: Ledger,
  id: string,
  values: RowValues<'reminders'>,
  today: Day,
): Change[] {
  if (!findRow(ledger, 'reminders', id)) {
    const reminder = fillDefaults('reminders', values);
    assertConsistent(reminder);
    return [createRow('reminders', id, { ...values, ...getAnchor(reminder) })];
  }
  const stored = requireOpenOccurrence(ledger, id);
  const schedule = getScheduleValues(stored, { ...stored, ...values }, today);
  const editedValues = { ...values, ...schedule, ...PENDING_VALUES };
  assertConsistent({ ...stored, ...editedValues });
  return [updateRow('reminders', id, editedValues, EXPECT_OPEN)];
}
