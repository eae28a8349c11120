import { CURRENCIES, isCurrencyCode, MAX_MINOR_DIGITS } from '../../money/currency';
import { convertToMinor, readDecimalDigits } from '../../money/parse';
import { type Direction, readDirection } from './keywords';

/** The decimals of every statement amount, so that it does not depend on a currency. */
export const AMOUNT_DIGITS = MAX_MINOR_DIGITS;

export type DecimalMark = '.' | ',';

export interface AmountCell {
  text: string;
  /** The signed value if `.` is the decimal mark, or null if it cannot be. */
  withPoint: number | null;
  withComma: number | null;
  /** Set by a marker such as `CR` or `DR`. */
  direction: Direction | null;
  /** The currencies that its symbol or code can mean. */
  currencies: readonly string[];
}

const MAX_AMOUNT_LENGTH = 40;
const AMOUNT_PARTS = /^(\D*?)([.,]?\d(?:[\d.,'’ ]*\d)?)(e[+-]?\d\d?)?(\D*)$/i;
const MINUS_SIGN = /[-\u2212\u2013]|\(.*\)/;
const AFFIX_WORDS = /[^-+\u2212\u2013().'="\s]+/g;
const NO_CURRENCIES: readonly string[] = [];

const LOCAL_SYMBOLS = new Map(Object.entries({
  KR: ['DKK', 'ISK', 'NOK', 'SEK'], ZŁ: ['PLN'], ZL: ['PLN'], KČ: ['CZK'], FT: ['HUF'], LEI: ['RON'],
  FR: ['CHF'], US$: ['USD'], A$: ['AUD'], AU$: ['AUD'], C$: ['CAD'], CA$: ['CAD'], NZ$: ['NZD'],
  S$: ['SGD'], HK$: ['HKD'], USD$: ['USD'], AUD$: ['AUD'], CAD$: ['CAD'], NZD$: ['NZD'],
})); // prettier-ignore

/** What a Windows-1252 `£` or `€` becomes in a file too short for its encoding to be recognised. */
const MISDECODED_SYMBOLS = new Map(
  Object.entries({ Ł: ['GBP'], '」': ['GBP'], '\ufffd': ['EUR', 'GBP'] }),
);

/** The ISO 4217 codes that a symbol or code can mean. */
export function findCurrencies(symbolOrCode: string): readonly string[] {
  const text = symbolOrCode.normalize('NFKC').replace(/\.$/, '').toUpperCase();
  if (isCurrencyCode(text)) return [text];
  return (
    LOCAL_SYMBOLS.get(text) ??
    CURRENCIES.filter(({ symbol }) => symbol === text).map(({ code }) => code)
  );
}

function readNumber(
  text: string,
  mark: DecimalMark,
  exponent: number,
  sign: number,
): number | null {
  const digits = readDecimalDigits(text, mark);
  const digitCount = AMOUNT_DIGITS + exponent;
  if (!digits || digitCount < 0) return null;
  // A spreadsheet can save 4.35 as 4.3499999999999996.
  const carry = Number(digits.fraction.charAt(digitCount) >= '5');
  const fraction = digits.fraction.slice(0, digitCount);
  const value = convertToMinor({ whole: digits.whole, fraction }, digitCount) + carry;
  return Number.isSafeInteger(value) ? sign * value : null;
}

/** Reads `-£1,250.00`, `(4.50)`, `12,50-`, `9.99 CR` and the like. Returns null for other text. */
export function readAmount(cell: string): AmountCell | null {
  if (cell === '' || cell.length > MAX_AMOUNT_LENGTH) return null;
  // In "kr.50" the point ends the symbol, and in "50,-" the dash stands for no decimals.
  const text = /^-?[\d.,]+$/.test(cell)
    ? cell
    : cell.normalize('NFKC').replace(/([a-z])\.|[.,]-$/gi, '$1 ');
  const [, prefix = '', number, exponentText, suffix = ''] = AMOUNT_PARTS.exec(text) ?? [];
  if (!number) return null;

  const affixes = `${prefix} ${suffix}`;
  const sign = MINUS_SIGN.test(affixes) ? -1 : 1;
  const exponent = Number(exponentText?.slice(1) ?? 0);
  // A number with an exponent has no thousands separator.
  const canUseMark = (otherMark: string): boolean => !exponentText || !number.includes(otherMark);
  const withPoint = canUseMark(',') ? readNumber(number, '.', exponent, sign) : null;
  const withComma = canUseMark('.') ? readNumber(number, ',', exponent, sign) : null;
  if (withPoint === null && withComma === null) return null;

  let direction: Direction | null = null;
  let currencies = NO_CURRENCIES;
  for (const word of affixes.match(AFFIX_WORDS) ?? []) {
    const wordCurrencies = MISDECODED_SYMBOLS.get(word) ?? findCurrencies(word);
    if (wordCurrencies.length > 0) currencies = wordCurrencies;
    else if (readDirection(word)) direction = readDirection(word);
    else return null;
  }
  return { text: cell, withPoint, withComma, direction, currencies };
}

/** The cell's value. `mark` decides only if the cell can be read both ways. */
export function getSignedValue(
  { withPoint, withComma }: AmountCell,
  mark: DecimalMark = '.',
): number {
  return (mark === '.' ? (withPoint ?? withComma) : (withComma ?? withPoint)) ?? 0;
}
