import { addMonths, type Month } from '../calendar/month';
import { addToTotal } from '../collections/maps';
import { getCategoryTotals } from '../expenses/totals';
import { findRows, type Ledger } from '../ledger/ledger';

/**
 * What each of `categoryIds` carries into `month`: its limits less its spending, over the unbroken
 * run of earlier months that have a limit. Negative after an overspend.
 *
 * It reads one total for each month and no expense, so it also works on a partial ledger.
 */
export function getCarriedAmounts(
  ledger: Ledger,
  month: Month,
  categoryIds: readonly string[],
): ReadonlyMap<string, number> {
  const carriedAmounts = new Map<string, number>();
  let unbrokenIds = categoryIds;
  let earlierMonth = month;
  while (unbrokenIds.length > 0) {
    earlierMonth = addMonths(earlierMonth, -1);
    const totals = getCategoryTotals(ledger, earlierMonth);
    const budgets = findRows(ledger, 'budgets', 'month', earlierMonth).filter(({ categoryId }) =>
      unbrokenIds.includes(categoryId),
    );
    for (const { categoryId, limitMinor } of budgets) {
      addToTotal(carriedAmounts, categoryId, limitMinor - (totals.get(categoryId) ?? 0));
    }
    unbrokenIds = budgets.map((budget) => budget.categoryId);
  }
  return carriedAmounts;
}
