import { findRow, findRows, type Ledger, listRows } from '../ledger/ledger';
import { getFieldValue } from '../records/rows';
import type { Row } from '../records/schema';
import { compareNames, compareStrings } from '../text/text';
import { FILE_TABLES, type FileRecord, type FileTable, getParentLink } from './fileRecord';

export function toFileRecords(table: FileTable, rows: readonly Row<FileTable>[]): FileRecord[] {
  return rows.map((row) => ({ table, row }) as FileRecord);
}

/** A pull delivers an upload's row just before the upload leaves its queue. */
function omitDelivered(ledger: Ledger, uploads: readonly FileRecord[]): FileRecord[] {
  return uploads.filter(({ table, row }) => !findRow(ledger, table, row.id));
}

export function hasParent(ledger: Ledger, { table, row }: FileRecord): boolean {
  const parent = getParentLink(table, row);
  return findRow(ledger, parent.table, parent.id) !== undefined;
}

/** The uploaded and queued files of the record that `parent` links to, ordered by title. */
export function listParentFiles(
  ledger: Ledger,
  uploads: readonly FileRecord[],
  table: FileTable,
  parent: object,
): FileRecord[] {
  const { field, id } = getParentLink(table, parent);
  const rows = findRows(ledger, table, field as keyof Row<FileTable>, id);
  const queued = uploads.filter(({ row }) => getFieldValue(row, field) === id);
  return [...toFileRecords(table, rows), ...omitDelivered(ledger, queued)].sort(
    ({ row: left }, { row: right }) =>
      compareNames(left.title, right.title) || compareStrings(left.updatedAt, right.updatedAt),
  );
}

/** The uploaded and queued files of every live record. */
export function listAllFiles(ledger: Ledger, uploads: readonly FileRecord[]): FileRecord[] {
  return [
    ...FILE_TABLES.flatMap((table) => toFileRecords(table, listRows(ledger, table))),
    ...omitDelivered(ledger, uploads).filter((upload) => hasParent(ledger, upload)),
  ];
}

export function sumFileSizes(records: readonly FileRecord[]): number {
  return records.reduce((sizeBytes, { row }) => sizeBytes + row.sizeBytes, 0);
}
