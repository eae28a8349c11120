import { getMaxAmount, type MoneyUnit } from '../money/amount';
import { getCurrency } from '../money/currency';
import { convertAtRate } from '../money/exchange';
import { MAX_FOREIGN_MINOR } from '../records/tables/expenses';
import { AMOUNT_DIGITS } from '../statements/cells/amounts';
import type { OmissionReason, PlannedRow } from './plan';

/** Restates a statement's `amount` of `currency` in `homeUnit`, or returns why it cannot be. */
export function convertAmount(
  amount: number,
  currency: string,
  rate: string | undefined,
  homeUnit: MoneyUnit,
): Pick<PlannedRow, 'amountMinor' | 'extras'> | OmissionReason {
  const isForeign = currency !== homeUnit.currency;
  const digits = isForeign ? getCurrency(currency).digits : homeUnit.minorDigits;
  const minor = Math.abs(amount) / 10 ** (AMOUNT_DIGITS - digits);
  if (!Number.isInteger(minor)) return 'tooPrecise';
  if (!isForeign) {
    return minor > getMaxAmount(digits) ? 'outOfRange' : { amountMinor: minor, extras: {} };
  }

  if (rate === undefined) return 'needsRate';
  const foreign = { foreignAmountMinor: minor, foreignCurrency: currency };
  const { amountMinor } = convertAtRate(foreign, rate, homeUnit);
  if (amountMinor === undefined || minor > MAX_FOREIGN_MINOR) return 'outOfRange';
  return { amountMinor, extras: { ...foreign, exchangeRate: rate } };
}
