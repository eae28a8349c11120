import type { QueryClient } from '@tanstack/react-query';
import type { ErrorDetail } from '@waypurse/domain/api/contract';
import type { Day } from '@waypurse/domain/calendar/day';
import { addMonths, getCalendarMonth, type Month } from '@waypurse/domain/calendar/month';
import { FILE_TABLES } from '@waypurse/domain/files/fileRecord';
import { EMPTY_LEDGER, getUser, type Ledger } from '@waypurse/domain/ledger/ledger';
import { isDerivedId } from '@waypurse/domain/records/ids';

import type { Cursors, LedgerCache } from './LedgerCache';
import { Mutex } from './Mutex';
import { overlayQueue } from './overlay';
import type { PullState } from './pull';
import { ledgerQuery, type LedgerState, queueQuery } from './queries';
import { isRejected, type QueueEntry, type RejectedEntry } from './queueEntry';
import type { WriteQueue } from './WriteQueue';

// Home compares this period with the three before it, and a period can start in the month before.
const EARLIER_MONTHS_AT_START = 4;

/** Whether the entry's effect is the same without the tombstones and the older expenses. */
function isIndependentOfHistory(entry: QueueEntry, firstLoadedMonth: Month): boolean {
  return (
    isRejected(entry) ||
    entry.writes.every(
      ({ op, table, row }) =>
        op === 'create' &&
        !isDerivedId(String(row.id)) &&
        (table !== 'expenses' || String(row.date) >= addMonths(firstLoadedMonth, 1)),
    )
  );
}

/** An upload leaves its queue as soon as its row is pulled, so that row must take its place at once. */
function changesFiles(previous: Ledger, next: Ledger): boolean {
  return (
    !previous.partial && FILE_TABLES.some((table) => previous.tables[table] !== next.tables[table])
  );
}

/** A change to the queue is urgent. A pull is not, unless it changes files or rescales the amounts. */
function createNextState(
  previous: LedgerState | null,
  confirmed: Ledger,
  visible: Ledger,
): LedgerState {
  const revision = (previous?.revision ?? 0) + 1;
  const isUrgent =
    !previous ||
    previous.confirmed === confirmed ||
    changesFiles(previous.confirmed, confirmed) ||
    getUser(previous.visible).minorDigits !== getUser(visible).minorDigits;
  return {
    confirmed,
    visible,
    revision,
    urgentRevision: isUrgent ? revision : previous.urgentRevision,
  };
}

/** The visible ledger before and after a commit. */
interface Preview {
  before: Ledger;
  after: Ledger;
}

/** Keeps one account's confirmed rows and queue, on disk and in React Query. */
export class LedgerStore {
  /** Laying a long queue over takes several tasks, during which no other update may publish. */
  private readonly publishMutex = new Mutex();
  private cursors: Cursors = {};
  private historyLoad: Promise<void> | null = null;

  constructor(
    private readonly queryClient: QueryClient,
    private readonly cache: LedgerCache,
    private readonly queue: WriteQueue,
  ) {}

  getState(): LedgerState | null {
    return this.queryClient.getQueryData(ledgerQuery.queryKey) ?? null;
  }

  listEntries(): readonly QueueEntry[] {
    return this.queue.entries;
  }

  /** Reads what the first screen needs. The ledger may be partial until `loadHistory` resolves. */
  async loadRecent(today: Day): Promise<void> {
    const manifest = await this.cache.readManifest();
    this.cursors = manifest?.cursors ?? {};
    await this.queue.loadEntries(manifest?.confirmedEntryIds ?? []);
    const firstMonth = addMonths(getCalendarMonth(today), -EARLIER_MONTHS_AT_START);
    const canDefer = this.queue.entries.every((entry) => isIndependentOfHistory(entry, firstMonth));
    await this.publishState(await this.cache.readLedger(canDefer ? firstMonth : undefined));
  }

  async loadHistory(): Promise<void> {
    if (!this.getState()?.confirmed.partial) return;
    this.historyLoad ??= this.cache
      .readLedger()
      .then((confirmed) => this.publishMutex.runExclusive(() => this.publishState(confirmed)))
      .finally(() => {
        this.historyLoad = null;
      });
    await this.historyLoad;
  }

  /** Stores new entries. Unless it is outdated, `preview` spares laying the queue over again. */
  async appendEntries(
    entries: readonly Omit<QueueEntry, 'sequence'>[],
    preview: Preview,
    onEntryStored?: (index: number) => Promise<void>,
  ): Promise<void> {
    await this.queue.appendEntries(entries, onEntryStored);
    await this.publishQueueChange(preview);
  }

  async rejectEntry(entry: QueueEntry, rejection: ErrorDetail): Promise<RejectedEntry | null> {
    const rejected = await this.queue.rejectEntry(entry, rejection);
    await this.publishQueueChange();
    return rejected;
  }

  async dismissEntry(entry: RejectedEntry): Promise<void> {
    await this.queue.removeEntries([entry.id]);
    this.queryClient.setQueryData(queueQuery.queryKey, this.queue.entries);
  }

  /** Where the next pull starts. Without a usable cache, that is the beginning. */
  getPullState(): PullState {
    const confirmed = this.getState()?.confirmed;
    return confirmed
      ? { confirmed, cursors: this.cursors }
      : { confirmed: EMPTY_LEDGER, cursors: {} };
  }

  /** Stores a pull, then drops the entries that the server had accepted before it began. */
  async storePull(pulled: PullState, confirmedEntryIds: string[]): Promise<void> {
    try {
      await this.cache.writeState({ ...pulled, confirmedEntryIds });
      await this.publishMutex.runExclusive(async () => {
        await this.queue.removeEntries(confirmedEntryIds);
        this.cursors = pulled.cursors;
        await this.publishState(pulled.confirmed);
      });
    } finally {
      await this.cache.removeUnlistedShards();
    }
  }

  private publishQueueChange(preview?: Preview): Promise<void> {
    return this.publishMutex.runExclusive(() => {
      const state = this.getState();
      const visible = state?.visible === preview?.before ? preview?.after : undefined;
      return this.publishState(state?.confirmed ?? null, visible);
    });
  }

  private async publishState(confirmed: Ledger | null, visible?: Ledger): Promise<void> {
    const state =
      confirmed &&
      createNextState(
        this.getState(),
        confirmed,
        visible ?? (await overlayQueue(confirmed, this.queue.entries)),
      );
    this.queryClient.setQueryData(ledgerQuery.queryKey, state);
    this.queryClient.setQueryData(queueQuery.queryKey, this.queue.entries);
  }
}
