/** A rate is decimal text: units of the account's currency for one unit of a foreign currency. */
import { formatInteger } from '../text/text';
import { getMaxAmount, MAX_MAJOR_AMOUNT, type MoneyUnit, scaleAmount } from './amount';
import { getCurrency } from './currency';
import { type DecimalDigits, type ParsedAmount, readDecimalDigits, stripCurrency } from './parse';

/** An amount in the decimals of its own currency. */
export interface ForeignAmount {
  foreignAmountMinor: number;
  foreignCurrency: string;
}

/** `error` is written for the user, to be shown beside the field. */
export type ParsedRate = { rate: string; error?: undefined } | { rate?: undefined; error: string };

const MAX_WHOLE_DIGITS = 10;
const MAX_DECIMALS = 12;
const DERIVED_SIGNIFICANT_DIGITS = 6;
const NOT_POSITIVE = 'The rate must be more than 0';

function formatRate({ whole, fraction }: DecimalDigits): string {
  const decimals = fraction.replace(/0+$/, '');
  return `${Number(whole)}${decimals && `.${decimals}`}`;
}

/** Reads a rate as people type it, into its shortest decimal text. */
export function parseRate(text: string): ParsedRate {
  const numberText = stripCurrency(text);
  if (/^[-\u2212]/.test(numberText)) return { error: NOT_POSITIVE };
  // Rates often have three decimals, so "1,175" is as likely 1.175 as 1175.
  if (/^[1-9]\d{0,2},\d{3}$/.test(numberText)) {
    const asThousands = numberText.replace(',', '');
    const asDecimal = numberText.replace(',', '.');
    return {
      error: `Is that ${asThousands} or ${asDecimal}? Type ${asThousands} or ${numberText}0`,
    };
  }
  const digits = readDecimalDigits(numberText, '.') ?? readDecimalDigits(numberText, ',');
  if (!digits) return { error: 'Enter a number, such as 0.85' };
  if (digits.whole.length > MAX_WHOLE_DIGITS) return { error: 'That rate is too large' };
  if (digits.fraction.length > MAX_DECIMALS) {
    return { error: `A rate takes up to ${MAX_DECIMALS} decimals` };
  }
  const rate = formatRate(digits);
  return rate === '0' ? { error: NOT_POSITIVE } : { rate };
}

/** Converts in integer arithmetic, rounding half up to the decimals of `homeUnit`'s currency. */
export function convertAtRate(
  { foreignAmountMinor, foreignCurrency }: ForeignAmount,
  rate: string,
  homeUnit: MoneyUnit,
): ParsedAmount {
  const [whole = '', fraction = ''] = rate.split('.');
  const homeDigits = getCurrency(homeUnit.currency).digits;
  const dividend = BigInt(foreignAmountMinor) * BigInt(whole + fraction) * BigInt(10 ** homeDigits);
  const divisor = BigInt(10 ** fraction.length) * BigInt(10 ** getCurrency(foreignCurrency).digits);
  const converted = Number((dividend * 2n + divisor) / (divisor * 2n));

  if (converted === 0) return { error: `That comes to 0 ${homeUnit.currency}` };
  if (converted > getMaxAmount(homeDigits)) {
    return { error: `That comes to over ${formatInteger(MAX_MAJOR_AMOUNT)} ${homeUnit.currency}` };
  }
  return { amountMinor: scaleAmount(converted, homeDigits, homeUnit.minorDigits) };
}

/** The rate that two amounts imply, to six significant digits. Null if it is out of range. */
export function deriveRate(
  { foreignAmountMinor, foreignCurrency }: ForeignAmount,
  amountMinor: number,
  homeUnit: MoneyUnit,
): string | null {
  const scale = 10 ** (getCurrency(foreignCurrency).digits - homeUnit.minorDigits);
  const ratio = ((amountMinor / foreignAmountMinor) * scale).toPrecision(
    DERIVED_SIGNIFICANT_DIGITS,
  );
  return parseRate(ratio).rate ?? null;
}
