import { getLocalDay } from '@waypurse/domain/calendar/day';
import { toInstant } from '@waypurse/domain/calendar/instant';
import { splitIntoChunks } from '@waypurse/domain/collections/arrays';
import { prepareTotalsByMonth } from '@waypurse/domain/expenses/totals';
import { getUser, type Ledger } from '@waypurse/domain/ledger/ledger';
import { LedgerDraft } from '@waypurse/domain/ledger/LedgerDraft';
import { RowParser } from '@waypurse/domain/records/validation';
import { applyAction } from '@waypurse/domain/writes/applyAction';
import { buildAction, type Change } from '@waypurse/domain/writes/changes';
import { MAX_BATCH_WRITES } from '@waypurse/domain/writes/write';

import type { LedgerStore } from './LedgerStore';
import { Mutex } from './Mutex';
import { getEntryAction, type QueueEntry, type RejectedEntry, serializeAction } from './queueEntry';
import { runInSlices, yieldIfBusy } from './scheduling';

const WRITES_PER_JOB_ENTRY = 250;

/** A function is called with the whole, current ledger, after every earlier commit has finished. */
export type ChangeSource = readonly Change[] | ((ledger: Ledger) => readonly Change[]);

export interface LedgerWriterParts {
  store: LedgerStore;
  createId(): string;
  getTime(): number;
  onCommitted(): void;
}

/** Turns the user's actions into queue entries. */
export class LedgerWriter {
  private readonly mutex = new Mutex();

  constructor(private readonly parts: LedgerWriterParts) {}

  /**
   * Saves one action, which the server applies whole. Resolves once it is on disk and visible.
   * Rejects, having changed nothing, with a RecordError if it is invalid or with the disk's error.
   * @param label What the user did, in their words, for the "Not saved" list.
   */
  readonly commit = (label: string, changes: ChangeSource): Promise<void> =>
    this.mutex.runExclusive(() => this.enqueueChanges(label, changes, MAX_BATCH_WRITES));

  /**
   * As `commit`, for a bulk job. The phone stores all of it or none, and the server applies it in
   * parts, resuming after a crash or a lost connection. `onProgress` receives 0 to 1 as it is stored.
   */
  readonly commitJob = (
    label: string,
    changes: ChangeSource,
    onProgress?: (fraction: number) => void,
  ): Promise<void> =>
    this.mutex.runExclusive(() =>
      this.enqueueChanges(label, changes, WRITES_PER_JOB_ENTRY, onProgress),
    );

  /** Commits a refused entry again as a new action, and dismisses the old one. */
  async retryEntry(entry: RejectedEntry): Promise<void> {
    await this.commit(entry.label, (ledger) =>
      getEntryAction(entry, getUser(ledger).minorDigits).map(({ row, ...write }) => ({
        ...write,
        id: row.id,
        values: { ...row },
      })),
    );
    await this.parts.store.dismissEntry(entry);
  }

  private async enqueueChanges(
    label: string,
    source: ChangeSource,
    writesPerEntry: number,
    onProgress?: (fraction: number) => void,
  ): Promise<void> {
    const { store, createId, getTime, onCommitted } = this.parts;
    await store.loadHistory();
    const before = store.getState()?.visible;
    if (!before) throw new Error('Cannot commit before the first pull has completed');
    const changes = typeof source === 'function' ? source(before) : source;
    if (changes.length === 0) return;

    const now = toInstant(getTime());
    const { minorDigits } = getUser(before);
    const parser = new RowParser({ today: getLocalDay(now), minorDigits });
    const chunks = splitIntoChunks(changes, writesPerEntry);
    const job = chunks.length > 1 ? { lastEntryId: createId() } : undefined;
    // Each entry takes two steps: it is built, and it is stored.
    const finishStep = async (stepIndex: number): Promise<void> => {
      onProgress?.((stepIndex + 1) / (2 * chunks.length));
      if (job) await yieldIfBusy();
    };

    const draft = new LedgerDraft(before);
    const entries: Omit<QueueEntry, 'sequence'>[] = [];
    for (const [index, chunk] of chunks.entries()) {
      const action = buildAction(draft, chunk, now, parser);
      if (job) await yieldIfBusy();
      applyAction(draft, action);
      const id = job && index === chunks.length - 1 ? job.lastEntryId : createId();
      entries.push({ id, label, writes: serializeAction(action), minorDigits, job });
      await finishStep(index);
    }
    const after = draft.toLedger();
    if (job) await runInSlices(prepareTotalsByMonth(after));
    await store.appendEntries(entries, { before, after }, (index) =>
      finishStep(chunks.length + index),
    );
    onCommitted();
  }
}
