import { addToTotal } from '../collections/maps';
import { getSignedAmount } from '../expenses/amounts';
import { type Ledger, listRows } from '../ledger/ledger';
import { sumAmounts } from '../money/amount';
import type { Category, Expense } from '../records/schema';

export interface CategoryBreakdown {
  totalMinor: number;
  /** Largest first. Refunds can make an amount zero or negative. */
  lines: { category: Category; amountMinor: number }[];
}

/** Spending by category id, event spending included. */
export function sumByCategory(expenses: Iterable<Expense>): Map<string, number> {
  const totals = new Map<string, number>();
  for (const expense of expenses) addToTotal(totals, expense.categoryId, getSignedAmount(expense));
  return totals;
}

export function buildCategoryBreakdown(
  ledger: Ledger,
  totals: ReadonlyMap<string, number>,
): CategoryBreakdown {
  return {
    totalMinor: sumAmounts(totals.values(), (amountMinor) => amountMinor),
    lines: listRows(ledger, 'categories')
      .filter(({ id }) => totals.has(id))
      .map((category) => ({ category, amountMinor: totals.get(category.id) ?? 0 }))
      .sort((left, right) => right.amountMinor - left.amountMinor),
  };
}
