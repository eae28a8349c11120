import { listCategories } from '@waypurse/domain/categories/queries';
import { findRow, getUser, type Ledger, listRows } from '@waypurse/domain/ledger/ledger';
import type { Category, Row, User } from '@waypurse/domain/records/schema';
import type { TableName } from '@waypurse/domain/records/tableNames';

import type { LedgerWriter } from '@/sync/LedgerWriter';

import { useAccount } from './AccountProvider';
import { useLedgerState, useTableLedger } from './LedgerProvider';

/** The user's records, with their unsynced changes laid over. */
export function useLedger(): Ledger {
  return useLedgerState().visible;
}

export function useUser(): User {
  return getUser(useTableLedger('users'));
}

/** In the order in which they are shown. */
export function useCategories(): readonly Category[] {
  return listCategories(useTableLedger('categories'));
}

export function useRows<Table extends TableName>(table: Table): readonly Row<Table>[] {
  return listRows(useTableLedger(table), table);
}

export function useRow<Table extends TableName>(
  table: Table,
  id: string | null | undefined,
): Row<Table> | undefined {
  return findRow(useTableLedger(table), table, id);
}

/** Whether the row has a change that the server has not confirmed. */
export function useIsPending(table: TableName, id: string): boolean {
  const { visible, confirmed } = useLedgerState();
  return visible !== confirmed && findRow(visible, table, id) !== findRow(confirmed, table, id);
}

export function useCommit(): LedgerWriter['commit'] {
  return useAccount().writer.commit;
}

export function useCommitJob(): LedgerWriter['commitJob'] {
  return useAccount().writer.commitJob;
}
