import type { DayRange } from '../calendar/day';
import { getSpendingTotals } from '../expenses/totals';
import type { Ledger } from '../ledger/ledger';
import { getIncomeTotal } from './incomes';

export interface CashFlow {
  incomeMinor: number;
  /** All spending, events included, less refunds. */
  spentMinor: number;
  /** Negative when more went out than came in. */
  netMinor: number;
}

export function getCashFlow(ledger: Ledger, range: DayRange): CashFlow {
  const incomeMinor = getIncomeTotal(ledger, range);
  const spentMinor = getSpendingTotals(ledger, range).allMinor;
  return { incomeMinor, spentMinor, netMinor: incomeMinor - spentMinor };
}
