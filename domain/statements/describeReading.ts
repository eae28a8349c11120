import { formatDay } from '../calendar/format';
import { AMOUNT_DIGITS, getSignedValue, readAmount } from './cells/amounts';
import { readDate } from './cells/dates';
import type { Conventions } from './statement';

/** What an example cell of a question means under one answer, in the user's words. */
export function describeReading(
  cell: string,
  answer: NonNullable<Conventions[keyof Conventions]>,
): string {
  const amount = readAmount(cell);
  if (answer === '.' || answer === ',') {
    return amount ? String(getSignedValue(amount, answer) / 10 ** AMOUNT_DIGITS) : cell;
  }
  if (answer === 'negative' || answer === 'positive') {
    const isNegative = amount !== null && getSignedValue(amount) < 0;
    return isNegative === (answer === 'negative') ? 'money out' : 'money in';
  }
  const day = readDate(cell)[answer];
  return day ? formatDay(day) : cell;
}
