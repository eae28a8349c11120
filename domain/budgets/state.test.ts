import { formatRemaining, getBudgetProgress, getBudgetState } from './state';

const GBP = { currency: 'GBP', minorDigits: 2 };

test.each([
  [7999, 'ok'],
  [8000, 'warning'],
  [10_000, 'warning'],
  [10_001, 'over'],
])('%i spent of a limit of 10000 is %s', (spentMinor, expected) => {
  expect(getBudgetState(spentMinor, 10_000)).toBe(expected);
});

test('the threshold is exact at the largest limit', () => {
  expect(getBudgetState(799_999_999, 1_000_000_000)).toBe('ok');
});

test('a limit of zero is ok while nothing is spent', () => {
  expect(getBudgetState(0, 0)).toBe('ok');
});

test('any spending is over a limit of zero', () => {
  expect(getBudgetState(1, 0)).toBe('over');
});

test.each([
  [11_600, '£16.00 over'],
  [8500, '£15.00 left'],
  [10_000, '£0.00 left'],
])('%i spent of 10000 reads "%s"', (spentMinor, expected) => {
  const { remainingMinor } = getBudgetProgress(spentMinor, 10_000);

  expect(formatRemaining(remainingMinor, GBP)).toBe(expected);
});
