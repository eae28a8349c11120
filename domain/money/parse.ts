import { formatCount, formatInteger } from '../text/text';
import { getMaxAmount, MAX_MAJOR_AMOUNT, type MoneyUnit } from './amount';
import { getCurrency, isCurrencyCode } from './currency';
import { formatPlainAmount } from './format';

/** `error` is written for the user, to be shown beside the field. */
export type ParsedAmount =
  { amountMinor: number; error?: undefined } | { amountMinor?: undefined; error: string };

export interface DecimalDigits {
  whole: string;
  fraction: string;
}

const CURRENCY_SYMBOLS = /[A-Z]{0,2}\$|[£¥฿\u20a0-\u20bf]/gi;
const NUMBER_PATTERNS = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,\s'’]\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.\s'’]\d{3})+)(?:,(\d*))?$/,
};

/** Splits an unsigned number at `decimalMark`. Returns null if its grouping is not well formed. */
export function readDecimalDigits(text: string, decimalMark: '.' | ','): DecimalDigits | null {
  const match = NUMBER_PATTERNS[decimalMark].exec(text);
  if (!match || !(match[1] || match[2])) return null;
  return { whole: (match[1] ?? '').replace(/\D/g, ''), fraction: match[2] ?? '' };
}

/** Removes currency symbols, ISO codes and surrounding spaces. */
export function stripCurrency(text: string): string {
  return text
    .replace(CURRENCY_SYMBOLS, ' ')
    .replace(/[a-z]+/gi, (word) => (isCurrencyCode(word.toUpperCase()) ? ' ' : word))
    .trim();
}

/** Joins digits into minor units without passing through a fractional float. */
export function convertToMinor({ whole, fraction }: DecimalDigits, minorDigits: number): number {
  return Number(whole + fraction.padEnd(minorDigits, '0'));
}

/**
 * Reads an unsigned amount as people type or paste it.
 *
 * `storedMinor` is the amount that the field started with. It is accepted unchanged even when it
 * has more decimals than the currency takes, as ¥42.50 has after a change of currency.
 */
export function parseAmount(
  text: string,
  unit: MoneyUnit,
  storedMinor?: number | null,
): ParsedAmount {
  if (storedMinor != null && text === formatPlainAmount(storedMinor, unit)) {
    return { amountMinor: storedMinor };
  }
  const numberText = stripCurrency(text);
  if (numberText === '') return { error: 'Enter an amount' };
  if (/^[-\u2212]/.test(numberText)) return { error: 'Enter the amount without a minus sign' };

  const { digits, code } = getCurrency(unit.currency);
  const withPoint = readDecimalDigits(numberText, '.');
  const withComma = readDecimalDigits(numberText, ',');
  // The app writes 1,250.00, so "1,250" is thousands unless the currency has three decimals, and
  // "1.250" is decimals only if it has.
  const hasTwoReadings = withPoint && withComma && withPoint.whole !== withComma.whole;
  const isConventional = numberText.includes(',') ? digits < 3 : digits >= 3;
  if (hasTwoReadings && !isConventional) {
    const asDecimal = numberText.replace(',', '.').replace(/\.?0+$/, '');
    const asThousands = numberText.replace(/\D/g, '');
    return { error: `Is that ${asThousands} or ${asDecimal}? ${describeDecimals(code, digits)}` };
  }

  const reading = withPoint ?? withComma;
  if (!reading) return { error: 'Enter a number, such as 12.50' };
  if (reading.fraction.length > digits) return { error: describeDecimals(code, digits) };
  const amountMinor = convertToMinor(reading, unit.minorDigits);
  return amountMinor > getMaxAmount(unit.minorDigits)
    ? { error: `The most you can enter is ${formatInteger(MAX_MAJOR_AMOUNT)}` }
    : { amountMinor };
}

function describeDecimals(code: string, digits: number): string {
  return `${code} takes ${digits === 0 ? 'no decimals' : `up to ${formatCount(digits, 'decimal')}`}`;
}
