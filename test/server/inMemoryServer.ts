import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { serveApp } from '@waypurse/server/src/serveApp';

import { createMemoryStore } from './memory/memoryStore';
import { createTestParts, type TestServer, type TestServerOptions } from './testParts';

/** The real Express app on an in-memory store, with fake tokens and a temporary file directory. */
export async function startInMemoryServer(options: TestServerOptions = {}): Promise<TestServer> {
  const store = createMemoryStore();
  const parts = createTestParts(store, options);
  return {
    ...(await serveApp(parts, { host: '127.0.0.1', port: options.port ?? 0 })),
    parts,
    clock: parts.clock,
    sentMails: parts.sentMails,
    async readStoredFile(storageKey) {
      const path = join(store.fileDirectory, storageKey);
      return existsSync(path) ? readFileSync(path) : undefined;
    },
  };
}
