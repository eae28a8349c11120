import { useQuery } from '@tanstack/react-query';
import { createContext, type ReactNode, use, useDeferredValue } from 'react';

import { ledgerQuery, type LedgerState } from '@/sync/queries';

const LedgerContext = createContext<LedgerState | null>(null);

interface LedgerProviderProps {
  /** False for a screen that is hidden. It then re-renders at low priority, after the visible one. */
  isActive?: boolean;
  /** Shown while the phone has no ledger: before the first pull, or if its cache was damaged. */
  fallback?: ReactNode;
  children: ReactNode;
}

export function LedgerProvider({
  isActive = true,
  fallback,
  children,
}: LedgerProviderProps): ReactNode {
  const latestState = useQuery(ledgerQuery).data;
  const deferredState = useDeferredValue(latestState);
  const state = isActive ? latestState : deferredState;
  return state ? <LedgerContext value={state}>{children}</LedgerContext> : fallback;
}

export function useLedgerState(): LedgerState {
  const state = use(LedgerContext);
  if (!state) throw new Error('useLedgerState requires a LedgerProvider');
  return state;
}
