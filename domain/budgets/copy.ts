import { addMonths, type Month } from '../calendar/month';
import { findRows, type Ledger } from '../ledger/ledger';
import { deriveBudgetId } from '../records/ids';
import { type Change, createRow } from '../writes/changes';
import { listCategoriesWithoutLimit } from './summary';

/** Creates, in `month`, each limit of `sourceMonth` whose category has none there yet. */
export function buildBudgetCopies(
  ledger: Ledger,
  month: Month,
  sourceMonth: Month = addMonths(month, -1),
): Change[] {
  const unbudgetedIds = new Set(listCategoriesWithoutLimit(ledger, month).map(({ id }) => id));
  return findRows(ledger, 'budgets', 'month', sourceMonth)
    .filter(({ categoryId }) => unbudgetedIds.has(categoryId))
    .map(({ categoryId, limitMinor }) =>
      createRow(
        'budgets',
        deriveBudgetId(month, categoryId),
        { month, categoryId, limitMinor },
        // A limit typed on another phone, and not pulled yet, must beat the copy.
        { isAutomatic: true },
      ),
    );
}
