import type { QueryClient } from '@tanstack/react-query';
import { getUser } from '@waypurse/domain/ledger/ledger';

import type { SyncApi } from '@/api/backend';
import { ApiError, NetworkError } from '@/api/errors';

import { getRetryDelayMs } from './backoff';
import type { LedgerStore } from './LedgerStore';
import { Mutex } from './Mutex';
import { pullChanges, type PullState } from './pull';
import { type PushedBatch, pushNextBatch } from './push';
import { type SyncActivity, syncActivityQuery } from './queries';
import { isRejected, type QueueEntry, type RejectedEntry } from './queueEntry';
import { applyReceipts } from './receipts';
import { runInSlices, yieldToEventLoop } from './scheduling';

function classifyFailure(error: unknown): SyncActivity['failure'] {
  if (error instanceof NetworkError) return 'offline';
  return error instanceof ApiError ? 'server' : 'storage';
}

function changesMinorDigits(before: PullState, after: PullState): boolean {
  if (!before.cursors.users) return false;
  return getUser(before.confirmed).minorDigits !== getUser(after.confirmed).minorDigits;
}

/** Runs one sync at a time: push in order, then pull. A failed sync is repeated with backoff. */
export class Synchronizer {
  private readonly mutex = new Mutex();
  private readonly rejectionListeners = new Set<(entry: RejectedEntry) => void>();
  /** Accepted by the server. They stay queued, and so visible, until the cache has their rows. */
  private readonly acceptedEntryIds = new Set<string>();
  private queuedRun: Promise<boolean> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failure: SyncActivity['failure'] = null;
  private failureCount = 0;
  private digitsHoldCount = 0;
  private isPullDeferred = false;
  private isStopped = false;

  constructor(
    private readonly queryClient: QueryClient,
    private readonly store: LedgerStore,
    private readonly api: SyncApi,
  ) {}

  /** Resolves, with whether it succeeded, when a sync that began after this call has ended. */
  readonly requestSync = (): Promise<boolean> => {
    this.queuedRun ??= this.mutex.runExclusive(() => {
      this.queuedRun = null;
      return this.runSync();
    });
    return this.queuedRun;
  };

  subscribeToRejections(listener: (entry: RejectedEntry) => void): () => void {
    this.rejectionListeners.add(listener);
    return () => this.rejectionListeners.delete(listener);
  }

  /**
   * Defers a pull that raises the account's `minorDigits` until the returned function is called.
   * An open form holds integer amounts, whose value such a pull would change.
   */
  holdMinorDigits(): () => void {
    this.digitsHoldCount += 1;
    return () => {
      this.digitsHoldCount -= 1;
      if (this.isPullDeferred) void this.requestSync();
    };
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async runSync(): Promise<boolean> {
    if (this.isStopped) return false;
    clearTimeout(this.retryTimer);
    try {
      await this.store.loadHistory();
      // The history that has just loaded is rendered first.
      await yieldToEventLoop();
      this.publishActivity(true);
      await this.pullRows(await this.pushQueue());
      this.failure = null;
      this.failureCount = 0;
    } catch (error) {
      this.failure = classifyFailure(error);
      this.scheduleRetry();
    }
    this.publishActivity(false);
    return this.failure === null;
  }

  private listUnsentEntries(): QueueEntry[] {
    return this.store
      .listEntries()
      .filter((entry) => !isRejected(entry) && !this.acceptedEntryIds.has(entry.id));
  }

  private async pushQueue(): Promise<PushedBatch[]> {
    const batches: PushedBatch[] = [];
    while (!this.isStopped && this.listUnsentEntries().length > 0) {
      const batch = await pushNextBatch(this.api, this.listUnsentEntries());
      batches.push(batch);
      for (const { entry, rejection } of batch.outcomes) {
        if (rejection) {
          const rejected = await this.store.rejectEntry(entry, rejection);
          if (rejected) this.rejectionListeners.forEach((listener) => listener(rejected));
        } else {
          this.acceptedEntryIds.add(entry.id);
        }
      }
    }
    return batches;
  }

  private async pullRows(pushedBatches: readonly PushedBatch[]): Promise<void> {
    const state = this.store.getPullState();
    const pushed = await runInSlices(applyReceipts(state, pushedBatches));
    const pulled = await pullChanges(this.api, pushed);
    if (pulled === state && this.acceptedEntryIds.size === 0) return;
    this.isPullDeferred = this.digitsHoldCount > 0 && changesMinorDigits(state, pulled);
    if (this.isPullDeferred) return;
    await this.store.storePull(pulled, [...this.acceptedEntryIds]);
    this.acceptedEntryIds.clear();
  }

  private scheduleRetry(): void {
    if (this.isStopped) return;
    this.failureCount += 1;
    this.retryTimer = setTimeout(
      this.requestSync,
      getRetryDelayMs(this.failureCount, Math.random()),
    );
  }

  private publishActivity(isSyncing: boolean): void {
    this.queryClient.setQueryData(syncActivityQuery.queryKey, { isSyncing, failure: this.failure });
  }
}
