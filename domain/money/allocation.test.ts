import fc from 'fast-check';

import { allocateAmount } from './allocation';
import { sumAmounts } from './amount';

const GBP = { currency: 'GBP', minorDigits: 2 };
const amount = fc.integer({ min: 1, max: 1_000_000_000 });
const weightList = fc.array(amount, { minLength: 1, maxLength: 8 });
const sum = (values) => sumAmounts(values, (value) => value);

test('shares add up to the total', () => {
  fc.assert(
    fc.property(amount, weightList, (total, weights) => {
      expect(sum(allocateAmount(total, weights, GBP))).toBe(total);
    }),
    { seed: 1 },
  );
});

test('each share is within a penny of its proportion', () => {
  fc.assert(
    fc.property(amount, weightList, (total, weights) => {
      allocateAmount(total, weights, GBP).forEach((share, index) => {
        expect(Math.abs(share - (total * weights[index]) / sum(weights))).toBeLessThanOrEqual(1);
      });
    }),
    { seed: 1 },
  );
});

test('yen stored with two decimals are shared in whole yen', () => {
  expect(allocateAmount(10_000, [1, 2], { currency: 'JPY', minorDigits: 2 })).toEqual([3300, 6700]);
});
