import { convertAtRate, deriveRate, parseRate } from './exchange';

const GBP = { currency: 'GBP', minorDigits: 2 };
const buildForeign = (foreignAmountMinor, foreignCurrency = 'EUR') => ({
  foreignAmountMinor,
  foreignCurrency,
});

test.each([
  ['0.85', '0.85'],
  ['0,85', '0.85'],
  [' .850 ', '0.85'],
  ['£0.85', '0.85'],
  ['0,005', '0.005'],
  ['1.175', '1.175'],
  ['1,1750', '1.175'],
  ['20,500.25', '20500.25'],
  ['190', '190'],
])('the rate "%s" reads as %s', (text, rate) => {
  expect(parseRate(text)).toEqual({ rate });
});

test.each([
  ['0', 'The rate must be more than 0'],
  ['0.000', 'The rate must be more than 0'],
  ['-0.85', 'The rate must be more than 0'],
  ['0.8.5', 'Enter a number, such as 0.85'],
  ['1,175', 'Is that 1175 or 1.175? Type 1175 or 1,1750'],
  ['0.1234567890123', 'A rate takes up to 12 decimals'],
  ['12345678901', 'That rate is too large'],
])('the rate "%s" is refused', (text, error) => {
  expect(parseRate(text)).toEqual({ error });
});

test('€200 at 0.85 is £170.00', () => {
  expect(convertAtRate(buildForeign(20_000), '0.85', GBP)).toEqual({ amountMinor: 17_000 });
});

test('half a penny rounds up, where a float would round down', () => {
  expect(convertAtRate(buildForeign(100), '1.005', GBP)).toEqual({ amountMinor: 101 });
});

test.each([
  [860, 'JPY', '0.0052', 447],
  [7125, 'KWD', '2.5', 1781],
])('%i minor units of %s at %s are %i pence', (amountMinor, currency, rate, expected) => {
  expect(convertAtRate(buildForeign(amountMinor, currency), rate, GBP).amountMinor).toBe(expected);
});

test('an account that stores yen with two decimals gets whole yen', () => {
  const yen = { currency: 'JPY', minorDigits: 2 };

  expect(convertAtRate(buildForeign(350), '161.3', yen)).toEqual({ amountMinor: 56_500 });
});

test.each([
  [1, '0.0001', 'That comes to 0 GBP'],
  [1_000_000_000, '9999999999', 'That comes to over 10,000,000 GBP'],
])('%i cents at %s is out of range', (amountMinor, rate, error) => {
  expect(convertAtRate(buildForeign(amountMinor), rate, GBP)).toEqual({ error });
});

test.each([
  [20_000, 'EUR', 17_000, '0.85'],
  [300, 'EUR', 257, '0.856667'],
  [860, 'JPY', 447, '0.00519767'],
])('%i minor units of %s for %i pence imply %s', (foreignMinor, currency, amountMinor, rate) => {
  expect(deriveRate(buildForeign(foreignMinor, currency), amountMinor, GBP)).toBe(rate);
});
