import { and, eq, getTableColumns, ne, sql } from 'drizzle-orm';
import { DatabaseError, type Pool } from 'pg';

import type { AccountStore } from '../store/store';
import { getDatabase, runInTransaction } from './connection';
import { RECORD_TABLES } from './recordTables';
import { accounts, resetCodes, sessions, tombstones, users } from './schema/accounts';
import { TABLE_GATEWAYS } from './TableGateway';

const { userId: _userId, syncedAt: _syncedAt, ...USER_COLUMNS } = getTableColumns(users);

export function createAccountStore(pool: Pool): AccountStore {
  const database = getDatabase(pool);
  return {
    async createAccount({ user, passwordHash }, categories) {
      try {
        await runInTransaction(pool, async (connection) => {
          const scope = { connection, userId: user.id };
          await getDatabase(connection).insert(accounts).values({ id: user.id, passwordHash });
          await TABLE_GATEWAYS.users.putRows(scope, [user], user.createdAt);
          await TABLE_GATEWAYS.categories.putRows(scope, categories, user.createdAt);
        });
        return true;
      } catch (error) {
        if (error instanceof DatabaseError && error.constraint === users.email.uniqueName)
          return false;
        throw error;
      }
    },

    async findAccount(key, value) {
      const [account] = await database
        .select({ user: USER_COLUMNS, passwordHash: accounts.passwordHash })
        .from(accounts)
        .innerJoin(users, eq(users.userId, accounts.id))
        .where(eq(key === 'id' ? accounts.id : users.email, value));
      return account;
    },

    setPassword: (userId, passwordHash, keptSessionId) =>
      runInTransaction(pool, async (connection) => {
        const transaction = getDatabase(connection);
        const isOtherSession = keptSessionId ? ne(sessions.sessionId, keptSessionId) : undefined;
        await transaction.update(accounts).set({ passwordHash }).where(eq(accounts.id, userId));
        await transaction.delete(sessions).where(and(eq(sessions.userId, userId), isOtherSession));
        await transaction.delete(resetCodes).where(eq(resetCodes.userId, userId));
      }),

    deleteAccount: (userId) =>
      runInTransaction(pool, async (connection) => {
        const transaction = getDatabase(connection);
        // First, because it acquires the account's lock: no write can add rows afterwards.
        await transaction.delete(accounts).where(eq(accounts.id, userId));
        for (const table of [...Object.values(RECORD_TABLES), tombstones]) {
          await transaction.delete(table).where(eq(table.userId, userId));
        }
      }),

    async putResetCode(userId, resetCode) {
      await database
        .insert(resetCodes)
        .values({ userId, ...resetCode })
        .onConflictDoUpdate({ target: resetCodes.userId, set: resetCode });
    },

    async countResetAttempt(userId) {
      const [resetCode] = await database
        .update(resetCodes)
        .set({ attemptCount: sql`${resetCodes.attemptCount} + 1` })
        .where(eq(resetCodes.userId, userId))
        .returning();
      return resetCode;
    },

    async deleteResetCode(userId, codeHash) {
      const { rowCount } = await database
        .delete(resetCodes)
        .where(and(eq(resetCodes.userId, userId), eq(resetCodes.codeHash, codeHash)));
      return rowCount === 1;
    },
  };
}
