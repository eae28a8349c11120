import { divideAmount, type MoneyUnit } from '../money/amount';
import { getCurrency } from '../money/currency';
import { formatMoney } from '../money/format';

const MAX_EXTRA_DECIMALS = 4;
const SMALLEST_TWO_DIGIT_RATE = 10;

/**
 * The cost of one mile or kilometre, or null over no distance. Decimals are added to the
 * currency's own until it has two significant digits: `£0.20`, `£0.034`, `¥3.4`.
 */
export function formatCostPerDistance(
  costMinor: number,
  distance: number,
  { currency, minorDigits }: MoneyUnit,
): string | null {
  if (distance === 0) return null;
  const roundRate = (decimals: number): number =>
    divideAmount(costMinor * 10 ** decimals, distance * 10 ** minorDigits);

  let decimals = getCurrency(currency).digits;
  const maxDecimals = decimals + MAX_EXTRA_DECIMALS;
  while (decimals < maxDecimals && Math.abs(roundRate(decimals)) < SMALLEST_TWO_DIGIT_RATE) {
    decimals += 1;
  }
  return formatMoney(roundRate(decimals), { currency, minorDigits: decimals });
}
