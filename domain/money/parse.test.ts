import fc from 'fast-check';

import { getNativeUnit } from './amount';
import { formatMoney } from './format';
import { parseAmount } from './parse';

const GBP = getNativeUnit('GBP');

test.each([
  ['4.35', 'GBP', 435],
  ['23,40', 'GBP', 2340],
  ['£1,250.00', 'GBP', 125_000],
  ['1.250,00', 'GBP', 125_000],
  ['1,250', 'GBP', 125_000],
  ['1\u00a0250,5 €', 'EUR', 125_050],
  ["CHF 1'250.00", 'CHF', 125_000],
  ['1,25,000.50', 'INR', 12_500_050],
  [' 12 gbp ', 'GBP', 1200],
  ['.5', 'GBP', 50],
  ['5.', 'GBP', 500],
  ['860', 'JPY', 860],
  ['7.125', 'KWD', 7125],
  ['10,000,000.00', 'GBP', 1_000_000_000],
])('reads %p in %s as %i', (text, currency, amountMinor) => {
  expect(parseAmount(text, getNativeUnit(currency))).toEqual({ amountMinor });
});

test.each([
  ['', 'GBP', 'Enter an amount'],
  ['twelve', 'GBP', 'Enter a number'],
  ['1e3', 'GBP', 'Enter a number'],
  ['1,2,3', 'GBP', 'Enter a number'],
  ['-5', 'GBP', 'minus sign'],
  ['0.125', 'GBP', 'up to 2 decimals'],
  ['860.5', 'JPY', 'no decimals'],
  ['10,000,000.01', 'GBP', '10,000,000'],
  ['1.250', 'GBP', 'Is that 1250 or 1.25?'],
  ['7,125', 'KWD', 'Is that 7125 or 7.125?'],
])('refuses %p in %s, naming the cause', (text, currency, cause) => {
  expect(parseAmount(text, getNativeUnit(currency)).error).toContain(cause);
});

test('reads back every amount that the app formats', () => {
  const amounts = fc.integer({ min: 0, max: 1_000_000_000 });
  fc.assert(
    fc.property(amounts, (amountMinor) => {
      expect(parseAmount(formatMoney(amountMinor, GBP), GBP)).toEqual({ amountMinor });
    }),
    { seed: 1 },
  );
});

describe('in an account that changed from pounds to yen', () => {
  const unit = { currency: 'JPY', minorDigits: 2 };

  test('stores a new amount at the account’s digits', () => {
    expect(parseAmount('860', unit)).toEqual({ amountMinor: 86_000 });
  });

  test('takes no decimals in a new amount', () => {
    expect(parseAmount('42.50', unit).error).toContain('no decimals');
  });

  test('accepts a stored amount that was left unchanged', () => {
    expect(parseAmount('42.50', unit, 4250)).toEqual({ amountMinor: 4250 });
  });
});
