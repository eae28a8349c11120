import { type DayRange, isInRange } from '../calendar/day';
import { getMonthRange, type Month } from '../calendar/month';
import { sumExpenses } from '../expenses/amounts';
import { countPurchases } from '../expenses/purchases';
import type { Ledger } from '../ledger/ledger';
import { divideAmount } from '../money/amount';
import { compareStrings } from '../text/text';
import { listMerchants, type Merchant } from './merchants';

/** All spending at a merchant, with that of events. */
export interface MerchantSpending extends Merchant {
  /** Less refunds. */
  totalMinor: number;
  /** The parts of a split are one visit, and a refund is none. */
  visitCount: number;
  /** Null without a visit. */
  averageMinor: number | null;
}

export function getMerchantSpending(merchant: Merchant, range: DayRange): MerchantSpending {
  const expenses = merchant.expenses.filter(({ date }) => isInRange(date, range));
  const totalMinor = sumExpenses(expenses);
  const visitCount = countPurchases(expenses.filter(({ kind }) => kind !== 'refund'));
  const averageMinor = visitCount === 0 ? null : divideAmount(totalMinor, visitCount);
  return { ...merchant, expenses, totalMinor, visitCount, averageMinor };
}

export function getMerchantMonthTotal(
  merchant: Merchant,
  month: Month,
  monthStartDay: number,
): number {
  return getMerchantSpending(merchant, getMonthRange(month, monthStartDay)).totalMinor;
}

/** The merchants in `range`, with the largest total first. */
export function rankMerchants(ledger: Ledger, range: DayRange): MerchantSpending[] {
  return listMerchants(ledger, range)
    .map((merchant) => getMerchantSpending(merchant, range))
    .sort(
      (left, right) => right.totalMinor - left.totalMinor || compareStrings(left.key, right.key),
    );
}
