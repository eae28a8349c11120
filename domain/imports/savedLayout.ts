import * as yup from 'yup';

import { type Ledger, listRows } from '../ledger/ledger';
import { CURRENCIES } from '../money/currency';
import { MAX_NOTE_LENGTH } from '../records/fields';
import { deriveId } from '../records/ids';
import type { StatementImport } from '../records/schema';
import { isPlainObject } from '../records/validation';
import { DATE_ORDERS } from '../statements/cells/dates';
import { type Layout, SPENDING_SIGNS } from '../statements/statement';
import { COLUMN_ROLES, getCell, type Table } from '../statements/table';
import { compareStrings, normalizeText } from '../text/text';

const ACCOUNT_SUFFIX_LENGTH = 4;
const roleSchema = yup.string().oneOf(COLUMN_ROLES).nullable();

const savedLayoutSchema = yup.object({
  dateOrder: yup.string().oneOf(DATE_ORDERS),
  decimalMark: yup.string().oneOf(['.', ','] as const),
  signConvention: yup.string().oneOf(SPENDING_SIGNS),
  roles: yup.mixed(
    (roles): roles is NonNullable<Layout['roles']> =>
      isPlainObject(roles) && Object.values(roles).every((role) => roleSchema.isValidSync(role)),
  ),
  currency: yup.string().oneOf(CURRENCIES.map(({ code }) => code)),
  accountSuffix: yup.string(),
});

/** The JSON in an import's `layout`. */
export type SavedLayout = yup.InferType<typeof savedLayoutSchema>;

/** Equal for files that have the same header or, without one, the same kinds of column. */
export function getLayoutKey({ format, header, columnCount, columns }: Table): string {
  const names = header.map(normalizeText).join('|').replace(/\|+$/, '');
  return deriveId('layout', format, names || `${columnCount} ${columns.date} ${columns.amount}`);
}

/** The last digits of the account number, if the file states one. They tell two cards apart. */
export function findAccountSuffix({ records, columns }: Table): string | undefined {
  const cell = records[0] ? getCell(records[0], columns.account) : '';
  const digits = cell.replace(/\D/g, '');
  return digits.length >= ACCOUNT_SUFFIX_LENGTH ? digits.slice(-ACCOUNT_SUFFIX_LENGTH) : undefined;
}

export function serializeLayout(layout: SavedLayout): string | null {
  const json = JSON.stringify(layout);
  return json.length <= MAX_NOTE_LENGTH ? json : null;
}

/** Any client of the API can write the field, so invalid content counts as no layout. */
function parseLayout({ layout }: StatementImport): SavedLayout {
  try {
    return savedLayoutSchema.validateSync(JSON.parse(layout ?? '{}'), { stripUnknown: true });
  } catch {
    return {};
  }
}

/** Newest first. */
export function listImports(ledger: Ledger): StatementImport[] {
  return [...listRows(ledger, 'imports')].sort((left, right) =>
    compareStrings(right.createdAt, left.createdAt),
  );
}

function listImportsOfShape(ledger: Ledger, table: Table): StatementImport[] {
  const layoutKey = getLayoutKey(table);
  return listImports(ledger).filter((other) => other.layoutKey === layoutKey);
}

/** Two banks can share a header and differ in their signs, so a layout belongs to one account. */
export function findSavedLayout(ledger: Ledger, table: Table, accountName: string): SavedLayout {
  const previous = listImportsOfShape(ledger, table).find(
    (other) => normalizeText(other.accountName) === normalizeText(accountName),
  );
  return previous ? parseLayout(previous) : {};
}

/** The account that a file like this one last came from, or else a name from its number. */
export function suggestAccountName(ledger: Ledger, table: Table): string | null {
  const suffix = findAccountSuffix(table);
  const previous = listImportsOfShape(ledger, table).find(
    (other) => parseLayout(other).accountSuffix === suffix,
  );
  return previous?.accountName ?? (suffix ? `Account ending ${suffix}` : null);
}
