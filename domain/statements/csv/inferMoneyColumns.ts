import { getSignedValue, readAmount } from '../cells/amounts';
import type { ColumnIndexes } from '../table';
import type { ColumnProfile } from './profileColumns';

interface NumberColumn {
  index: number;
  /** An empty cell is 0. */
  values: number[];
}

function toNumberColumn({ index, cells }: ColumnProfile): NumberColumn {
  return { index, values: cells.map(readAmount).map((cell) => (cell ? getSignedValue(cell) : 0)) };
}

function sumMagnitudes({ values }: NumberColumn): number {
  return values.reduce((total, value) => total + Math.abs(value), 0);
}

/** Whether `balance` moves by `amount` between most rows, listed in either date order. */
function isBalanceOf(balance: NumberColumn, amount: NumberColumn): boolean {
  const matches = balance.values.slice(1).filter((value, index) => {
    const change = Math.abs(value - (balance.values[index] ?? 0));
    return amount.values.slice(index, index + 2).some((entry) => Math.abs(entry) === change);
  });
  return matches.length * 2 >= balance.values.length;
}

function isSigned({ values }: NumberColumn): boolean {
  return values.some((value) => value < 0);
}

function hasBothSigns(column: NumberColumn): boolean {
  return isSigned(column) && column.values.some((value) => value > 0);
}

/** An amount is usually the first, the smaller and the only signed column. Two of those suffice. */
function isLikelyAmount(column: NumberColumn, other: NumberColumn): boolean {
  const hints = [
    column.index < other.index,
    sumMagnitudes(column) < sumMagnitudes(other),
    isSigned(column) && !isSigned(other),
  ];
  return hints.filter(Boolean).length >= 2;
}

/** Cheque and account numbers have no sign or decimals. */
function isFormatted({ cells }: ColumnProfile): boolean {
  return cells.some((cell) => /[-.,(]/.test(cell));
}

/** Whether no row has a value in both columns. */
function areExclusive(left: NumberColumn, right: NumberColumn): boolean {
  return left.values.every((value, index) => value === 0 || right.values[index] === 0);
}

/**
 * Pairs a named debit or credit column with one whose name has no fixed side, such as "Payments".
 * Returns no role if that would be a guess.
 */
export function pairSide(side: ColumnProfile, profiles: readonly ColumnProfile[]): ColumnIndexes {
  const candidates = profiles.filter((profile) =>
    areExclusive(toNumberColumn(side), toNumberColumn(profile)),
  );
  const formatted = candidates.filter(isFormatted);
  if (candidates.length > 0 && formatted.length !== 1) return {};
  const otherIndex = formatted[0]?.index;
  return side.namedRole === 'debit'
    ? { debit: side.index, credit: otherIndex }
    : { debit: otherIndex, credit: side.index };
}

/** Finds the money among unnamed number columns. Returns no role if that would be a guess. */
export function inferMoneyColumns(profiles: readonly ColumnProfile[]): ColumnIndexes {
  const formatted = profiles.filter(isFormatted);
  const columns = (formatted.length > 0 ? formatted : profiles).map(toNumberColumn);
  if (columns.length <= 1) return { amount: columns[0]?.index };

  const pairs = columns.flatMap((left) =>
    columns.filter((right) => right !== left).map((right) => [left, right] as const),
  );
  const sides = pairs.find(([left, right]) => areExclusive(left, right));
  if (sides) {
    // Such signs mark two amount columns, such as one for each currency, not a debit and a credit.
    if (sides.some(hasBothSigns) || sides.every(isSigned)) return {};
    const balance = columns.find((column) => !sides.includes(column));
    return { debit: sides[0].index, credit: sides[1].index, balance: balance?.index };
  }
  const pair =
    pairs.find(([amount, balance]) => isBalanceOf(balance, amount)) ??
    pairs.find(([amount, balance]) => columns.length === 2 && isLikelyAmount(amount, balance));
  return { amount: pair?.[0].index, balance: pair?.[1].index };
}
