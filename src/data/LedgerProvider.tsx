import { useQuery } from '@tanstack/react-query';
import { createContext, type ReactNode, use, useDeferredValue } from 'react';

import { ledgerQuery, type LedgerState } from '@/sync/queries';

const LedgerContext = createContext<LedgerState | null>(null);

interface LedgerProviderProps {
  /** Re-renders `children` at low priority, after the focused screen has shown the change. */
  isDeferred: boolean;
  children: ReactNode;
}

/** Do not nest these: React would re-render the inner one's consumers whenever the outer changes. */
export function LedgerProvider({ isDeferred, children }: LedgerProviderProps): ReactNode {
  const latestState = useQuery(ledgerQuery).data;
  const deferredState = useDeferredValue(latestState);
  const state = isDeferred ? deferredState : latestState;
  return state && <LedgerContext value={state}>{children}</LedgerContext>;
}

/** False before the first pull, and while a damaged cache is fetched again. */
export function useHasLedger(): boolean {
  return useQuery({ ...ledgerQuery, select: Boolean }).data ?? false;
}

export function useIsHistoryLoaded(): boolean {
  return useQuery({ ...ledgerQuery, select: (state) => !state?.confirmed.partial }).data ?? false;
}

export function useLedgerState(): LedgerState {
  const state = use(LedgerContext);
  if (!state) throw new Error('useLedgerState requires a LedgerProvider');
  return state;
}
