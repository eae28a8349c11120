import { useQuery } from '@tanstack/react-query';
import type { ErrorDetail } from '@waypurse/domain/api/contract';
import type { Action } from '@waypurse/domain/writes/write';
import { useEffect, useEffectEvent } from 'react';

import { queueQuery, type SyncActivity, syncActivityQuery } from '@/sync/queries';
import { getEntryAction, isRejected, type QueueEntry } from '@/sync/queueEntry';

import { useAccount } from './AccountProvider';
import { useUser } from './ledger';

export interface SyncStatus extends SyncActivity {
  /** Actions that the server has not confirmed. A bulk job counts once. */
  pendingCount: number;
  notSavedCount: number;
  /** Resolves with whether the sync succeeded. */
  requestSync(): Promise<boolean>;
}

/** An action that the server refused. */
export interface NotSavedItem {
  id: string;
  label: string;
  rejection: ErrorDetail;
  /** What the user typed, as whole rows. */
  writes: Action;
  retry(): Promise<void>;
  dismiss(): Promise<void>;
}

function countActions(entries: readonly QueueEntry[]): number {
  return new Set(entries.map((entry) => entry.job?.lastEntryId ?? entry.id)).size;
}

function useQueueEntries(): readonly QueueEntry[] {
  return useQuery(queueQuery).data ?? [];
}

export function useSyncStatus(): SyncStatus {
  const { requestSync } = useAccount().synchronizer;
  const activity = useQuery(syncActivityQuery).data ?? { isSyncing: false, failure: null };
  const entries = useQueueEntries();
  return {
    ...activity,
    pendingCount: countActions(entries.filter((entry) => !isRejected(entry))),
    notSavedCount: entries.filter(isRejected).length,
    requestSync,
  };
}

export function useNotSavedItems(): NotSavedItem[] {
  const { store, writer } = useAccount();
  const { minorDigits } = useUser();
  return useQueueEntries()
    .filter(isRejected)
    .map((entry) => ({
      id: entry.id,
      label: entry.label,
      rejection: entry.rejection,
      writes: getEntryAction(entry, minorDigits),
      retry: () => writer.retryEntry(entry),
      dismiss: () => store.dismissEntry(entry),
    }));
}

/** Calls `listener` when the server refuses an action. */
export function useRejectionListener(
  listener: (item: Pick<NotSavedItem, 'label' | 'rejection'>) => void,
): void {
  const { synchronizer } = useAccount();
  const onRejected = useEffectEvent(listener);
  useEffect(() => synchronizer.subscribeToRejections((entry) => onRejected(entry)), [synchronizer]);
}

/** Returns a function that tries to sync, then counts the actions that a sign-out would discard. */
export function useFlushQueue(): () => Promise<number> {
  const { store, synchronizer } = useAccount();
  return async () => {
    if (store.listEntries().length > 0) await synchronizer.requestSync();
    return countActions(store.listEntries());
  };
}

/** For a form with amounts: the account's `minorDigits` stays as it is until the form unmounts. */
export function useFixedMinorDigits(): void {
  const { synchronizer } = useAccount();
  useEffect(() => synchronizer.holdMinorDigits(), [synchronizer]);
}
