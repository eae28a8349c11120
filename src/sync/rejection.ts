import type { ErrorDetail, WireWrite } from '@waypurse/domain/api/contract';

import type { QueueEntry, RejectedEntry } from './queueEntry';

/** The write to the one record that `entry` saves or deletes. Null for any other kind of action. */
function findRecordWrite({ job, writes }: QueueEntry): WireWrite | null {
  const [first] = writes;
  if (!first || job || writes.some((write) => write.expect)) return null;
  // A purchase's further parts have ids of their own, and name the first in `splitId`.
  const isOneRecord = writes.every(
    ({ op, row }) => op === 'delete' || row.id === first.row.id || row.splitId === first.row.id,
  );
  return isOneRecord ? first : null;
}

function listLaterEdits(queue: readonly QueueEntry[], entry: QueueEntry): QueueEntry[] {
  const recordWrite = findRecordWrite(entry);
  if (!recordWrite) return [];
  return queue.filter((other) => {
    if (other.sequence <= entry.sequence || other.minorDigits !== entry.minorDigits) return false;
    const otherWrite = findRecordWrite(other);
    return otherWrite?.table === recordWrite.table && otherWrite.row.id === recordWrite.row.id;
  });
}

/**
 * What the "Not saved" list keeps of a refused `entry`. It includes the edits of the same record
 * that are queued behind it, because fixing or retrying it would otherwise overwrite them.
 * Null if an earlier refusal includes `entry` already, or if the user has since deleted the record.
 */
export function createRejectedEntry(
  queue: readonly QueueEntry[],
  entry: QueueEntry,
  rejection: ErrorDetail,
): RejectedEntry | null {
  if (queue.some((other) => other.includedEntryIds?.includes(entry.id))) return null;
  const edits = listLaterEdits(queue, entry);
  const lastEdit = edits.at(-1);
  if (lastEdit?.writes[0]?.op === 'delete') return null;
  return {
    ...entry,
    label: (lastEdit ?? entry).label,
    writes: [entry, ...edits].flatMap(({ writes }) => writes),
    includedEntryIds: edits.map(({ id }) => id),
    // It leaves its job, whose last entry will not outlive it.
    job: undefined,
    rejection,
  };
}
