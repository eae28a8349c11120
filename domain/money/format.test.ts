import { formatMoney, formatPlainAmount } from './format';

test.each([
  [5, 'GBP', 2, '£0.05'],
  [1_000_000_000, 'GBP', 2, '£10,000,000.00'],
  [-1600, 'GBP', 2, '\u2212£16.00'],
  [860, 'JPY', 0, '¥860'],
  [7125, 'KWD', 3, 'KWD\u00a07.125'],
  [4250, 'JPY', 2, '¥42.50'],
  [86_000, 'JPY', 2, '¥860'],
  [42_500, 'GBP', 3, '£42.50'],
])('formats %i %s at %i digits as %s', (amountMinor, currency, minorDigits, expected) => {
  expect(formatMoney(amountMinor, { currency, minorDigits })).toBe(expected);
});

test('formats a plain amount without a symbol or grouping', () => {
  expect(formatPlainAmount(-125_000, { currency: 'GBP', minorDigits: 2 })).toBe('-1250.00');
});

test.each([1.5, NaN, Infinity])('throws for %p instead of showing it', (amountMinor) => {
  expect(() => formatMoney(amountMinor, { currency: 'GBP', minorDigits: 2 })).toThrow(RangeError);
});
