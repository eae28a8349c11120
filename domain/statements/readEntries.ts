import { getOrInsert } from '../collections/maps';
import { forEachInSteps, type Steps } from '../collections/steps';
import { type AmountCell, getSignedValue, readAmount } from './cells/amounts';
import { type DateReadings, hasReading, readDate } from './cells/dates';
import { BALANCE_LINE, readStatus, TOTAL_LINE } from './cells/keywords';
import { toWords } from './cells/words';
import { scoreHeader } from './csv/headerNames';
import type { SkipReason } from './reasons';
import type { SkippedRecord } from './statement';
import { StatementError } from './StatementError';
import {
  type ColumnIndexes,
  type ColumnRole,
  getCell,
  type Table,
  type TableRecord,
} from './table';

export const MONEY_ROLES = ['amount', 'debit', 'credit', 'fee', 'balance'] as const;
type MoneyCells = Record<(typeof MONEY_ROLES)[number], AmountCell | null>;

/** A transaction whose cells are parsed, before the file's conventions are applied to them. */
export interface Entry {
  record: TableRecord;
  dates: DateReadings;
  money: MoneyCells;
  /** The text of the undated rows that continue it. */
  continuation: string;
}

const BLANK_AMOUNT = /^[-–—£$€\s]*$/;
const BALANCE_HINT = /balance|forward|saldo|solde|kontostand/i;

/** Returns null if a cell that affects the row's amount is neither blank nor a number. */
function readMoney(record: TableRecord, columns: ColumnIndexes): MoneyCells | null {
  const money: MoneyCells = { amount: null, debit: null, credit: null, fee: null, balance: null };
  for (const role of MONEY_ROLES) {
    const cell = getCell(record, columns[role]);
    if (cell === '') continue;
    money[role] = readAmount(cell);
    if (!money[role] && role !== 'balance' && !BLANK_AMOUNT.test(cell)) return null;
  }
  return money;
}

/** An unquoted separator inside a cell moves the cells after it into the wrong columns. */
function hasExtraCells({ cells }: TableRecord, { header, columnCount }: Table): boolean {
  if (cells.length > columnCount) return true;
  return header.length > 0 && /^\d/.test(cells[header.length] ?? '');
}

function isBalanceLine({ cells }: TableRecord): boolean {
  return cells.some((cell) => BALANCE_HINT.test(cell) && BALANCE_LINE.test(toWords(cell)));
}

function findStatusReason(cell: string): SkipReason | null {
  const status = cell === '' ? null : readStatus(cell);
  return status === 'settled' ? null : status;
}

function classifyUndated(record: TableRecord, columns: ColumnIndexes): SkipReason {
  const hasAmount = MONEY_ROLES.some((role) => readAmount(getCell(record, columns[role])));
  // A row that uses another separator arrives as one cell.
  const isUnsplitRow = /^\d+[-/.]\d+[-/.]\d+[,;| ].*\d/.test(getCell(record, 0));
  if (!hasAmount && !isUnsplitRow) return 'heading';
  const dateCell = getCell(record, columns.date);
  const isTotal = !/^\d/.test(dateCell) && TOTAL_LINE.test(toWords(record.cells.join(' ')));
  return findStatusReason(dateCell) ?? (isTotal ? 'balance' : 'badDate');
}

function readDated(
  record: TableRecord,
  table: Table,
  columns: ColumnIndexes,
): MoneyCells | SkipReason {
  if (table.format === 'csv' && isBalanceLine(record)) return 'balance';
  if (hasExtraCells(record, table)) return 'extraCells';
  if (/^neutral$/i.test(getCell(record, columns.direction))) return 'conversion';
  const money = readMoney(record, columns);
  if (!money || !(money.amount ?? money.debit ?? money.credit)) return 'badAmount';
  const cells = [money.amount, money.debit, money.credit, money.fee];
  return cells.some((cell) => cell && getSignedValue(cell) !== 0) ? money : 'zero';
}

/** The text of a record that has no date and no amount. Empty for any other record. */
function readContinuation(record: TableRecord, columns: ColumnIndexes): string {
  const joinCells = (roles: readonly ColumnRole[]): string =>
    roles
      .map((role) => getCell(record, columns[role]))
      .join(' ')
      .trim();
  return joinCells(['date', ...MONEY_ROLES]) === ''
    ? joinCells(['payee', 'description', 'note'])
    : '';
}

function isOtherHeader({ cells }: TableRecord, { header }: Table): boolean {
  return scoreHeader(cells) > 0 && toWords(cells.join(' ')) !== toWords(header.join(' '));
}

/** "Total" is also a merchant, so a dated row is a total only if it equals the sum of the others. */
function endsWithTotal(entries: readonly Entry[]): boolean {
  const last = entries.at(-1);
  if (entries.length < 3 || !last?.record.cells.some((cell) => TOTAL_LINE.test(toWords(cell))))
    return false;
  return (['amount', 'debit', 'credit'] as const).every((role) => {
    const readValue = ({ money }: Entry): number => (money[role] ? getSignedValue(money[role]) : 0);
    return (
      entries.slice(0, -1).reduce((sum, entry) => sum + readValue(entry), 0) === readValue(last)
    );
  });
}

/** Separates a table's transactions from its other records. */
export function* readEntries(
  table: Table,
  columns: ColumnIndexes,
): Steps<{ entries: Entry[]; skipped: SkippedRecord[] }> {
  const entries: Entry[] = [];
  const skipped = table.titleRecords.map((record): SkippedRecord => ({
    record,
    reason: 'heading',
  }));
  const datesByCell = new Map<string, DateReadings>();
  let previousEntry: Entry | null = null;
  let otherHeader: TableRecord | null = null;

  function skipRecord(record: TableRecord, reason: SkipReason): void {
    skipped.push({ record, reason });
    previousEntry = null;
    if (reason === 'heading' && isOtherHeader(record, table)) otherHeader = record;
  }

  yield* forEachInSteps(table.records, (record) => {
    if (otherHeader && record.cells.some(readAmount)) {
      throw new StatementError(
        `A second table with other columns starts at row ${otherHeader.rowNumber}. Save each table as its own file.`,
      );
    }
    const statusReason = findStatusReason(getCell(record, columns.status));
    if (statusReason) return skipRecord(record, statusReason);

    const dateCell = getCell(record, columns.date);
    const dates = getOrInsert(datesByCell, dateCell, () => readDate(dateCell));
    if (hasReading(dates)) {
      const money = readDated(record, table, columns);
      if (typeof money === 'string') return skipRecord(record, money);
      previousEntry = { record, dates, money, continuation: '' };
      entries.push(previousEntry);
    } else if (previousEntry && readContinuation(record, columns)) {
      previousEntry.continuation += `\n${readContinuation(record, columns)}`;
    } else {
      skipRecord(record, classifyUndated(record, columns));
    }
  });
  const total = table.format === 'csv' && endsWithTotal(entries) && entries.pop();
  if (total) skipRecord(total.record, 'balance');
  return { entries, skipped };
}
