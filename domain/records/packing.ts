import { getFieldValue } from './rows';
import { type Row, TABLE_METADATA } from './schema';
import type { TableName } from './tableNames';

/**
 * One field of every row. Row `n` holds `values[indexes[n]]`. Without `indexes`, every value is
 * distinct and row `n` holds `values[n]`.
 */
interface PackedColumn {
  values: unknown[];
  indexes?: number[];
}

/**
 * Live rows in columnar form, for the phone's cache and for pulls. A field that has its default
 * in every row has no column, so data that was packed before a field existed still unpacks.
 */
export interface PackedRows {
  count: number;
  columns: Record<string, PackedColumn>;
}

function packColumn(rows: readonly Row[], field: string): PackedColumn {
  if (field === 'id') return { values: rows.map(({ id }) => id) };
  const indexByValue = new Map<unknown, number>();
  const indexes = rows.map((row) => {
    const value = getFieldValue(row, field);
    const index = indexByValue.get(value) ?? indexByValue.size;
    if (index === indexByValue.size) indexByValue.set(value, index);
    return index;
  });
  const values = [...indexByValue.keys()];
  return values.length === rows.length ? { values } : { values, indexes };
}

export function packRows(table: TableName, rows: readonly Row[]): PackedRows {
  const columns: PackedRows['columns'] = {};
  for (const [field, defaultValue] of Object.entries(TABLE_METADATA[table].defaults)) {
    if (rows.some((row) => getFieldValue(row, field) !== defaultValue)) {
      columns[field] = packColumn(rows, field);
    }
  }
  return { count: rows.length, columns };
}

export function unpackRows<Table extends TableName>(
  table: Table,
  { count, columns }: PackedRows,
): Row<Table>[] {
  const { defaults } = TABLE_METADATA[table];
  const rows = Array.from({ length: count }, (): Record<string, unknown> => ({ ...defaults }));
  for (const [field, { values, indexes }] of Object.entries(columns)) {
    rows.forEach((row, rowIndex) => {
      row[field] = values[indexes?.[rowIndex] ?? rowIndex];
    });
  }
  return rows as Row<Table>[];
}
