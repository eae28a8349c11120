import { join } from 'node:path';

import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client } from 'pg';

import { CONNECTION_TIMEOUT_MS, getDatabase } from './connection';

const MIGRATIONS_DIRECTORY = join(__dirname, '../../migrations');

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    const database = getDatabase(client);
    // Drizzle's migrator takes no lock. This one lasts until the connection ends.
    await database.execute(sql`select pg_advisory_lock(hashtext('waypurse migrations'))`);
    await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await client.end();
  }
}
