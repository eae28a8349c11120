import type { Month } from '../calendar/month';
import { listCategories } from '../categories/queries';
import { getCategoryTotals } from '../expenses/totals';
import { findRows, type Ledger } from '../ledger/ledger';
import { sumAmounts } from '../money/amount';
import type { Budget, Category } from '../records/schema';
import { getCarriedAmounts } from './rollover';
import { type BudgetProgress, getBudgetProgress } from './state';

/** Its `limitMinor` is what is available: `budget.limitMinor` plus `carriedMinor`. */
export interface BudgetLine extends BudgetProgress {
  budget: Budget;
  category: Category;
  /** What rolled over from earlier months. Negative after an overspend. */
  carriedMinor: number;
}

export interface UnbudgetedLine {
  category: Category;
  spentMinor: number;
}

export interface BudgetSummary {
  /** The categories that have a limit, in category order. */
  lines: BudgetLine[];
  /** The categories that have spending and no limit, largest first. */
  unbudgetedLines: UnbudgetedLine[];
  /** The sum of `lines`. */
  total: BudgetProgress;
  /** The part of `total.limitMinor` that rolled over. */
  carriedMinor: number;
}

/** Everyday spending in the period `month` against that period's limits. */
export function getBudgetSummary(ledger: Ledger, month: Month): BudgetSummary {
  const totals = getCategoryTotals(ledger, month);
  const budgets = findRows(ledger, 'budgets', 'month', month);
  const categories = listCategories(ledger);
  const rolloverIds = categories.filter((category) => category.rollover).map(({ id }) => id);
  const carriedAmounts = getCarriedAmounts(ledger, month, rolloverIds);
  const lines: BudgetLine[] = [];
  const unbudgetedLines: UnbudgetedLine[] = [];

  for (const category of categories) {
    const spentMinor = totals.get(category.id) ?? 0;
    const budget = budgets.find(({ categoryId }) => categoryId === category.id);
    if (budget) {
      const carriedMinor = carriedAmounts.get(category.id) ?? 0;
      const progress = getBudgetProgress(spentMinor, budget.limitMinor + carriedMinor);
      lines.push({ budget, category, carriedMinor, ...progress });
    } else if (spentMinor !== 0) {
      unbudgetedLines.push({ category, spentMinor });
    }
  }
  return {
    lines,
    unbudgetedLines: unbudgetedLines.sort((left, right) => right.spentMinor - left.spentMinor),
    total: getBudgetProgress(
      sumAmounts(lines, (line) => line.spentMinor),
      sumAmounts(lines, (line) => line.limitMinor),
    ),
    carriedMinor: sumAmounts(lines, (line) => line.carriedMinor),
  };
}

/** The limits as the user set them, without what rolled over. */
export function sumLimits(summary: BudgetSummary): number {
  return sumAmounts(summary.lines, (line) => line.budget.limitMinor);
}

/** The lines at or above the warning threshold, with the least remaining first. */
export function listBudgetWarnings(summary: BudgetSummary): BudgetLine[] {
  return summary.lines
    .filter((line) => line.state !== 'ok')
    .sort((left, right) => left.remainingMinor - right.remainingMinor);
}

export function listCategoriesWithoutLimit(ledger: Ledger, month: Month): Category[] {
  const budgets = findRows(ledger, 'budgets', 'month', month);
  const budgetedIds = new Set(budgets.map((budget) => budget.categoryId));
  return listCategories(ledger).filter((category) => !budgetedIds.has(category.id));
}

/** With `summary.total.spentMinor`, it adds up to the month's everyday spending. */
export function getUnbudgetedTotal(summary: BudgetSummary): number {
  return sumAmounts(summary.unbudgetedLines, ({ spentMinor }) => spentMinor);
}
