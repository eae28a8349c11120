import type { TableName } from '@waypurse/domain/records/tableNames';
import { isNotNull } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import type { SyncState } from '../../store/store';
import { bytes, defineIndexes, instant, RECORD_COLUMNS } from '../columns';

/** What the server alone knows of a user. Its row is also the account's write lock. */
export const accounts = pgTable('accounts', {
  id: uuid().primaryKey(),
  passwordHash: text().notNull(),
  tableStamps: jsonb().$type<SyncState['tableStamps']>().notNull().default({}),
});

const OWNER_COLUMN = {
  userId: uuid()
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' }),
};

export const users = pgTable(
  'users',
  {
    ...RECORD_COLUMNS,
    email: text().notNull().unique(),
    displayName: text(),
    currency: text().notNull(),
    minorDigits: integer().notNull(),
    monthStartDay: integer().notNull(),
    briefingTime: text().notNull(),
    biometricEnabled: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  defineIndexes('users'),
);

export const deviceTokens = pgTable(
  'device_tokens',
  { ...RECORD_COLUMNS, token: text().notNull(), platform: text().notNull() },
  defineIndexes('device-tokens'),
);

export const sessions = pgTable(
  'sessions',
  {
    ...OWNER_COLUMN,
    sessionId: uuid().notNull(),
    refreshTokenHash: text().notNull(),
    expiresAt: instant().notNull(),
  },
  ({ userId, sessionId }) => [primaryKey({ columns: [userId, sessionId] })],
);

export const resetCodes = pgTable(
  'reset_codes',
  {
    ...OWNER_COLUMN,
    codeHash: text().notNull(),
    expiresAt: instant().notNull(),
    attemptCount: integer().notNull(),
  },
  ({ userId }) => [primaryKey({ columns: [userId] })],
);

export const files = pgTable(
  'files',
  {
    ...OWNER_COLUMN,
    storageKey: uuid().notNull(),
    mimeType: text().notNull(),
    sizeBytes: integer().notNull(),
    ciphertext: bytes().notNull(),
  },
  ({ userId, storageKey }) => [primaryKey({ columns: [userId, storageKey] })],
);

/** The deleted rows of every synced table. An id is either here or in its table, never both. */
export const tombstones = pgTable(
  'tombstones',
  { ...RECORD_COLUMNS, tableName: text().$type<TableName>().notNull() },
  ({ userId, tableName, id, syncedAt }) => [
    primaryKey({ columns: [userId, tableName, id] }),
    index().on(userId, tableName, syncedAt, id).where(isNotNull(syncedAt)),
  ],
);

/** The layout that rate-limiter-flexible requires. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
