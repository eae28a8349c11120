import { randomUUID } from 'node:crypto';

import { createJwtCodec } from '@waypurse/server/src/auth/tokenCodec';
import { openPostgresStore } from '@waypurse/server/src/postgres/postgresStore';
import { serveApp } from '@waypurse/server/src/serveApp';

import { createTestDatabase, type TestDatabase } from './testDatabase';
import { createTestParts, TEST_LOGGER, type TestServer, type TestServerOptions } from './testParts';

/** The real Express app with real tokens, on a database of its own that `close` drops. */
export async function startPostgresServer(
  options: TestServerOptions = {},
): Promise<TestServer & { database: TestDatabase }> {
  const tokenCodec = await createJwtCodec(randomUUID());
  const database = await createTestDatabase();
  const store = await openPostgresStore(database.url, options.logger ?? TEST_LOGGER);
  const parts = createTestParts(store, { tokenCodec, ...options });
  const server = await serveApp(parts, { host: '127.0.0.1', port: options.port ?? 0 });
  return {
    url: server.url,
    database,
    parts,
    clock: parts.clock,
    sentMails: parts.sentMails,
    async readStoredFile(storageKey) {
      const query = 'select ciphertext from files where storage_key = $1';
      const [file] = await database.runQuery<{ ciphertext: Buffer }>(query, [storageKey]);
      return file?.ciphertext;
    },
    async close() {
      await server.close();
      await database.drop();
    },
  };
}
