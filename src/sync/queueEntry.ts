import type { ErrorDetail, WireWrite } from '@waypurse/domain/api/contract';
import { getOrInsert } from '@waypurse/domain/collections/maps';
import { fillDefaults, omitDefaults } from '@waypurse/domain/records/rows';
import { type Action, scaleAction, type Write } from '@waypurse/domain/writes/write';

/** Shared by the entries of one bulk job. */
interface Job {
  /** Identifies the job. It is wholly stored exactly when this entry is. */
  lastEntryId: string;
}

/** One user action, or one part of a bulk job. It never changes once it may have been sent. */
export interface QueueEntry {
  id: string;
  sequence: number;
  /** What the user did, in their words, for the "Not saved" list. */
  label: string;
  writes: WireWrite[];
  /** The decimals in which the amounts of `writes` are stated. */
  minorDigits: number;
  job?: Job;
  /** Set when the server refused it. It is then kept for the user, and not sent again. */
  rejection?: ErrorDetail;
  /** Of a refused entry: the later entries whose writes were appended to its own. */
  includedEntryIds?: string[];
}

export type RejectedEntry = QueueEntry & { rejection: ErrorDetail };

export function isRejected(entry: QueueEntry): entry is RejectedEntry {
  return entry.rejection !== undefined;
}

/** Lets a row keep its identity from its commit to its confirmation, instead of being copied. */
const actionsByWrites = new WeakMap<WireWrite[], Action>();

export function serializeAction(action: Action): WireWrite[] {
  const writes = action.map((write) => ({
    ...write,
    row: write.op === 'delete' ? { ...write.row } : omitDefaults(write.table, write.row),
  }));
  actionsByWrites.set(writes, action);
  return writes;
}

/** The entry's writes as whole rows, with amounts stated in `minorDigits` decimals. */
export function getEntryAction(entry: QueueEntry, minorDigits: number): Action {
  const action = getOrInsert(
    actionsByWrites,
    entry.writes,
    () =>
      entry.writes.map((write) =>
        write.op === 'delete' ? write : { ...write, row: fillDefaults(write.table, write.row) },
      ) as Write[],
  );
  return scaleAction(action, entry.minorDigits, minorDigits);
}
