import type { FileRecord } from '@waypurse/domain/files/fileRecord';
import { type StoredRow, TABLE_METADATA } from '@waypurse/domain/records/schema';

import { NetworkError } from '@/api/errors';
import { requestJson, type Transport } from '@/api/transport';
import type { FormDataFile } from '@/device/files';

// Android applies the timeout to the whole call. This carries the largest file at 300 kbit/s.
const TRANSFER_TIMEOUT_MS = 300_000;

interface UploadOptions {
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

/** Idempotent by the row's id. Resolves with a tombstone if the row or its parent was deleted. */
export function uploadFile(
  send: Transport,
  { table, row }: FileRecord,
  file: FormDataFile,
  { signal, onProgress }: UploadOptions = {},
): Promise<StoredRow> {
  const data = new FormData();
  for (const [field, value] of Object.entries(row)) {
    const isServerField = TABLE_METADATA[table].serverFields.includes(field);
    if (value !== null && !isServerField) data.append(field, String(value));
  }
  // The DOM's typings do not declare React Native's form of a file.
  data.append('file', file as Blob);
  return requestJson<StoredRow>(send, 'id', {
    method: 'POST',
    url: table === 'attachments' ? '/attachments' : `/vehicles/${row.vehicleId}/documents`,
    data,
    signal,
    timeout: TRANSFER_TIMEOUT_MS,
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  });
}

export async function downloadFile(
  send: Transport,
  { row }: FileRecord,
  signal?: AbortSignal,
): Promise<Uint8Array> {
  if (!row.storageKey) throw new Error(`File ${row.id} has no storageKey`);
  const url = `/documents/${row.storageKey}`;
  const { data } = await send({
    url,
    signal,
    responseType: 'arraybuffer',
    timeout: TRANSFER_TIMEOUT_MS,
  });
  const content = new Uint8Array(data as ArrayBuffer);
  // A captive portal answers 200 with its own page.
  if (content.length !== row.sizeBytes) {
    throw new NetworkError(
      `The reply from ${url} has ${content.length} bytes, not ${row.sizeBytes}`,
    );
  }
  return content;
}
