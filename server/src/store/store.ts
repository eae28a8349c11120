/** What the server needs from its storage. It holds no rules: the services apply those. */
import type { Instant } from '@waypurse/domain/calendar/instant';
import type { Category, StoredRow, User } from '@waypurse/domain/records/schema';
import type { TableName } from '@waypurse/domain/records/tableNames';
import type { RateLimiterAbstract } from 'rate-limiter-flexible';

import type { RateLimit } from '../limits';

export interface Store {
  accounts: AccountStore;
  sessions: SessionStore;
  records: RecordStore;
  readFile(userId: string, storageKey: string): Promise<StoredFile | undefined>;
  createRateLimiter(name: string, limit: RateLimit): RateLimiterAbstract;
  /** Rejects if the storage does not answer. */
  checkHealth(): Promise<void>;
  close(): Promise<void>;
}

export interface Account {
  user: User;
  passwordHash: string;
}

export interface ResetCode {
  codeHash: string;
  expiresAt: Instant;
  attemptCount: number;
}

export interface AccountStore {
  /** Stamps the rows with `user.createdAt`. Returns false if the email has an account. */
  createAccount(account: Account, categories: Category[]): Promise<boolean>;
  findAccount(key: 'id' | 'email', value: string): Promise<Account | undefined>;
  /** Also deletes the reset code, and every session except `keptSessionId`. */
  setPassword(userId: string, passwordHash: string, keptSessionId?: string): Promise<void>;
  /** Deletes the account with its sessions, records and files. */
  deleteAccount(userId: string): Promise<void>;
  putResetCode(userId: string, resetCode: ResetCode): Promise<void>;
  /** Atomically increments `attemptCount`, and returns the result. */
  countResetAttempt(userId: string): Promise<ResetCode | undefined>;
  /** Returns false if the code was already used or replaced. */
  deleteResetCode(userId: string, codeHash: string): Promise<boolean>;
}

export interface SessionKey {
  userId: string;
  sessionId: string;
}

export interface Session extends SessionKey {
  refreshTokenHash: string;
  expiresAt: Instant;
}

export type SessionStatus = 'active' | 'ended' | 'accountDeleted';

export interface SessionStore {
  /** Returns false if the account no longer has `passwordHash`. */
  createSession(session: Session, passwordHash: string): Promise<boolean>;
  getSessionStatus(key: SessionKey): Promise<SessionStatus>;
  /** Atomically replaces the session if its stored hash is in `expectedHashes`. */
  replaceSession(session: Session, expectedHashes: string[]): Promise<boolean>;
  deleteSession(key: SessionKey): Promise<void>;
  deleteExpiredSessions(userId: string, now: Instant): Promise<void>;
}

export interface SyncedRow {
  row: StoredRow;
  syncedAt: Instant;
}

export interface SyncState {
  minorDigits: number;
  /** The newest `syncedAt` of each table that ever had a row. */
  tableStamps: Partial<Record<TableName, Instant>>;
}

/** A position in a table's `(syncedAt, id)` order. */
export interface PagePosition {
  syncedAt: Instant;
  id: string;
}

export interface StoredPage extends SyncState {
  rows: SyncedRow[];
}

/** Each method throws AccountDeletedError if `userId` has no account. */
export interface RecordStore {
  getSyncState(userId: string): Promise<SyncState>;
  /** Reads the rows and the sync state from one snapshot. */
  readPage(
    userId: string,
    table: TableName,
    after: PagePosition,
    limit: number,
  ): Promise<StoredPage>;
  /** Runs `work` atomically under the account's write lock, and resolves once it is durable. */
  runTransaction<Result>(
    userId: string,
    work: (transaction: RecordTransaction) => Promise<Result>,
  ): Promise<Result>;
}

export interface RecordTransaction {
  /** As it was when the lock was acquired. */
  syncState: SyncState;
  files: FileStore;
  /** The live rows and tombstones among `ids`. */
  getRows(table: TableName, ids: string[]): Promise<SyncedRow[]>;
  /** The live rows whose `field` holds one of `ids`. */
  findRows(table: TableName, field: string, ids: string[]): Promise<SyncedRow[]>;
  /** Inserts or replaces `rows`, and sets the table's stamp. */
  putRows(table: TableName, rows: StoredRow[], syncedAt: Instant): Promise<void>;
  /** Restates every amount at `toDigits` decimals, and stamps each row and table that has one. */
  scaleAmounts(toDigits: number, syncedAt: Instant): Promise<void>;
}

export interface StoredFile {
  mimeType: string;
  /** The size before encryption. */
  sizeBytes: number;
  ciphertext: Buffer;
}

/** One account's files. */
export interface FileStore {
  putFile(storageKey: string, file: StoredFile): Promise<void>;
  deleteFiles(storageKeys: string[]): Promise<void>;
  getUsedBytes(): Promise<number>;
}

export class AccountDeletedError extends Error {
  constructor() {
    super('This account has been deleted');
    this.name = 'AccountDeletedError';
  }
}
