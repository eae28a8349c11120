import { pino } from 'pino';

import { ApiClient } from './ApiClient';
import { matchError } from './contract/describeOnBothStores';
import { startInMemoryServer } from './inMemoryServer';
import { SessionClient } from './SessionClient';

const PREVIEW_ORIGIN = 'http://localhost:8081';

let server;
afterEach(() => server.close());

async function startWithAccount(options = {}) {
  server = await startInMemoryServer(options);
  return SessionClient.signUp(server.url);
}

function sendPreflight(origin) {
  const headers = { origin, 'access-control-request-method': 'POST' };
  return new ApiClient(server.url).sendRaw({ method: 'OPTIONS', path: '/batch', headers });
}

test('no web origin is allowed by default', async () => {
  server = await startInMemoryServer();
  expect((await sendPreflight(PREVIEW_ORIGIN)).headers).not.toHaveProperty(
    'access-control-allow-origin',
  );
});

test('a listed origin gets a cacheable preflight', async () => {
  server = await startInMemoryServer({ corsOrigins: [PREVIEW_ORIGIN] });
  expect((await sendPreflight(PREVIEW_ORIGIN)).headers).toMatchObject({
    'access-control-allow-origin': PREVIEW_ORIGIN,
    'access-control-max-age': '7200',
  });
});

test('an unlisted origin is not allowed', async () => {
  server = await startInMemoryServer({ corsOrigins: [PREVIEW_ORIGIN] });
  expect((await sendPreflight('http://localhost:9999')).headers).not.toHaveProperty(
    'access-control-allow-origin',
  );
});

test('broken JSON gets a 400 in the error format', async () => {
  const account = await startWithAccount();
  const reply = await account.sendRaw({
    method: 'POST',
    path: '/expenses',
    headers: { 'content-type': 'application/json' },
    body: Buffer.from('{"amountMinor":'),
  });
  expect(reply).toMatchObject(matchError(400, 'malformed_request'));
});

test('an unknown route gets a 404 in the error format', async () => {
  const account = await startWithAccount();
  expect(await account.send('GET', '/accounts')).toMatchObject(matchError(404, 'unknown_route'));
});

test('/health follows the state of the store', async () => {
  server = await startInMemoryServer();
  const guest = new ApiClient(server.url);
  jest
    .spyOn(server.parts.store, 'checkHealth')
    .mockRejectedValueOnce(new Error('Connection refused'));
  expect((await guest.send('GET', '/health')).status).toBe(503);
  expect((await guest.send('GET', '/health')).status).toBe(200);
});

test('the request log names the route without its parameters', async () => {
  const logEntries = [];
  const logger = pino(
    { base: null, timestamp: false },
    { write: (line) => logEntries.push(JSON.parse(line)) },
  );
  const account = await startWithAccount({ logger });
  await account.send('GET', '/documents/private-key');
  expect(logEntries.at(-1)).toEqual({
    level: 30,
    method: 'GET',
    route: '/documents/:key',
    status: 404,
    durationMs: expect.any(Number),
  });
});

test('a reply may not be sniffed, framed or cached, and loads nothing', async () => {
  const account = await startWithAccount();
  expect((await account.send('GET', '/changes')).headers).toMatchObject({
    'x-content-type-options': 'nosniff',
    'content-security-policy': "default-src 'none';frame-ancestors 'none'",
    'cache-control': 'no-store',
  });
});

test('a page of rows is compressed', async () => {
  const account = await startWithAccount();
  expect((await account.send('GET', '/categories')).headers['content-encoding']).toBe('gzip');
});
