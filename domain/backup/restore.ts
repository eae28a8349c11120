import { isFileTable } from '../files/fileRecord';
import { getUser, type Ledger, listRows } from '../ledger/ledger';
import type { MoneyUnit } from '../money/amount';
import { CURRENCIES, getCurrency } from '../money/currency';
import { OTHER_CATEGORY_ID } from '../records/defaultCategories';
import { scaleMoneyFields } from '../records/rows';
import type { Row } from '../records/schema';
import { TABLE_NAMES, type TableName } from '../records/tableNames';
import { compareStrings } from '../text/text';
import { type Change, deleteRow, updateRow, upsertRow } from '../writes/changes';
import { BackupError } from './BackupError';
import type { Backup, RowsByTable } from './readBackup';

/** Settings and bookkeeping, which a user does not count as records. */
const SUPPORT_TABLES: TableName[] = [
  'users',
  'categories',
  'imports',
  'dismissals',
  'device-tokens',
];
const RECORD_TABLES = TABLE_NAMES.filter(
  (table) => !SUPPORT_TABLES.includes(table) && !isFileTable(table),
);

export function countRecords(getRows: (table: TableName) => readonly Row[]): number {
  return RECORD_TABLES.reduce((count, table) => count + getRows(table).length, 0);
}

export function countLedgerRecords(ledger: Ledger): number {
  return countRecords((table) => listRows(ledger, table));
}

export function assertAccountEmpty(ledger: Ledger): void {
  if (countLedgerRecords(ledger) > 0) throw new BackupError('account_not_empty');
}

/**
 * The currencies to set in turn, so that the account has the backup's currency and at least its
 * `minorDigits`. Only a currency with more decimals raises `minorDigits`, so a yen backup that
 * holds ¥42.50 goes by way of a currency with two.
 */
export function listCurrencyChanges(account: MoneyUnit, backup: MoneyUnit): string[] {
  const reachableDigits = Math.max(account.minorDigits, getCurrency(backup.currency).digits);
  if (reachableDigits >= backup.minorDigits) {
    return account.currency === backup.currency ? [] : [backup.currency];
  }
  const intermediate = CURRENCIES.find(({ digits }) => digits === backup.minorDigits);
  if (!intermediate) throw new BackupError('damaged');
  return [intermediate.code, backup.currency];
}

/** A bulk job is applied in parts, and the write rules must hold after each one. */
function listRowsInWriteOrder(rows: RowsByTable, table: TableName): readonly Row[] {
  if (table === 'mileage-logs') {
    return [...rows[table]].sort(
      (left, right) => compareStrings(left.date, right.date) || left.reading - right.reading,
    );
  }
  if (table === 'contributions') {
    return [...rows[table]].sort((left, right) => right.amountMinor - left.amountMinor);
  }
  return rows[table];
}

function deleteReplacedCategories(ledger: Ledger, { rows }: Backup): Change[] {
  const retainedIds = new Set([OTHER_CATEGORY_ID, ...rows.categories.map(({ id }) => id)]);
  return listRows(ledger, 'categories')
    .filter(({ id }) => !retainedIds.has(id))
    .map(({ id }) => deleteRow('categories', id));
}

/**
 * Every record but the files, parents first and with unchanged ids. The account must already have
 * had its `listCurrencyChanges`.
 */
export function buildRestoreChanges(ledger: Ledger, backup: Backup): Change[] {
  assertAccountEmpty(ledger);
  const { id, minorDigits } = getUser(ledger);
  const backupDigits = backup.user.minorDigits;
  if (minorDigits < backupDigits) {
    throw new RangeError(`minorDigits must be at least ${backupDigits}, got ${minorDigits}`);
  }
  const tables = TABLE_NAMES.filter((table) => table !== 'users' && !isFileTable(table));
  return [
    // The write rules keep the fields that the server sets, such as the email.
    updateRow('users', id, backup.user),
    ...deleteReplacedCategories(ledger, backup),
    ...tables.flatMap((table) =>
      listRowsInWriteOrder(backup.rows, table).map((row) =>
        upsertRow(table, row.id, scaleMoneyFields(table, row, backupDigits, minorDigits)),
      ),
    ),
  ];
}
