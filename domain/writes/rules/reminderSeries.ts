import type { Instant } from '../../calendar/instant';
import { isLiveRow } from '../../records/rows';
import type { Reminder } from '../../records/schema';
import { hasNextOccurrence } from '../../reminders/recurrence';
import {
  deriveNextOccurrenceId,
  derivePaymentId,
  getPaymentTable,
  getSeriesId,
} from '../../reminders/series';
import { deleteWithCascade } from '../links';
import type { RecordSet } from '../write';
import { type AppliedWrite, selectWrites } from './appliedWrite';

/** Every occurrence of the series but its first, whose `seriesId` is null. */
function listRepeats(records: RecordSet, reminder: Reminder): Reminder[] {
  return records.findRows('reminders', 'seriesId', getSeriesId(reminder));
}

function isAutoPaidAfter({ completedAutomatically, dueAt }: Reminder, instant: Instant): boolean {
  return completedAutomatically && dueAt !== null && dueAt > instant;
}

function deleteAutomaticPayment(records: RecordSet, reminder: Reminder, deletedAt: Instant): void {
  const table = getPaymentTable(reminder);
  const payment = records.getRow(table, derivePaymentId(reminder));
  // Any other amount is one that the user typed, and it stays.
  if (isLiveRow<typeof table>(payment) && payment.amountMinor === reminder.expectedAmountMinor) {
    deleteWithCascade(records, table, payment.id, deletedAt);
  }
}

function deleteOccurrence(records: RecordSet, reminder: Reminder, deletedAt: Instant): void {
  if (reminder.completedAutomatically) deleteAutomaticPayment(records, reminder, deletedAt);
  deleteWithCascade(records, 'reminders', reminder.id, deletedAt);
}

/** Ends the series even if another phone has completed `deleted` meanwhile and created a next one. */
function endSeries(records: RecordSet, deleted: Reminder, deletedAt: Instant): void {
  if (isAutoPaidAfter(deleted, deletedAt)) deleteAutomaticPayment(records, deleted, deletedAt);
  for (const occurrence of listRepeats(records, deleted)) {
    if (occurrence.status === 'pending' || isAutoPaidAfter(occurrence, deletedAt)) {
      deleteOccurrence(records, occurrence, deletedAt);
    }
  }
}

/**
 * A write has made `finished` pending again. If it is an edit or snooze that an automatic
 * completion overtook, that completion is rolled back, and a phone repeats it with the new values.
 * If a user has since continued or deleted the series, the occurrence stays finished.
 */
function resolveReopening(records: RecordSet, finished: Reminder, reopenedAt: Instant): void {
  const later = listRepeats(records, finished)
    .filter(({ occurrenceIndex }) => occurrenceIndex > finished.occurrenceIndex)
    .sort((left, right) => left.occurrenceIndex - right.occurrenceIndex);
  if (!finished.completedAutomatically && later.length === 0) return;

  const last = later.at(-1) ?? finished;
  const isSeriesDeleted = last.status !== 'pending' && hasNextOccurrence(last);
  const isDiscardable = (occurrence: Reminder): boolean =>
    occurrence.status === 'pending'
      ? occurrence.updatedAt <= reopenedAt
      : isAutoPaidAfter(occurrence, reopenedAt);

  if (finished.completedAutomatically && !isSeriesDeleted && later.every(isDiscardable)) {
    deleteAutomaticPayment(records, finished, reopenedAt);
    for (const occurrence of later) deleteOccurrence(records, occurrence, reopenedAt);
  } else {
    records.putRow('reminders', { ...finished, updatedAt: reopenedAt });
  }
}

/** A series has at most one pending occurrence, and a deleted series stays deleted. */
export function reconcileReminderSeries(
  records: RecordSet,
  appliedWrites: readonly AppliedWrite[],
): void {
  const writes = selectWrites(records, appliedWrites, 'reminders');
  for (const { write, previous, current } of writes) {
    if (!previous) continue;
    const { updatedAt } = write.row;
    if (write.op === 'delete') {
      if (write.scope === 'series') endSeries(records, previous, updatedAt);
    } else if (previous.status !== 'pending' && current?.status === 'pending') {
      resolveReopening(records, previous, updatedAt);
    } else if (previous.completedAutomatically && write.expect) {
      // The automatic completion made the next occurrence, so this create won only if it was deleted.
      const nextId = deriveNextOccurrenceId(previous);
      const isRevived = writes.some((other) => other.write.row.id === nextId && !other.previous);
      if (isRevived) deleteWithCascade(records, 'reminders', nextId, updatedAt);
    }
  }
}
