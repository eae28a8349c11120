import { and, eq, inArray, lte, type SQL, sql } from 'drizzle-orm';
import type { Pool } from 'pg';

import type { SessionKey, SessionStore } from '../store/store';
import { getDatabase, runInTransaction } from './connection';
import { accounts, sessions } from './schema/accounts';

function matchSession({ userId, sessionId }: SessionKey): SQL | undefined {
  return and(eq(sessions.userId, userId), eq(sessions.sessionId, sessionId));
}

export function createSessionStore(pool: Pool): SessionStore {
  const database = getDatabase(pool);
  const statusQuery = database
    .select({ sessionId: sessions.sessionId })
    .from(accounts)
    .leftJoin(
      sessions,
      and(eq(sessions.userId, accounts.id), eq(sessions.sessionId, sql.placeholder('sessionId'))),
    )
    .where(eq(accounts.id, sql.placeholder('userId')))
    .prepare('session_status');

  return {
    createSession: (session, passwordHash) =>
      runInTransaction(pool, async (connection) => {
        const transaction = getDatabase(connection);
        // The lock orders this with a password change, which must end every earlier session.
        const [account] = await transaction
          .select({ id: accounts.id })
          .from(accounts)
          .where(and(eq(accounts.id, session.userId), eq(accounts.passwordHash, passwordHash)))
          .for('share');
        if (account) await transaction.insert(sessions).values(session);
        return account !== undefined;
      }),

    async getSessionStatus({ userId, sessionId }) {
      const [account] = await statusQuery.execute({ userId, sessionId });
      if (!account) return 'accountDeleted';
      return account.sessionId ? 'active' : 'ended';
    },

    async replaceSession(session, expectedHashes) {
      const { rowCount } = await database
        .update(sessions)
        .set({ refreshTokenHash: session.refreshTokenHash, expiresAt: session.expiresAt })
        .where(and(matchSession(session), inArray(sessions.refreshTokenHash, expectedHashes)));
      return rowCount === 1;
    },

    async deleteSession(key) {
      await database.delete(sessions).where(matchSession(key));
    },

    async deleteExpiredSessions(userId, now) {
      await database
        .delete(sessions)
        .where(and(eq(sessions.userId, userId), lte(sessions.expiresAt, now)));
    },
  };
}
