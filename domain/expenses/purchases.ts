/**
 * A purchase is one expense, or several that share a `splitId`. Its main part, whose id is the
 * `splitId`, holds the receipts and the vehicle.
 */
import { findRow, findRows, type Ledger } from '../ledger/ledger';
import { deriveId } from '../records/ids';
import type { Expense } from '../records/schema';
import { compareStrings } from '../text/text';

export const MAX_PART_COUNT = 8;

/** Derived, so that two phones that split one purchase write the same rows. */
export function derivePartId(mainId: string, index: number): string {
  return index === 0 ? mainId : deriveId('split-part', mainId, index);
}

/** Every id that a part other than the main one can have. */
export function listSecondaryPartIds(mainId: string): string[] {
  return Array.from({ length: MAX_PART_COUNT - 1 }, (_, index) => derivePartId(mainId, index + 1));
}

/** Every part of the purchase that includes `expenseId`, in entry order. Empty if it is not live. */
export function listPurchaseParts(ledger: Ledger, expenseId: string | undefined): Expense[] {
  const expense = findRow(ledger, 'expenses', expenseId);
  if (!expense) return [];
  const { splitId } = expense;
  if (splitId === null) return [expense];

  const parts = findRows(ledger, 'expenses', 'splitId', splitId);
  const indexesById = new Map(parts.map((_, index) => [derivePartId(splitId, index), index]));
  const getIndex = ({ id }: Expense): number => indexesById.get(id) ?? parts.length;
  return parts.sort(
    (left, right) => getIndex(left) - getIndex(right) || compareStrings(left.id, right.id),
  );
}

/** Counts the parts of a split once. */
export function countPurchases(expenses: readonly Expense[]): number {
  const parts = expenses.filter((expense) => expense.splitId !== null);
  return expenses.length - parts.length + new Set(parts.map((part) => part.splitId)).size;
}
