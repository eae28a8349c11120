import { notifyManager, QueryClient, queryOptions, skipToken } from '@tanstack/react-query';
import type { Ledger } from '@waypurse/domain/ledger/ledger';

import type { QueueEntry } from './queueEntry';

export interface LedgerState {
  /** The rows that the server has confirmed. */
  confirmed: Ledger;
  /** `confirmed` with the queue laid over it. Screens show this. */
  visible: Ledger;
  /** Higher in each later state. */
  revision: number;
  /** The last revision that a focused screen must show at once, instead of in a transition. */
  urgentRevision: number;
}

export interface SyncActivity {
  isSyncing: boolean;
  /** Why the last sync failed, or null if it succeeded. */
  failure: 'offline' | 'server' | 'storage' | null;
}

// The sync writes these queries, so they have no fetch of their own.

/** Null until the first pull, and while a damaged cache is fetched again. */
export const ledgerQuery = queryOptions<LedgerState | null>({
  queryKey: ['ledger'],
  queryFn: skipToken,
});
export const queueQuery = queryOptions<readonly QueueEntry[]>({
  queryKey: ['queue'],
  queryFn: skipToken,
});
export const syncActivityQuery = queryOptions<SyncActivity>({
  queryKey: ['sync'],
  queryFn: skipToken,
});

// The default scheduler is a timer, which would show a closed editor a frame before its saved row.
notifyManager.setScheduler((notify) => queueMicrotask(notify));

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A ledger shares its unchanged parts already; a deep comparison would only cost time.
      queries: { gcTime: Infinity, networkMode: 'always', structuralSharing: false },
    },
  });
}
