import { randomUUID } from 'node:crypto';

import { toInstant } from '@waypurse/domain/calendar/instant';
import type { FileTable } from '@waypurse/domain/files/fileRecord';
import { formatFileSize } from '@waypurse/domain/files/format';
import { detectMimeType } from '@waypurse/domain/files/validation';
import * as field from '@waypurse/domain/records/fields';
import { isTombstone } from '@waypurse/domain/records/rows';
import type { FieldValues } from '@waypurse/domain/records/schema';
import { resolveLinks } from '@waypurse/domain/writes/links';

import { ApiError } from '../http/ApiError';
import type { AppParts } from '../parts';
import { RecordWriter } from '../records/RecordWriter';
import { createRequestParser } from '../records/createRequestParser';
import { toWireRow, type WireRow } from '../records/wireRow';
import type { FileStore } from '../store/store';
import { decryptFile, encryptFile } from './fileCipher';

export class FileService {
  constructor(private readonly parts: Pick<AppParts, 'store' | 'fileKey' | 'limits' | 'clock'>) {}

  /** Stores a file and its row together. A repeated upload returns the stored row or tombstone. */
  async uploadFile(
    userId: string,
    table: FileTable,
    values: FieldValues,
    content: Buffer,
  ): Promise<WireRow> {
    const { store, fileKey, clock } = this.parts;
    const storageKey = randomUUID();
    const metadata = { mimeType: await detectMimeType(content), sizeBytes: content.length };
    const ciphertext = encryptFile(fileKey, `${userId}/${storageKey}`, content);

    return store.records.runTransaction(userId, async (transaction) => {
      const now = toInstant(clock.now());
      const parser = createRequestParser(now, transaction.syncState.minorDigits);
      const defaults = { id: randomUUID(), updatedAt: now };
      const row = parser.parseRow(table, { ...defaults, ...values, ...metadata, storageKey });

      const writer = new RecordWriter(transaction, now);
      await writer.preloadRows([{ table, row }]);
      const result = await writer.writeChanges((records) => {
        const stored = records.getRow(table, row.id);
        // Without the client's `updatedAt`, a late retry is indistinguishable from a new upload.
        const isNewer =
          stored && values.updatedAt !== undefined && row.updatedAt > stored.updatedAt;
        if (stored && !(isTombstone(stored) && isNewer)) return stored;
        const resolved = resolveLinks(records, table, row);
        records.putRow(table, resolved);
        return resolved;
      });

      if ('storageKey' in result && result.storageKey === storageKey) {
        await this.assertQuota(transaction.files, content.length);
        await transaction.files.putFile(storageKey, { ...metadata, ciphertext });
      }
      return toWireRow(userId, writer.attachStamp(table, result));
    });
  }

  async downloadFile(
    userId: string,
    storageKey: string,
  ): Promise<{ mimeType: string; content: Buffer }> {
    const { store, fileKey } = this.parts;
    const isWellFormed = field.id.isValidSync(storageKey, { strict: true });
    const file = isWellFormed ? await store.readFile(userId, storageKey) : undefined;
    if (!file) throw new ApiError(404, 'not_found', 'No document has this key');
    const content = decryptFile(fileKey, `${userId}/${storageKey}`, file.ciphertext);
    return { mimeType: file.mimeType, content };
  }

  private async assertQuota(files: FileStore, addedBytes: number): Promise<void> {
    const { fileQuotaBytes } = this.parts.limits;
    if ((await files.getUsedBytes()) + addedBytes <= fileQuotaBytes) return;
    const message = `Your files would take more than ${formatFileSize(fileQuotaBytes)}. Delete some to make room.`;
    throw ApiError.forField(413, 'quota_exceeded', 'file', message);
  }
}
