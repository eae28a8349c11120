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

// ISO 4217 also lists metals, funds and units of account, in which nobody spends.
const NON_CASH_CODES = /^(X(AG|AU|B.|DR|PD|PT|SU|TS|UA|XX)|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)$/;

export const CURRENCIES: readonly Currency[] = isoCurrencies
  .filter(({ code }) => !NON_CASH_CODES.test(code))
  .map(({ code, currency, digits }) => ({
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
