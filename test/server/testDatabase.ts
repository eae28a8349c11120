import { randomBytes } from 'node:crypto';

import { Client, type QueryResultRow } from 'pg';

export interface TestDatabase {
  url: string;
  runQuery<Row extends QueryResultRow>(text: string, values?: unknown[]): Promise<Row[]>;
  drop(): Promise<void>;
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432');
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runQuery<Row extends QueryResultRow>(
  databaseName: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new Client(getDatabaseUrl(databaseName));
  await client.connect();
  try {
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database with a random name on the server that `DATABASE_URL` names. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `waypurse_test_${randomBytes(8).toString('hex')}`;
  await runQuery('postgres', `create database ${name} template template0 encoding 'UTF8'`);
  return {
    url: getDatabaseUrl(name),
    runQuery: (text, values) => runQuery(name, text, values),
    async drop() {
      await runQuery('postgres', `drop database ${name} with (force)`);
    },
  };
}
