import { divideAmount, sumAmounts } from './amount';

test('sums 200,000 of the largest amounts exactly', () => {
  const amounts = Array(200_000).fill(999_999_999);
  expect(sumAmounts(amounts, (amount) => amount)).toBe(199_999_999_800_000);
});

test('throws for a total that cannot be exact', () => {
  expect(() => sumAmounts([Number.MAX_SAFE_INTEGER, 2], (amount) => amount)).toThrow(RangeError);
});

test.each([
  [100, 3, 33],
  [5, 2, 3],
  [-5, 2, -3],
  [-1, 3, 0],
])('divides %i by %i to give %i', (amountMinor, divisor, expected) => {
  expect(divideAmount(amountMinor, divisor)).toBe(expected);
});
