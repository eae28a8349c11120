import type { Month } from '../calendar/month';
import { listCategories } from '../categories/queries';
import { getCategoryTotals } from '../expenses/totals';
import { findRows, type Ledger } from '../ledger/ledger';
import { sumAmounts } from '../money/amount';
import type { Budget, Category } from '../records/schema';
import { type BudgetProgress, getBudgetProgress } from './state';

export interface BudgetLine extends BudgetProgress {
  budget: Budget;
  category: Category;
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
}

/** Everyday spending in the period `month` against that period's limits. */
export function getBudgetSummary(ledger: Ledger, month: Month): BudgetSummary {
  const totals = getCategoryTotals(ledger, month);
  const budgets = findRows(ledger, 'budgets', 'month', month);
  const lines: BudgetLine[] = [];
  const unbudgetedLines: UnbudgetedLine[] = [];

  for (const category of listCategories(ledger)) {
    const spentMinor = totals.get(category.id) ?? 0;
    const budget = budgets.find(({ categoryId }) => categoryId === category.id);
    if (budget) {
      lines.push({ budget, category, ...getBudgetProgress(spentMinor, budget.limitMinor) });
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
  };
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
