import { getNativeUnit } from '../money/amount';
import { formatCostPerDistance } from './costPerDistance';

test.each([
  [40_000, 'GBP', 2000, '£0.20'],
  [47_000, 'GBP', 2000, '£0.24'],
  [6800, 'GBP', 2000, '£0.034'],
  [500, 'GBP', 12_000, '£0.00042'],
  [0, 'GBP', 2000, '£0.00'],
  [-6800, 'GBP', 2000, '−£0.034'],
  [6800, 'JPY', 2000, '¥3.4'],
  [50_000, 'JPY', 2000, '¥25'],
  [9000, 'KWD', 2000, 'KWD\u00a00.0045'],
  [1_000_000_000, 'GBP', 1, '£10,000,000.00'],
])(
  '%i minor units of %s over a distance of %i is %s',
  (costMinor, currency, distance, expected) => {
    expect(formatCostPerDistance(costMinor, distance, getNativeUnit(currency))).toBe(expected);
  },
);

test('amounts stored with more decimals than their currency give the same figure', () => {
  expect(formatCostPerDistance(680_000, 2000, { currency: 'JPY', minorDigits: 2 })).toBe('¥3.4');
});

test('there is no figure over no distance', () => {
  expect(formatCostPerDistance(40_000, 0, getNativeUnit('GBP'))).toBeNull();
});
