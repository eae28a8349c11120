import { addMonths, listMonths, type Month } from '../calendar/month';
import { getTotalsByMonth } from '../expenses/totals';
import type { Ledger } from '../ledger/ledger';
import { divideAmount, sumAmounts } from '../money/amount';

const BASELINE_MONTH_COUNT = 3;

export function isBeforeFirstExpense(ledger: Ledger, month: Month): boolean {
  const [firstMonth] = getTotalsByMonth(ledger).keys();
  return firstMonth === undefined || month < firstMonth;
}

/** The three months before `month`, oldest first, with which its spending is compared. */
export function listBaselineMonths(month: Month): Month[] {
  return listMonths(addMonths(month, -BASELINE_MONTH_COUNT), addMonths(month, -1));
}

/** The rounded mean. `amounts` must not be empty. */
export function getAverageAmount(amounts: readonly number[]): number {
  return divideAmount(
    sumAmounts(amounts, (amount) => amount),
    amounts.length,
  );
}
