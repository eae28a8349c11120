import type { DayRange } from '../calendar/day';
import { sumByCategory } from '../categories/breakdown';
import { listCategories } from '../categories/queries';
import { memoizeByIdentity } from '../collections/maps';
import { isEverydayExpense } from '../expenses/amounts';
import { listExpensesByMonth } from '../expenses/queries';
import type { CategoryTotals, Ledger } from '../ledger/ledger';
import { sumAmounts } from '../money/amount';
import type { Category, Expense } from '../records/schema';

export interface CategoryShare {
  category: Category;
  /** Negative when refunds exceed purchases. */
  spentMinor: number;
  /** Its rounded share of the categories above zero. Null for a category below zero. */
  percent: number | null;
}

const sumEverydayByCategory = memoizeByIdentity((expenses: readonly Expense[]): CategoryTotals =>
  sumByCategory(expenses.filter(isEverydayExpense)),
);

/** Everyday spending in `range` by category, largest first. A category at zero is left out. */
export function listCategoryShares(ledger: Ledger, range: DayRange): CategoryShare[] {
  const monthTotals = listExpensesByMonth(ledger, range).map(sumEverydayByCategory);
  const lines = listCategories(ledger).map((category) => ({
    category,
    spentMinor: sumAmounts(monthTotals, (totals) => totals.get(category.id) ?? 0),
  }));
  const positiveMinor = sumAmounts(lines, ({ spentMinor }) => Math.max(spentMinor, 0));
  return lines
    .filter(({ spentMinor }) => spentMinor !== 0)
    .sort((left, right) => right.spentMinor - left.spentMinor)
    .map((line) => ({
      ...line,
      percent: line.spentMinor < 0 ? null : Math.round((line.spentMinor * 100) / positiveMinor),
    }));
}
