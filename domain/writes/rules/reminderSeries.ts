import { deleteWithCascade } from '../links';
import type { RecordSet } from '../write';
import { type AppliedWrite, selectWrites } from './appliedWrite';

/**
 * Deleting a reminder with `scope: 'series'` ends the series even if another phone has completed
 * that occurrence meanwhile and created a next one.
 */
export function endReminderSeries(
  records: RecordSet,
  appliedWrites: readonly AppliedWrite[],
): void {
  for (const { write, previous } of selectWrites(records, appliedWrites, 'reminders')) {
    if (write.op !== 'delete' || write.scope !== 'series' || !previous) continue;
    const occurrences = records.findRows('reminders', 'seriesId', previous.seriesId ?? previous.id);
    for (const { id, status } of occurrences) {
      if (status === 'pending') deleteWithCascade(records, 'reminders', id, write.row.updatedAt);
    }
  }
}
