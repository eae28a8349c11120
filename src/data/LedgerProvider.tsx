import { useQuery } from '@tanstack/react-query';
import { EMPTY_LEDGER, type Ledger } from '@waypurse/domain/ledger/ledger';
import type { TableName } from '@waypurse/domain/records/tableNames';
import { createContext, type ReactNode, startTransition, use, useEffect, useState } from 'react';

import { ledgerQuery, type LedgerState } from '@/sync/queries';

import { useLedgerWithoutExpenses } from './useLedgerWithoutExpenses';

const LedgerContext = createContext<LedgerState | null>(null);
const OtherTablesContext = createContext<Ledger | null>(null);

interface LedgerProviderProps {
  /** Renders even the user's own changes at low priority, after the focused screen has. */
  isDeferred: boolean;
  children: ReactNode;
}

/** Never returns an older state than it has returned before. */
function useShownState(isDeferred: boolean): LedgerState | null | undefined {
  const latest = useQuery(ledgerQuery).data;
  const [deferred, setDeferred] = useState(latest);
  useEffect(() => startTransition(() => setDeferred(latest)), [latest]);

  // Not merged with `deferred`: React forgets a set during render while a transition is pending on it.
  const [urgent, setUrgent] = useState<LedgerState | null>(null);
  const shown = urgent ?? deferred;
  if (!isDeferred && shown && latest && shown.revision < latest.urgentRevision) setUrgent(latest);
  else if (urgent && deferred && urgent.revision <= deferred.revision) setUrgent(null);
  return shown;
}

/** Do not nest these: React would re-render the inner one's consumers whenever the outer changes. */
export function LedgerProvider({ isDeferred, children }: LedgerProviderProps): ReactNode {
  const shown = useShownState(isDeferred);
  const otherTables = useLedgerWithoutExpenses(shown?.visible ?? EMPTY_LEDGER);
  if (!shown) return null;
  return (
    <LedgerContext value={shown}>
      <OtherTablesContext value={otherTables}>{children}</OtherTablesContext>
    </LedgerContext>
  );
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

/** A ledger for reading `table`. For any other than expenses, saving one does not re-render the caller. */
export function useTableLedger(table: TableName): Ledger {
  const ledger = table === 'expenses' ? use(LedgerContext)?.visible : use(OtherTablesContext);
  if (!ledger) throw new Error('useTableLedger requires a LedgerProvider');
  return ledger;
}
