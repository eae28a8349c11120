import { argon2PasswordHasher } from '@waypurse/server/src/auth/passwordHasher';
import { TABLE_NAMES } from '@waypurse/domain/records/tableNames';
import { pino } from 'pino';

import { startPostgresServer } from './postgresServer';
import { buildWrite } from './sampleRows';
import { SessionClient } from './SessionClient';
import { extractResetCode } from './testParts';

const logLines = [];
let server;
let account;

beforeAll(async () => {
  const logger = pino({}, { write: (line) => logLines.push(line) });
  server = await startPostgresServer({ passwordHasher: argon2PasswordHasher, logger });
});
beforeEach(async () => {
  account = await SessionClient.signUp(server.url);
});
afterAll(() => server.close());

async function dumpDatabase() {
  const [{ dump }] = await server.database.runQuery(
    `select schema_to_xml('public', false, false, '')::text as dump`,
  );
  return dump;
}

/** Makes every insert and update of `table` fail while `work` runs. */
async function runWithFailingTable(table, work) {
  await server.database.runQuery(
    `alter table ${table} add constraint always_fails check (false) not valid`,
  );
  try {
    return await work();
  } finally {
    await server.database.runQuery(`alter table ${table} drop constraint always_fails`);
  }
}

test('a deleted row leaves no content in the database', async () => {
  const { id } = await account.createRow('expenses', { note: 'Surprise present' });
  expect(await dumpDatabase()).toContain('Surprise present');
  await account.fetchBody('DELETE', `/expenses/${id}`);
  expect(await dumpDatabase()).not.toContain('Surprise present');
});

test('a deleted account leaves neither its id nor its email in any table', async () => {
  const { id, email } = account.session.user;
  for (const table of TABLE_NAMES.filter((name) => name !== 'users'))
    await account.createRow(table);
  await account.pushActions([[buildWrite('delete', 'expenses')]]);
  await account.fetchBody('POST', '/auth/reset', { email });

  await account.fetchBody('DELETE', '/account', account.credentials);

  expect(await dumpDatabase()).not.toMatch(new RegExp(`${id}|${email}`));
});

test('passwords, refresh tokens and reset codes are stored only as hashes', async () => {
  await account.fetchBody('POST', '/auth/reset', { email: account.credentials.email });
  const dump = await dumpDatabase();
  expect(dump).toContain('$argon2id$');
  expect(dump).not.toContain(account.credentials.password);
  expect(dump).not.toContain(account.session.refreshToken);
  expect(dump).not.toContain(extractResetCode(server.sentMails.at(-1).text));
});

test('a database failure rolls back every table of the batch', async () => {
  const actions = [[buildWrite('create', 'events'), buildWrite('create', 'expenses')]];
  const reply = await runWithFailingTable('expenses', () =>
    account.send('POST', '/batch', { actions }),
  );
  expect(reply.status).toBe(500);
  expect(await account.pullTable('events')).toEqual({ rows: [], since: null });
});

test('the log of a failed write has the error code and no row content', async () => {
  const { row } = buildWrite('create', 'expenses', { note: 'Private\n    at note' });
  logLines.length = 0;
  await runWithFailingTable('expenses', () => account.send('POST', '/expenses', row));
  expect(logLines.join()).toContain('"code":"23514"');
  expect(logLines.join()).not.toMatch(/Private|at note/);
});

test('the log of a failed Drizzle query has no parameters', async () => {
  const body = { ...account.credentials, newPassword: 'a brand new password' };
  logLines.length = 0;
  await runWithFailingTable('accounts', () => account.send('POST', '/account/password', body));
  expect(logLines.join()).toContain('"code":"23514"');
  expect(logLines.join()).not.toContain('$argon2id$');
});
