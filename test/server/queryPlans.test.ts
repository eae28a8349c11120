import { randomUUID } from 'node:crypto';

import { createPool } from '@waypurse/server/src/postgres/connection';
import { migrateDatabase } from '@waypurse/server/src/postgres/migrateDatabase';
import {
  buildLookup,
  buildPageQuery,
  defineLiveSource,
  defineTombstoneSource,
} from '@waypurse/server/src/postgres/recordQueries';
import { Statement } from '@waypurse/server/src/postgres/Statement';
import { sql } from 'drizzle-orm';

import { createTestDatabase } from './testDatabase';
import { TEST_LOGGER } from './testParts';

const EXPENSES = defineLiveSource('expenses');
const TOMBSTONES = defineTombstoneSource('expenses');
const INSERT_ONE_EXPENSE_PER_ACCOUNT = `
  insert into expenses (user_id, id, category_id, synced_at, updated_at, created_at, date, amount_minor, kind)
  select gen_random_uuid(), gen_random_uuid(), gen_random_uuid(), now(), now(), now(), now(), 1, 'expense'
  from generate_series(1, 1000)`;

let database;
let pool;

beforeAll(async () => {
  database = await createTestDatabase();
  await migrateDatabase(database.url);
  pool = createPool(database.url, TEST_LOGGER);
});
afterAll(async () => {
  await pool.end();
  await database.drop();
});

async function explainQuery(query) {
  const id = randomUUID();
  const placeholders = { userId: id, id, ids: [id], syncedAt: '2027-01-01', limit: 5001 };
  return (await new Statement(sql`explain ${query}`).execute(pool, placeholders)).join('\n');
}

// A connection keeps its plans while an import makes these statistics wrong.
describe.each([
  ['no statistics', 'truncate expenses'],
  ['the statistics of an empty table', 'truncate expenses; analyze'],
  ['the statistics of tiny accounts', `${INSERT_ONE_EXPENSE_PER_ACCOUNT}; analyze`],
])('with %s', (_description, setupQuery) => {
  beforeAll(() => pool.query(setupQuery));

  test('a lookup by id probes the primary key', async () => {
    expect(await explainQuery(buildLookup(EXPENSES, 'id'))).toMatch(
      /expenses_user_id_id_pk.*\n.*Index Cond.*id = requested.id/,
    );
  });

  test('a lookup by link uses the link’s index', async () => {
    expect(await explainQuery(buildLookup(EXPENSES, 'eventId'))).toContain(
      'expenses_user_id_event_id_index',
    );
  });

  test('a pull reads only the pull indexes', async () => {
    const plan = await explainQuery(buildPageQuery([EXPENSES, TOMBSTONES]));
    expect(plan.match(/(?<=Index Scan using )\w+/g)).toEqual([
      'expenses_user_id_synced_at_id_index',
      'tombstones_user_id_table_name_synced_at_id_index',
    ]);
  });
});
