/** The format of the exported CSV, shared by its writer and the statement reader. */

export const EXPORT_COLUMNS = [
  'Date',
  'Type',
  'Amount',
  'Currency',
  'Merchant',
  'Category',
  'Note',
  'Event',
  'Vehicle',
  'Vehicle cost',
  'Foreign amount',
  'Foreign currency',
  'Exchange rate',
  'Split',
  'Id',
] as const;
export type ExportColumn = (typeof EXPORT_COLUMNS)[number];

export const EXPORT_TYPES = { expense: 'Expense', refund: 'Refund', income: 'Income' } as const;

// It also matches text that looks escaped already, which makes the escape reversible.
const FORMULA_PATTERN = /^['\s]*[=+\-@＝＋－＠]/;

/** Prefixes an apostrophe to text that a spreadsheet would evaluate as a formula. */
export function escapeCell(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

/** The inverse of `escapeCell`. */
export function unescapeCell(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
