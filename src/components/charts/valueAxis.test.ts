import { formatMoneyTick, getValueAxis, listTicks } from './valueAxis';

describe('getValueAxis', () => {
  test.each([
    ['ordinary values', [123_994, 150_700], [200_000, 150_000, 100_000, 50_000, 0]],
    ['values on both sides of zero', [-3000, 9000], [10_000, 5000, 0, -5000]],
    ['only negative values', [-250], [0, -100, -200, -300]],
    ['an outlier', [500, 1_000_000_000], [1_000_000_000, 500_000_000, 0]],
    ['one minor unit', [1], [1, 0]],
    ['no values', [], [1, 0]],
  ])('covers %s with round ticks', (_name, values, expected) => {
    expect(listTicks(getValueAxis(values))).toEqual(expected);
  });
});

test.each([
  [0, '£0'],
  [50_000, '£500'],
  [150_000, '£1.5k'],
  [-200_000, '−£2k'],
  [1_000_000_000, '£10m'],
])('formatMoneyTick writes %d as %s', (amountMinor, expected) => {
  expect(formatMoneyTick(amountMinor, { currency: 'GBP', minorDigits: 2 })).toBe(expected);
});
