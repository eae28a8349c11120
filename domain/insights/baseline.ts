import { addMonths, listMonthsEndingWith, type Month } from '../calendar/month';
import { getTotalsByMonth } from '../expenses/totals';
import type { Ledger } from '../ledger/ledger';

const BASELINE_MONTH_COUNT = 3;

export function isBeforeFirstExpense(ledger: Ledger, month: Month): boolean {
  const [firstMonth] = getTotalsByMonth(ledger).keys();
  return firstMonth === undefined || month < firstMonth;
}

/** The three months before `month`, oldest first, with which its spending is compared. */
export function listBaselineMonths(month: Month): Month[] {
  return listMonthsEndingWith(addMonths(month, -1), BASELINE_MONTH_COUNT);
}
