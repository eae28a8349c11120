import { getCurrency } from './currency';

/**
 * How integer amounts are read: an amount counts units of 10^-minorDigits of `currency`.
 * The user's row is a MoneyUnit. `minorDigits` may exceed the currency's own decimals.
 */
export interface MoneyUnit {
  currency: string;
  minorDigits: number;
}

export const MAX_MAJOR_AMOUNT = 10_000_000;

/** `MAX_MAJOR_AMOUNT` in minor units. */
export function getMaxAmount(minorDigits: number): number {
  return MAX_MAJOR_AMOUNT * 10 ** minorDigits;
}

/** The unit of `currency` at its own number of decimals. */
export function getNativeUnit(currency: string): MoneyUnit {
  return { currency, minorDigits: getCurrency(currency).digits };
}

/** Returns `amountMinor`, or throws if it is not an exactly representable integer. */
export function assertMinor(amountMinor: number): number {
  if (!Number.isSafeInteger(amountMinor)) {
    throw new RangeError(`amountMinor must be a safe integer, got ${amountMinor}`);
  }
  return amountMinor;
}

export function sumAmounts<Item>(items: Iterable<Item>, getAmount: (item: Item) => number): number {
  let total = 0;
  for (const item of items) total += getAmount(item);
  return assertMinor(total);
}

/** Divides an amount by a positive integer, rounding halves away from zero. */
export function divideAmount(amountMinor: number, divisor: number): number {
  const quotient = Math.round(Math.abs(amountMinor) / divisor);
  return assertMinor(amountMinor < 0 && quotient > 0 ? -quotient : quotient);
}

/** Restates an amount with more decimals. `toDigits` is never below `fromDigits`, so it is exact. */
export function scaleAmount(amountMinor: number, fromDigits: number, toDigits: number): number {
  return assertMinor(amountMinor * 10 ** (toDigits - fromDigits));
}

export function divideRoundingUp(dividend: number, divisor: number): number {
  const remainder = dividend % divisor;
  return (dividend - remainder) / divisor + (remainder > 0 ? 1 : 0);
}

/** The rounded mean. `amounts` must not be empty. */
export function getAverageAmount(amounts: readonly number[]): number {
  return divideAmount(
    sumAmounts(amounts, (amount) => amount),
    amounts.length,
  );
}

/** The currency's smallest coin in minor units: 1, or 100 for yen stored with two decimals. */
export function getSmallestAmount(unit: MoneyUnit): number {
  return scaleAmount(1, getCurrency(unit.currency).digits, unit.minorDigits);
}
