import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json, text } from 'node:stream/consumers';

import migrationJournal from '@waypurse/server/migrations/meta/_journal.json';
import { migrateDatabase } from '@waypurse/server/src/postgres/migrateDatabase';
import { generate as generateCertificate } from 'selfsigned';
import { SMTPServer } from 'smtp-server';

import { generateCredentials } from '../support/credentials';
import { ApiClient } from './ApiClient';
import { SAMPLE_VALUES } from './sampleRows';
import { createEnvironment, ServerProcess } from './ServerProcess';
import { SessionClient } from './SessionClient';
import { createTestDatabase } from './testDatabase';
import { extractResetCode } from './testParts';

const IP_ADDRESS_NAME_TYPE = 7;

let database;
let environment;
let cleanups;

beforeEach(async () => {
  database = await createTestDatabase();
  environment = createEnvironment(database.url);
  cleanups = [database.drop];
});
afterEach(async () => {
  for (const cleanUp of cleanups.reverse()) await cleanUp();
});

async function startProcess(overrides = {}) {
  const server = await ServerProcess.start({ ...environment, ...overrides });
  cleanups.push(() => server.stop('SIGKILL'));
  return server;
}

async function startProcessWithTls() {
  const { cert, private: key } = await generateCertificate(
    [{ name: 'commonName', value: 'Waypurse test' }],
    {
      algorithm: 'sha256',
      extensions: [
        { name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: '127.0.0.1' }] },
      ],
    },
  );
  const directory = await mkdtemp(join(tmpdir(), 'waypurse-tls-'));
  cleanups.push(() => rm(directory, { recursive: true }));
  const paths = {
    TLS_CERT_FILE: join(directory, 'cert.pem'),
    TLS_KEY_FILE: join(directory, 'key.pem'),
  };
  await writeFile(paths.TLS_CERT_FILE, cert);
  await writeFile(paths.TLS_KEY_FILE, key);
  return { url: (await startProcess({ ...paths, TLS_PROXY_COUNT: '' })).url, cert };
}

async function startSmtpServer() {
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, { envelope }, acknowledge) {
      smtpServer.emit('mail', { recipients: envelope.rcptTo, content: await text(stream) });
      acknowledge();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  // Killing the API process resets its SMTP connection.
  smtpServer.on('error', () => {});
  cleanups.push(() => new Promise((resolve) => smtpServer.close(resolve)));
  return { url: `smtp://127.0.0.1:${listener.address().port}`, nextMail: once(smtpServer, 'mail') };
}

test('the server signs a user up over TLS', async () => {
  const { url, cert } = await startProcessWithTls();
  const reply = await new ApiClient(url, undefined, cert).send(
    'POST',
    '/auth/signup',
    generateCredentials(),
  );
  expect(url).toMatch(/^https:/);
  expect(reply).toMatchObject({
    status: 200,
    headers: { 'strict-transport-security': expect.any(String) },
  });
});

test('the server does not start without a certificate or a TLS proxy', async () => {
  await expect(startProcess({ TLS_PROXY_COUNT: '' })).rejects.toThrow(/code 1.*TLS_CERT_FILE/s);
});

test('a code that is mailed through SMTP resets the password', async () => {
  const smtp = await startSmtpServer();
  const account = await SessionClient.signUp((await startProcess({ SMTP_URL: smtp.url })).url);
  const { email } = account.credentials;

  await account.fetchBody('POST', '/auth/reset', { email });
  const [mail] = await smtp.nextMail;
  const password = 'a brand new password';
  await account.fetchBody('POST', '/auth/reset', {
    email,
    password,
    code: extractResetCode(mail.content),
  });

  expect(mail.recipients).toMatchObject([{ address: email }]);
  expect(mail.content).toContain(`From: ${environment.MAIL_FROM}`);
  expect((await account.send('POST', '/auth/login', { email, password })).status).toBe(200);
});

test('concurrent migrations apply each step once', async () => {
  await Promise.all([1, 2, 3].map(() => migrateDatabase(database.url)));
  const appliedSteps = await database.runQuery('select from drizzle.__drizzle_migrations');
  expect(appliedSteps).toHaveLength(migrationJournal.entries.length);
});

test('two processes that start at once on an empty database serve the same account', async () => {
  const [first, second] = await Promise.all([startProcess(), startProcess()]);
  const account = await SessionClient.signUp(first.url);
  const expense = await account.createRow('expenses');
  expect(await account.connectTo(second.url).findRow('expenses', expense.id)).toEqual(expense);
});

test('SIGTERM lets a request in flight finish before the process exits', async () => {
  const server = await startProcess();
  const { accessToken } = await SessionClient.signUp(server.url);
  const slowRequest = request(`${server.url}/expenses`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${accessToken}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(slowRequest, 'continue');

  const exitCode = server.stop('SIGTERM');
  await server.waitForLogEntry('Draining');
  const [response] = await once(
    slowRequest.end(JSON.stringify(SAMPLE_VALUES.expenses)),
    'response',
  );

  expect(await json(response)).toMatchObject(SAMPLE_VALUES.expenses);
  expect(await exitCode).toBe(0);
});
