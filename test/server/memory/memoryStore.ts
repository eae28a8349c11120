import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import {
  AccountDeletedError,
  type AccountStore,
  type RecordStore,
  type Session,
  type SessionStore,
  type Store,
} from '@waypurse/server/src/store/store';
import { RateLimiterMemory } from 'rate-limiter-flexible';

import { MemoryAccount } from './MemoryAccount';

type Accounts = Map<string, MemoryAccount>;

function getAccount(accounts: Accounts, userId: string): MemoryAccount {
  const account = accounts.get(userId);
  if (!account) throw new AccountDeletedError();
  return account;
}

function deleteSessions({ sessions }: MemoryAccount, isMatch: (session: Session) => boolean): void {
  for (const session of sessions.values()) {
    if (isMatch(session)) sessions.delete(session.sessionId);
  }
}

function createAccountStore(accounts: Accounts, fileDirectory: string): AccountStore {
  return {
    async createAccount({ user, passwordHash }, categories) {
      if ([...accounts.values()].some((other) => other.user.email === user.email)) return false;
      const account = new MemoryAccount(user.id, passwordHash, fileDirectory);
      account.putRows('users', [user], user.createdAt);
      account.putRows('categories', categories, user.createdAt);
      accounts.set(user.id, account);
      return true;
    },
    async findAccount(key, value) {
      const account = [...accounts.values()].find(({ user }) => user[key] === value);
      return account && { user: account.user, passwordHash: account.passwordHash };
    },
    async setPassword(userId, passwordHash, keptSessionId) {
      const account = getAccount(accounts, userId);
      account.passwordHash = passwordHash;
      account.resetCode = undefined;
      deleteSessions(account, ({ sessionId }) => sessionId !== keptSessionId);
    },
    async deleteAccount(userId) {
      accounts.get(userId)?.deleteFiles();
      accounts.delete(userId);
    },
    async putResetCode(userId, resetCode) {
      getAccount(accounts, userId).resetCode = resetCode;
    },
    async countResetAttempt(userId) {
      const { resetCode } = getAccount(accounts, userId);
      if (!resetCode) return undefined;
      resetCode.attemptCount += 1;
      return { ...resetCode };
    },
    async deleteResetCode(userId, codeHash) {
      const account = getAccount(accounts, userId);
      if (account.resetCode?.codeHash !== codeHash) return false;
      account.resetCode = undefined;
      return true;
    },
  };
}

function createSessionStore(accounts: Accounts): SessionStore {
  return {
    async createSession(session, passwordHash) {
      const account = accounts.get(session.userId);
      if (account?.passwordHash !== passwordHash) return false;
      account.sessions.set(session.sessionId, session);
      return true;
    },
    async getSessionStatus({ userId, sessionId }) {
      const account = accounts.get(userId);
      if (!account) return 'accountDeleted';
      return account.sessions.has(sessionId) ? 'active' : 'ended';
    },
    async replaceSession(session, expectedHashes) {
      const { sessions } = getAccount(accounts, session.userId);
      const stored = sessions.get(session.sessionId);
      if (!stored || !expectedHashes.includes(stored.refreshTokenHash)) return false;
      sessions.set(session.sessionId, session);
      return true;
    },
    async deleteSession({ userId, sessionId }) {
      accounts.get(userId)?.sessions.delete(sessionId);
    },
    async deleteExpiredSessions(userId, now) {
      deleteSessions(getAccount(accounts, userId), ({ expiresAt }) => expiresAt <= now);
    },
  };
}

function createRecordStore(accounts: Accounts): RecordStore {
  let previousTransaction: Promise<unknown> = Promise.resolve();
  return {
    getSyncState: async (userId) => getAccount(accounts, userId).getSyncState(),
    readPage: async (userId, table, after, limit) =>
      getAccount(accounts, userId).readPage(table, after, limit),
    runTransaction(userId, work) {
      const result = previousTransaction.then(() =>
        getAccount(accounts, userId).runTransaction(work),
      );
      previousTransaction = Promise.allSettled([result]);
      return result;
    },
  };
}

/** `fileDirectory` is created by the first upload, and removed by `close`. */
export function createMemoryStore(): Store & { fileDirectory: string } {
  const accounts: Accounts = new Map();
  const fileDirectory = join(tmpdir(), `waypurse-files-${randomUUID()}`);
  return {
    fileDirectory,
    accounts: createAccountStore(accounts, fileDirectory),
    sessions: createSessionStore(accounts),
    records: createRecordStore(accounts),
    readFile: async (userId, storageKey) => accounts.get(userId)?.readFile(storageKey),
    createRateLimiter: (_name, { attemptCount, windowSeconds }) =>
      new RateLimiterMemory({ points: attemptCount, duration: windowSeconds }),
    checkHealth: () => Promise.resolve(),
    close: () => rm(fileDirectory, { recursive: true, force: true }),
  };
}
