import { type BudgetProgress, getBudgetProgress } from '../budgets/state';
import { type BudgetLine, getBudgetSummary } from '../budgets/summary';
import { listCategories } from '../categories/queries';
import { groupBy } from '../collections/maps';
import { type Ledger, listRows } from '../ledger/ledger';
import { sumAmounts } from '../money/amount';
import type { Category } from '../records/schema';
import type { MonthSpan } from './period';

export interface BudgetComparison {
  /** The categories that have a limit in any of the months, in category order. */
  lines: (BudgetProgress & { category: Category })[];
  total: BudgetProgress;
}

/** Limits against everyday spending. A category's month counts only if it has a limit. */
export function compareBudgets(ledger: Ledger, { first, last }: MonthSpan): BudgetComparison {
  const monthLines = [...new Set(listRows(ledger, 'budgets').map(({ month }) => month))]
    .filter((month) => month >= first && month <= last)
    .flatMap((month) => getBudgetSummary(ledger, month).lines);

  // What carries into a later month comes from limits that are already in the sum.
  const sumLines = (lines: readonly BudgetLine[]): BudgetProgress =>
    getBudgetProgress(
      sumAmounts(lines, ({ spentMinor }) => spentMinor),
      sumAmounts(
        lines,
        ({ budget, carriedMinor }) =>
          budget.limitMinor + (budget.month === first ? carriedMinor : 0),
      ),
    );

  const linesByCategory = groupBy(monthLines, ({ category }) => category.id);
  return {
    lines: listCategories(ledger).flatMap((category) => {
      const lines = linesByCategory.get(category.id);
      return lines ? { category, ...sumLines(lines) } : [];
    }),
    total: sumLines(monthLines),
  };
}
