import type { Day } from '../calendar/day';
import type { Instant } from '../calendar/instant';
import { FILE_TABLES, type FileRecord } from '../files/fileRecord';
import { ACCEPTED_MIME_TYPES } from '../files/fileTypes';
import { toFileRecords } from '../files/queries';
import { detectMimeType } from '../files/validation';
import { getFieldValue } from '../records/rows';
import { type Row, TABLE_METADATA, type User } from '../records/schema';
import { TABLE_NAMES, type TableName } from '../records/tableNames';
import { RecordError, RowParser } from '../records/validation';
import { BackupArchive, parseJsonEntry } from './BackupArchive';
import { BackupError } from './BackupError';
import {
  computeChecksum,
  getFileEntryName,
  getRecordDirectory,
  MAX_RECORD_BYTES,
  type ProgressCallback,
} from './format';

const FILE_BATCH_BYTES = 16 * 1024 * 1024;

export type RowsByTable = { [Table in TableName]: readonly Row<Table>[] };

/** A backup whose every row and file has been validated. */
export interface Backup {
  createdAt: Instant;
  user: User;
  rows: RowsByTable;
  files: FileRecord[];
  readFileBatches(): Iterable<[record: FileRecord, content: Uint8Array][]>;
}

function assertParentsExist(rows: RowsByTable): void {
  for (const table of TABLE_NAMES) {
    for (const { field, parent, onDelete } of TABLE_METADATA[table].links) {
      if (onDelete !== 'cascade' || rows[table].length === 0) continue;
      const validIds = new Set<unknown>([null, ...rows[parent].map(({ id }) => id)]);
      if (rows[table].some((row) => !validIds.has(getFieldValue(row, field)))) {
        throw new BackupError('damaged');
      }
    }
  }
}

function parseRows(parser: RowParser, table: TableName, content: Uint8Array): Row[] {
  const inputs = parseJsonEntry(content);
  if (!Array.isArray(inputs)) throw new BackupError('damaged');
  try {
    // A file that was waiting for upload has no `storageKey`, and a restored one gets a new key.
    return inputs.map((input) => parser.parseRow(table, input, ['storageKey']));
  } catch (error) {
    throw error instanceof RecordError ? new BackupError('damaged') : error;
  }
}

class BackupReader {
  private readonly entryCount: number;
  private verifiedCount = 0;

  constructor(
    private readonly archive: BackupArchive,
    private readonly onProgress: ProgressCallback,
  ) {
    this.entryCount = archive.listNames('').length;
  }

  async readTable(table: TableName, parser: RowParser): Promise<Row[]> {
    const chunks: Row[][] = [];
    const names = this.archive.listNames(getRecordDirectory(table));
    for (const batch of this.archive.readBatches(names, (name) => name)) {
      for (const [name, content] of batch) {
        await this.verifyChecksum(name, content);
        chunks.push(parseRows(parser, table, content));
      }
    }
    return chunks.flat();
  }

  async verifyFile(record: FileRecord, content: Uint8Array): Promise<void> {
    await this.verifyChecksum(getFileEntryName(record), content);
    const mimeType = await detectMimeType(content).catch(() => null);
    if (mimeType !== record.row.mimeType || content.length !== record.row.sizeBytes) {
      throw new BackupError('damaged');
    }
  }

  private async verifyChecksum(name: string, content: Uint8Array): Promise<void> {
    this.verifiedCount += 1;
    const fraction = this.verifiedCount / this.entryCount;
    const checksum = await computeChecksum(content, () => this.onProgress(fraction));
    if (checksum !== this.archive.manifest.checksums[name]) throw new BackupError('damaged');
  }
}

/** @throws BackupError unless `zip` is an intact backup that this version can restore. */
export async function readBackup(
  zip: Uint8Array,
  today: Day,
  onProgress: ProgressCallback,
): Promise<Backup> {
  const archive = new BackupArchive(zip);
  const recordNames = TABLE_NAMES.flatMap((table) => archive.listNames(getRecordDirectory(table)));
  if (archive.sumSizes(recordNames) > MAX_RECORD_BYTES) throw new BackupError('too_large');
  const reader = new BackupReader(archive, onProgress);

  // The user's row has no amount, and states the digits of every other row's.
  const [user] = (await reader.readTable(
    'users',
    new RowParser({ today, minorDigits: 0 }),
  )) as User[];
  if (!user) throw new BackupError('damaged');
  const parser = new RowParser({ today, minorDigits: user.minorDigits });
  const tables: [TableName, Row[]][] = [];
  for (const table of TABLE_NAMES) {
    tables.push([table, table === 'users' ? [user] : await reader.readTable(table, parser)]);
  }
  const rows = Object.fromEntries(tables) as unknown as RowsByTable;
  assertParentsExist(rows);

  const files = FILE_TABLES.flatMap((table) => toFileRecords(table, rows[table]));
  if (files.some(({ row }) => !ACCEPTED_MIME_TYPES.includes(row.mimeType))) {
    throw new BackupError('damaged');
  }
  const readFileBatches: Backup['readFileBatches'] = () =>
    archive.readBatches(files, getFileEntryName, FILE_BATCH_BYTES);
  for (const batch of readFileBatches()) {
    for (const [record, content] of batch) await reader.verifyFile(record, content);
  }
  return { createdAt: archive.manifest.createdAt, user, rows, files, readFileBatches };
}
