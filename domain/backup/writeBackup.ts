import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import type { Instant } from '../calendar/instant';
import { splitIntoChunks } from '../collections/arrays';
import { type FileRecord, isFileTable } from '../files/fileRecord';
import { type Ledger, listRows } from '../ledger/ledger';
import { omitDefaults } from '../records/rows';
import { TABLE_NAMES, type TableName } from '../records/tableNames';
import {
  BACKUP_VERSION,
  getFileEntryName,
  getRecordDirectory,
  type Manifest,
  MANIFEST_ENTRY_NAME,
  type ProgressCallback,
  ROWS_PER_ENTRY,
  sliceContent,
} from './format';

export interface BackupSource {
  ledger: Ledger;
  /** Every file, including those that are not uploaded and so have no row in `ledger`. */
  files: readonly FileRecord[];
  readFile(record: FileRecord): Promise<Uint8Array>;
  createdAt: Instant;
}

interface PlannedEntry {
  name: string;
  isCompressible: boolean;
  readContent(): Uint8Array | Promise<Uint8Array>;
}

function planJsonEntry(name: string, getValue: () => unknown): PlannedEntry {
  return { name, isCompressible: true, readContent: () => strToU8(JSON.stringify(getValue())) };
}

function planRecordEntries({ ledger, files }: BackupSource, table: TableName): PlannedEntry[] {
  const rows: readonly object[] = isFileTable(table)
    ? files.filter((record) => record.table === table).map(({ row }) => row)
    : listRows(ledger, table);
  return splitIntoChunks(rows, ROWS_PER_ENTRY).map((chunk, index) =>
    planJsonEntry(`${getRecordDirectory(table)}${index + 1}.json`, () =>
      chunk.map((row) => omitDefaults(table, row)),
    ),
  );
}

/** Yields the bytes of the zip, holding one entry in memory at a time. */
export async function* writeBackup(
  source: BackupSource,
  onProgress: ProgressCallback,
): AsyncGenerator<Uint8Array> {
  const manifest: Manifest = {
    version: BACKUP_VERSION,
    createdAt: source.createdAt,
    checksums: {},
  };
  const entries: PlannedEntry[] = [
    ...TABLE_NAMES.flatMap((table) => planRecordEntries(source, table)),
    ...source.files.map((record) => ({
      name: getFileEntryName(record),
      isCompressible: false,
      readContent: () => source.readFile(record),
    })),
    planJsonEntry(MANIFEST_ENTRY_NAME, () => manifest),
  ];

  const output: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    if (chunk.length > 0) output.push(chunk);
  });
  for (const [index, { name, isCompressible, readContent }] of entries.entries()) {
    const stream = isCompressible ? new ZipDeflate(name, { level: 1 }) : new ZipPassThrough(name);
    zip.add(stream);
    for (const slice of sliceContent(await readContent())) {
      stream.push(slice);
      yield* output.splice(0);
      await onProgress((index + 1) / entries.length);
    }
    stream.push(new Uint8Array(0), true);
    manifest.checksums[name] = stream.crc;
  }
  zip.end();
  yield* output;
}
