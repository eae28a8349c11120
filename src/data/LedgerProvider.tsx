import { useQuery } from '@tanstack/react-query';
import { EMPTY_LEDGER, getUser, type Ledger } from '@waypurse/domain/ledger/ledger';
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

/** A commit is urgent. What a sync brings is not, unless it changes the scale of amounts. */
function isUrgentChange(shown: LedgerState, latest: LedgerState): boolean {
  return (
    latest.confirmed === shown.confirmed ||
    getUser(latest.visible).minorDigits !== getUser(shown.visible).minorDigits
  );
}

/** Do not nest these: React would re-render the inner one's consumers whenever the outer changes. */
export function LedgerProvider({ isDeferred, children }: LedgerProviderProps): ReactNode {
  const latest = useQuery(ledgerQuery).data;
  const [shown, setShown] = useState(latest);
  const isOutdated = shown && latest && shown !== latest;
  if (isOutdated && !isDeferred && isUrgentChange(shown, latest)) setShown(latest);
  useEffect(() => startTransition(() => setShown(latest)), [latest]);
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
