/** Every file format is first read into a `Table` of text, which one reader then interprets. */

export const COLUMN_ROLES = [
  'date', 'amount', 'debit', 'credit', 'direction', 'fee', 'balance', 'currency', 'status',
  'payee', 'payer', 'description', 'note', 'category', 'type', 'account',
] as const; // prettier-ignore
export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** The index of the column that has each role. */
export type ColumnIndexes = Partial<Record<ColumnRole, number>>;

export interface TableRecord {
  /** Counts from 1. In a CSV file it is the row number that a spreadsheet shows. */
  rowNumber: number;
  cells: readonly string[];
  /** A CSV record's cells before they were cleaned. */
  rawCells?: readonly string[];
}

export interface Table {
  /** `export` is the CSV that Waypurse itself writes. */
  format: 'csv' | 'ofx' | 'qif' | 'export';
  /** Empty if the file has no header. */
  header: readonly string[];
  columnCount: number;
  columns: ColumnIndexes;
  /** The records above the header. */
  titleRecords: readonly TableRecord[];
  records: readonly TableRecord[];
}

export function getCell({ cells }: TableRecord, index: number | undefined): string {
  return index === undefined ? '' : (cells[index] ?? '');
}

export function findRole(columns: ColumnIndexes, index: number): ColumnRole | null {
  return COLUMN_ROLES.find((role) => columns[role] === index) ?? null;
}

/** The table of a format whose fields are fixed. Each record has a cell for each of `roles`. */
export function createFixedTable(
  format: Table['format'],
  roles: readonly ColumnRole[],
  records: readonly TableRecord[],
): Table {
  const columns = Object.fromEntries(roles.map((role, index) => [role, index]));
  return { format, header: [], columnCount: roles.length, columns, titleRecords: [], records };
}

const PREVIEW_RECORD_COUNT = 50;
const PREVIEW_CELL_COUNT = 3;

/** A few distinct values from the top of a column, by which the user can recognise it. */
export function listSampleCells({ records }: Table, index: number): string[] {
  const cells = records.slice(0, PREVIEW_RECORD_COUNT).map((record) => getCell(record, index));
  return [...new Set(cells.filter(Boolean))].slice(0, PREVIEW_CELL_COUNT);
}
