import { findRow, type Ledger } from '../ledger/ledger';
import type { Reminder } from '../records/schema';
import { RecordError } from '../records/validation';
import type { ChangeOptions } from '../writes/changes';

/** A user's change overrides an automatic completion, but not what a user did on another phone. */
export const EXPECT_OPEN: ChangeOptions = {
  expect: [{ status: 'pending' }, { completedAutomatically: true }],
};

/** @throws RecordError if occurrence `id` is deleted, or does not meet `EXPECT_OPEN`. */
export function requireOpenOccurrence(ledger: Ledger, id: string): Reminder {
  const reminder = findRow(ledger, 'reminders', id);
  if (!reminder) throw new RecordError('not_found', { id: 'This reminder has been deleted' });
  if (reminder.status !== 'pending' && !reminder.completedAutomatically) {
    throw new RecordError('not_allowed', { status: 'This reminder is already finished' });
  }
  return reminder;
}
