import { getTableName, sql } from 'drizzle-orm';
import type { Logger } from 'pino';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

import type { Store } from '../store/store';
import { createAccountStore } from './accountStore';
import { createPool, getDatabase } from './connection';
import { readFile } from './fileStore';
import { migrateDatabase } from './migrateDatabase';
import { createRecordStore } from './recordStore';
import { rateLimits } from './schema/accounts';
import { createSessionStore } from './sessionStore';

/** Migrates the database, then opens a connection pool on it. */
export async function openPostgresStore(databaseUrl: string, logger: Logger): Promise<Store> {
  await migrateDatabase(databaseUrl);
  const pool = createPool(databaseUrl, logger);
  return {
    accounts: createAccountStore(pool),
    sessions: createSessionStore(pool),
    records: createRecordStore(pool),
    readFile: (userId, storageKey) => readFile({ connection: pool, userId }, storageKey),
    createRateLimiter: (name, { attemptCount, windowSeconds }) =>
      new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: getTableName(rateLimits),
        tableCreated: true,
        keyPrefix: name,
        points: attemptCount,
        duration: windowSeconds,
      }),
    async checkHealth() {
      await getDatabase(pool).execute(sql`select 1`);
    },
    close: () => pool.end(),
  };
}
