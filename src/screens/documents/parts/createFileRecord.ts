import { getLocalDay } from '@waypurse/domain/calendar/day';
import { toInstant } from '@waypurse/domain/calendar/instant';
import type { FileRecord, FileTable } from '@waypurse/domain/files/fileRecord';
import { RowParser } from '@waypurse/domain/records/validation';

import type { AcceptedFile } from './useFilePicker';

/** @throws RecordError if `values` and `file` do not make a valid row of `table`. */
export function createFileRecord(table: FileTable, values: object, file: AcceptedFile): FileRecord {
  const updatedAt = toInstant(Date.now());
  // A file's row has no amount, so `minorDigits` is never read.
  const parser = new RowParser({ today: getLocalDay(updatedAt), minorDigits: 0 });
  const metadata = { updatedAt, mimeType: file.mimeType, sizeBytes: file.content.length };
  const row = parser.parseRow(table, { ...values, ...metadata }, ['storageKey']);
  return { table, row } as FileRecord;
}
