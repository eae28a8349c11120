import { formatInteger } from '../text/text';
import { assertMinor, type MoneyUnit } from './amount';
import { getCurrency } from './currency';

const MINUS_SIGN = '\u2212';
const NO_BREAK_SPACE = '\u00a0';

/** Decimals beyond the currency's own are shown only when one of them is not zero. */
function splitDigits(amountMinor: number, unit: MoneyUnit): { whole: string; decimals: string } {
  const digits = String(Math.abs(assertMinor(amountMinor))).padStart(unit.minorDigits + 1, '0');
  const pointIndex = digits.length - unit.minorDigits;
  const surplusIndex = pointIndex + getCurrency(unit.currency).digits;
  const hasSurplus = Number(digits.slice(surplusIndex)) > 0;
  const fraction = digits.slice(pointIndex, hasSurplus ? undefined : surplusIndex);
  return { whole: digits.slice(0, pointIndex), decimals: fraction && `.${fraction}` };
}

/** `£1,250.00`, `−£16.00`, or `CHF 12.30`. With `showPlus`, a positive amount is `+£20.00`. */
export function formatMoney(
  amountMinor: number,
  unit: MoneyUnit,
  options: { showPlus?: boolean } = {},
): string {
  const { symbol, code } = getCurrency(unit.currency);
  const { whole, decimals } = splitDigits(amountMinor, unit);
  const plus = options.showPlus && amountMinor > 0 ? '+' : '';
  const prefix = symbol === code ? code + NO_BREAK_SPACE : symbol;
  return `${amountMinor < 0 ? MINUS_SIGN : plus}${prefix}${formatInteger(whole)}${decimals}`;
}

/** `1250.00` or `-16.00`: the text for an amount field or an exported cell. */
export function formatPlainAmount(amountMinor: number, unit: MoneyUnit): string {
  const { whole, decimals } = splitDigits(amountMinor, unit);
  return `${amountMinor < 0 ? '-' : ''}${whole}${decimals}`;
}
