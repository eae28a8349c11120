import { type Day, getLocalDay } from '@waypurse/domain/calendar/day';
import { combineDayAndTime, getLocalTime, type Instant } from '@waypurse/domain/calendar/instant';
import { DEFAULT_DUE_TIME } from '@waypurse/domain/records/tables/reminders';
import { type FieldErrors, RecordError } from '@waypurse/domain/records/validation';

import type { RowDraft } from '@/components/forms/rowDraft';

export interface ScheduleValues {
  dueDay: Day | null;
  dueTime: string;
  ending: 'never' | 'count' | 'date';
}

export type ReminderFormValues = RowDraft<'reminders'> & ScheduleValues;

export function getScheduleValues(row: RowDraft<'reminders'>): ScheduleValues {
  const { dueAt, repeatCount, repeatUntil } = row;
  const endingByDate = repeatUntil === null ? 'never' : 'date';
  return {
    dueDay: dueAt && getLocalDay(dueAt),
    dueTime: dueAt ? getLocalTime(dueAt) : DEFAULT_DUE_TIME,
    ending: repeatCount === null ? endingByDate : 'count',
  };
}

export function isService(values: ReminderFormValues): boolean {
  return values.type === 'vehicle_service';
}

export function supportsAutoPay({ type }: ReminderFormValues): boolean {
  return type === 'bill' || type === 'subscription' || type === 'renewal';
}

function getDueInstant(values: ReminderFormValues): Instant | null {
  const { dueAt, dueDay, dueTime } = values;
  const stored = getScheduleValues(values);
  // The form has no seconds, so combining unedited fields could change the stored instant.
  if (dueDay === stored.dueDay && dueTime === stored.dueTime) return dueAt;
  return dueDay && combineDayAndTime(dueDay, dueTime);
}

/** The row's derived fields. A field that the form hides is cleared. */
export function getDerivedValues(values: ReminderFormValues): Partial<RowDraft<'reminders'>> {
  const repeat = values.dueDay === null ? 'none' : values.repeat;
  const ending = repeat === 'none' ? 'never' : values.ending;
  return {
    dueAt: getDueInstant(values),
    dueMileage: isService(values) ? values.dueMileage : null,
    repeat,
    repeatInterval: repeat === 'none' ? 1 : values.repeatInterval,
    repeatCount: ending === 'count' ? values.repeatCount : null,
    repeatUntil: ending === 'date' ? values.repeatUntil : null,
    repeatDistance: isService(values) ? values.repeatDistance : null,
    autoPay: values.isIncome || (supportsAutoPay(values) && values.autoPay),
  };
}

/** @throws RecordError that names each field which another field's value makes required. */
export function assertDependentFields(values: ReminderFormValues): void {
  const { dueAt, dueMileage, repeat, repeatCount, repeatUntil } = getDerivedValues(values);
  const errors: FieldErrors = {};
  if (dueAt === null && dueMileage === null) {
    errors.dueDay = isService(values) ? 'Choose a date or a mileage' : 'Required';
  }
  if (repeat !== 'none') {
    if (values.ending === 'count' && repeatCount === null) errors.repeatCount = 'Required';
    if (values.ending === 'date' && repeatUntil === null) errors.repeatUntil = 'Required';
  }
  if (Object.keys(errors).length > 0) throw new RecordError('invalid_field', errors);
}
