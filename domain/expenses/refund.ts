import type { Day } from '../calendar/day';
import type { MoneyUnit } from '../money/amount';
import type { Expense } from '../records/schema';
import type { RowValues } from '../writes/changes';
import { getExchangeRate, getForeignAmount } from './foreign';

/** A full refund of `original` on `date`. It lowers each total that `original` raised. */
export function getRefundValues(
  original: Expense,
  date: Day,
  homeUnit: MoneyUnit,
): RowValues<'expenses'> {
  const { amountMinor, categoryId, merchant, eventId, vehicleId, vehicleCostType } = original;
  return {
    kind: 'refund',
    date,
    amountMinor,
    categoryId,
    merchant,
    eventId,
    vehicleId,
    vehicleCostType,
    ...getForeignAmount(original, homeUnit.currency),
    // With a rate, a partial refund converts as the purchase did.
    exchangeRate: getExchangeRate(original, homeUnit),
  };
}
