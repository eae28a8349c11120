import { data as isoCurrencies } from 'currency-codes';

export interface Currency {
  /** ISO 4217 code. */
  code: string;
  name: string;
  /** Number of decimals. */
  digits: number;
  symbol: string;
}

export const DEFAULT_CURRENCY_CODE = 'GBP';
export const MAX_MINOR_DIGITS = 4;

// A currency without an entry is shown by its code.
const SYMBOLS: Record<string, string> = {
  AUD: '$', BRL: 'R$', CAD: '$', CNY: '¥', EUR: '€', GBP: '£', HKD: '$', ILS: '₪', INR: '₹',
  JPY: '¥', KRW: '₩', MXN: '$', NGN: '₦', NZD: '$', PHP: '₱', SGD: '$', THB: '฿', TRY: '₺',
  UAH: '₴', USD: '$', VND: '₫',
}; // prettier-ignore

export const CURRENCIES: readonly Currency[] = isoCurrencies.map(({ code, currency, digits }) => ({
  code,
  name: currency,
  digits,
  symbol: SYMBOLS[code] ?? code,
}));

const CURRENCIES_BY_CODE = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

export function isCurrencyCode(code: string): boolean {
  return CURRENCIES_BY_CODE.has(code);
}

export function getCurrency(code: string): Currency {
  const currency = CURRENCIES_BY_CODE.get(code);
  if (!currency) throw new RangeError(`code must be an ISO 4217 currency code, got "${code}"`);
  return currency;
}
