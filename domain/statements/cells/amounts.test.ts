import { getSignedValue, readAmount } from './amounts';

test.each([
  '-1250.50',
  '-£1,250.50',
  '£-1,250.5',
  '(1,250.50)',
  '1.250,50-',
  '−1 250,50 €',
  '-1\u00a0250,50 zł',
  "-1'250.50 CHF",
  '-1.2505e3',
  '-1250.4999999999998',
  'kr. -1.250,50',
])('%s is minus 1,250.50', (cell) => {
  expect(getSignedValue(readAmount(cell))).toBe(-12_505_000);
});

test('a dash in place of decimals is not a minus sign', () => {
  expect(getSignedValue(readAmount('50,-'))).toBe(500_000);
});

test('three digits after one separator have two readings', () => {
  expect(readAmount('1.250')).toMatchObject({ withPoint: 12_500, withComma: 12_500_000 });
});

test.each([
  ['9.99 CR', 1],
  ['9.99Dr', -1],
])('%s states its direction', (cell, direction) => {
  expect(readAmount(cell).direction).toBe(direction);
});

test.each(['', 'n/a', '#REF!', 'about 12', '1,2,3', '12.50 13.50', '2026-03-14', '9'.repeat(20)])(
  '"%s" is no amount',
  (cell) => {
    expect(readAmount(cell)).toBeNull();
  },
);

test('a code with a dollar sign states its currency', () => {
  expect(readAmount('CAD$ 4.50').currencies).toEqual(['CAD']);
});
