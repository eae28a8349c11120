import Papa from 'papaparse';

import { type DayRange, isInRange } from '../calendar/day';
import { getCalendarMonth } from '../calendar/month';
import { splitIntoChunks } from '../collections/arrays';
import { groupBy } from '../collections/maps';
import { getSignedAmount } from '../expenses/amounts';
import { compareNewestFirst } from '../expenses/queries';
import { findRow, getUser, type Ledger, listRows } from '../ledger/ledger';
import { getNativeUnit, type MoneyUnit } from '../money/amount';
import { formatPlainAmount } from '../money/format';
import type { Expense, Income } from '../records/schema';
import { compareStrings } from '../text/text';
import { escapeCell, EXPORT_COLUMNS, EXPORT_TYPES, type ExportColumn } from './columns';

// Without it, Excel decodes the file in the system's legacy code page.
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
const MAX_ROWS_PER_CHUNK = 500;
const TEXT_COLUMNS: ExportColumn[] = ['Merchant', 'Category', 'Note', 'Event', 'Vehicle'];
const IS_TEXT_COLUMN = EXPORT_COLUMNS.map((column) => TEXT_COLUMNS.includes(column));

type Cells = Partial<Record<ExportColumn, string | null>>;

function formatForeignCell({ kind, foreignAmountMinor, foreignCurrency }: Expense): string | null {
  if (foreignAmountMinor === null || foreignCurrency === null) return null;
  const signedAmount = getSignedAmount({ kind, amountMinor: foreignAmountMinor });
  return formatPlainAmount(-signedAmount, getNativeUnit(foreignCurrency));
}

function getExpenseCells(ledger: Ledger, unit: MoneyUnit, expense: Expense): Cells {
  return {
    Type: EXPORT_TYPES[expense.kind],
    Amount: formatPlainAmount(-getSignedAmount(expense), unit),
    Merchant: expense.merchant,
    Category: findRow(ledger, 'categories', expense.categoryId)?.name,
    Event: findRow(ledger, 'events', expense.eventId)?.name,
    Vehicle: findRow(ledger, 'vehicles', expense.vehicleId)?.name,
    'Vehicle cost': expense.vehicleCostType,
    'Foreign amount': formatForeignCell(expense),
    'Foreign currency': expense.foreignCurrency,
    'Exchange rate': expense.exchangeRate,
    Split: expense.splitId,
  };
}

function getIncomeCells(unit: MoneyUnit, income: Income): Cells {
  return {
    Type: EXPORT_TYPES.income,
    Amount: formatPlainAmount(income.amountMinor, unit),
    Merchant: income.source,
  };
}

function listCells(ledger: Ledger, row: Expense | Income): (string | null)[] {
  const unit = getUser(ledger);
  const cells: Cells = {
    Date: row.date,
    Currency: unit.currency,
    Note: row.note,
    Id: row.id,
    ...('kind' in row ? getExpenseCells(ledger, unit, row) : getIncomeCells(unit, row)),
  };
  return EXPORT_COLUMNS.map((column, index) => {
    const cell = cells[column] ?? null;
    return cell !== null && IS_TEXT_COLUMN[index] ? escapeCell(cell) : cell;
  });
}

/** The expenses, refunds and incomes in `range`, in no particular order. */
export function listExportedRows(ledger: Ledger, range: DayRange): (Expense | Income)[] {
  return [...listRows(ledger, 'expenses'), ...listRows(ledger, 'incomes')].filter((row) =>
    isInRange(row.date, range),
  );
}

/** Yields the CSV in short chunks, oldest row first. Money that went out is negative. */
export function* generateCsv(ledger: Ledger, range: DayRange): Generator<string> {
  yield BYTE_ORDER_MARK + Papa.unparse([EXPORT_COLUMNS]) + LINE_END;
  // Sorting each month as it is reached keeps every step short.
  const months = [...groupBy(listExportedRows(ledger, range), (row) => getCalendarMonth(row.date))];
  for (const [, rows] of months.sort(([left], [right]) => compareStrings(left, right))) {
    rows.sort(compareNewestFirst).reverse();
    for (const chunk of splitIntoChunks(rows, MAX_ROWS_PER_CHUNK)) {
      const lines = chunk.map((row) => listCells(ledger, row));
      yield Papa.unparse(lines, { quotes: IS_TEXT_COLUMN, newline: LINE_END }) + LINE_END;
    }
  }
}
