import { Client, DatabaseError, escapeIdentifier } from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;
const MISSING_DATABASE_CODE = '3D000';

async function runStatement(url: URL, statement: string): Promise<void> {
  const client = new Client({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

async function isDatabasePresent(url: URL): Promise<boolean> {
  try {
    await runStatement(url, 'select 1');
    return true;
  } catch (error) {
    if (error instanceof DatabaseError && error.code === MISSING_DATABASE_CODE) return false;
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${url.host}: ${message || code}\n` +
        'Start a PostgreSQL server there, or set DATABASE_URL to the address of yours.',
    );
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  if (!URL.canParse(databaseUrl)) {
    throw new Error('DATABASE_URL must have the form postgres://user:password@host:port/database.');
  }
  const url = new URL(databaseUrl);
  if (await isDatabasePresent(url)) return;
  const name = escapeIdentifier(decodeURIComponent(url.pathname.slice(1)));
  url.pathname = '/postgres';
  await runStatement(url, `create database ${name} template template0 encoding 'UTF8'`);
}
