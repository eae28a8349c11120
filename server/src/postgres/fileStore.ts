import { and, eq, sql, sum } from 'drizzle-orm';

import type { FileStore, StoredFile } from '../store/store';
import { getDatabase } from './connection';
import { files } from './schema/accounts';
import type { AccountScope } from './TableGateway';

export function createFileStore({ connection, userId }: AccountScope): FileStore {
  const database = getDatabase(connection);
  return {
    async putFile(storageKey, file) {
      await database.insert(files).values({ userId, storageKey, ...file });
    },

    async deleteFiles(storageKeys) {
      // One array parameter: a cascade can exceed PostgreSQL's limit on parameters.
      const hasKey = sql`${files.storageKey} = any(${sql.param(storageKeys)})`;
      await database.delete(files).where(and(eq(files.userId, userId), hasKey));
    },

    async getUsedBytes() {
      const [total] = await database
        .select({ sizeBytes: sum(files.sizeBytes) })
        .from(files)
        .where(eq(files.userId, userId));
      return Number(total?.sizeBytes ?? 0);
    },
  };
}

export async function readFile(
  { connection, userId }: AccountScope,
  storageKey: string,
): Promise<StoredFile | undefined> {
  const [file] = await getDatabase(connection)
    .select()
    .from(files)
    .where(and(eq(files.userId, userId), eq(files.storageKey, storageKey)));
  return file;
}
