/** The layout of a backup's zip, shared by its writer and its reader. */
import { buf as updateCrc32 } from 'crc-32';

import type { Instant } from '../calendar/instant';
import type { FileRecord } from '../files/fileRecord';
import { getFileExtension } from '../files/fileTypes';
import { BYTES_PER_MEGABYTE } from '../files/format';
import type { TableName } from '../records/tableNames';

export const BACKUP_VERSION = 1;
export const MANIFEST_ENTRY_NAME = 'waypurse-backup.json';
export const ROWS_PER_ENTRY = 500;

/** All record entries together, uncompressed. */
export const MAX_RECORD_BYTES = 176 * BYTES_PER_MEGABYTE;
/** The records and a full file quota. It bounds the zip both compressed and uncompressed. */
export const MAX_BACKUP_BYTES = 1200 * BYTES_PER_MEGABYTE;

const SLICE_BYTES = 256 * 1024;

export interface Manifest {
  version: number;
  createdAt: Instant;
  /** The CRC-32 of every other entry, by name. fflate does not verify the zip's own. */
  checksums: Record<string, number>;
}

/** Awaited after each short step of a long job, with the fraction that is complete. */
export type ProgressCallback = (fraction: number) => Promise<void>;

export function getRecordDirectory(table: TableName): string {
  return `records/${table}/`;
}

export function getFileEntryName({ row }: FileRecord): string {
  return `files/${row.id}.${getFileExtension(row.mimeType)}`;
}

/** Views of `content` that are short enough to process between two frames. */
export function* sliceContent(content: Uint8Array): Generator<Uint8Array> {
  for (let offset = 0; offset < content.length; offset += SLICE_BYTES) {
    yield content.subarray(offset, offset + SLICE_BYTES);
  }
}

export async function computeChecksum(
  content: Uint8Array,
  afterSlice: () => Promise<void>,
): Promise<number> {
  let checksum = 0;
  for (const slice of sliceContent(content)) {
    checksum = updateCrc32(slice, checksum);
    await afterSlice();
  }
  return checksum;
}
