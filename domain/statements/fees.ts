import type { Movement } from './movements';

/** Returns a function for the fee that a row's amount does not already allow for. */
export function createFeeReader(
  movements: readonly Movement[],
  amountName: string,
): (movement: Movement, isMoneyIn: boolean) => number {
  const charged = movements.filter(({ fee }) => fee !== 0);
  const isInAmount =
    /^net\b/i.test(amountName) ||
    charged.some(
      ({ value, balanceChange }) => value !== 0 && Math.abs(balanceChange) === Math.abs(value),
    );
  const isAfterFees = /after fees/i.test(amountName);
  // A fee whose sign differs from the usual one was refunded.
  const usualSign = charged.reduce((vote, { fee }) => vote + Math.sign(fee), 0) < 0 ? -1 : 1;
  return ({ fee }, isMoneyIn) => (isInAmount || (isAfterFees && isMoneyIn) ? 0 : fee * usualSign);
}
