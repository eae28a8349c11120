import { and, eq, sql } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import type { Pool } from 'pg';

import {
  AccountDeletedError,
  type RecordStore,
  type RecordTransaction,
  type SyncState,
} from '../store/store';
import { runInTransaction } from './connection';
import { createFileStore } from './fileStore';
import { accounts, users } from './schema/accounts';
import { Statement } from './Statement';
import { type AccountScope, TABLE_GATEWAYS } from './TableGateway';

const SYNC_STATE_QUERY = new QueryBuilder({ casing: 'snake_case' })
  .select({ minorDigits: users.minorDigits, tableStamps: accounts.tableStamps })
  .from(accounts)
  .innerJoin(users, and(eq(users.userId, accounts.id), eq(users.id, accounts.id)))
  .where(eq(accounts.id, sql.placeholder('userId')))
  .getSQL();
const READ_SYNC_STATE = new Statement(SYNC_STATE_QUERY);
// It locks both rows, so after waiting it returns the committed version of both.
const LOCK_SYNC_STATE = new Statement(sql`${SYNC_STATE_QUERY} for no key update`);

async function selectSyncState(
  statement: Statement,
  { connection, userId }: AccountScope,
): Promise<SyncState> {
  const [row] = await statement.execute(connection, { userId });
  if (!row) throw new AccountDeletedError();
  const [minorDigits, tableStamps] = row;
  return { minorDigits, tableStamps } as SyncState;
}

function createTransaction(scope: AccountScope, syncState: SyncState): RecordTransaction {
  return {
    syncState,
    files: createFileStore(scope),
    getRows: (table, ids) => TABLE_GATEWAYS[table].getRows(scope, ids),
    findRows: (table, field, ids) => TABLE_GATEWAYS[table].findRows(scope, field, ids),
    putRows: (table, rows, syncedAt) => TABLE_GATEWAYS[table].putRows(scope, rows, syncedAt),
    async scaleAmounts(toDigits, syncedAt) {
      const factor = 10 ** (toDigits - syncState.minorDigits);
      for (const gateway of Object.values(TABLE_GATEWAYS)) {
        await gateway.scaleAmounts(scope, factor, syncedAt);
      }
    },
  };
}

export function createRecordStore(pool: Pool): RecordStore {
  return {
    getSyncState: (userId) => selectSyncState(READ_SYNC_STATE, { connection: pool, userId }),

    readPage: (userId, table, after, limit) =>
      runInTransaction(
        pool,
        async (connection) => {
          const scope = { connection, userId };
          const [syncState, rows] = await Promise.all([
            selectSyncState(READ_SYNC_STATE, scope),
            TABLE_GATEWAYS[table].readPage(scope, after, limit),
          ]);
          return { ...syncState, rows };
        },
        'repeatable read',
      ),

    runTransaction: (userId, work) =>
      runInTransaction(pool, async (connection) => {
        const scope = { connection, userId };
        return work(createTransaction(scope, await selectSyncState(LOCK_SYNC_STATE, scope)));
      }),
  };
}
