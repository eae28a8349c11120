import { EXPORT_COLUMNS, type ExportColumn } from '../../export/columns';
import { toWords } from '../cells/words';
import type { ColumnIndexes } from '../table';

/** The index of each column of Waypurse's own export that `header` has. */
export function indexExportColumns(header: readonly string[]): ReadonlyMap<ExportColumn, number> {
  const names = header.map(toWords);
  const entries = EXPORT_COLUMNS.map((column) => [column, names.indexOf(toWords(column))] as const);
  return new Map(entries.filter(([, index]) => index >= 0));
}

/** The roles of the columns, if `header` is that of Waypurse's own export. */
export function findExportRoles(header: readonly string[]): ColumnIndexes | null {
  const indexes = indexExportColumns(header);
  if (indexes.size < EXPORT_COLUMNS.length) return null;
  return {
    date: indexes.get('Date'),
    amount: indexes.get('Amount'),
    currency: indexes.get('Currency'),
    payee: indexes.get('Merchant'),
    category: indexes.get('Category'),
    note: indexes.get('Note'),
  };
}
