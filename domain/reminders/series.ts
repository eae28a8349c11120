import { deriveId } from '../records/ids';
import type { Reminder } from '../records/schema';

export function getSeriesId(reminder: Reminder): string {
  return reminder.seriesId ?? reminder.id;
}

export function deriveNextOccurrenceId(reminder: Reminder): string {
  return deriveId('occurrence', getSeriesId(reminder), reminder.occurrenceIndex + 1);
}

/** The id of the expense or income that completing this occurrence logs. */
export function derivePaymentId(reminder: Reminder): string {
  return deriveId('payment', reminder.id);
}

export function getPaymentTable(reminder: Reminder): 'incomes' | 'expenses' {
  return reminder.isIncome ? 'incomes' : 'expenses';
}
