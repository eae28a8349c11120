import { applyChanges, buildLedger, buildRow } from '../../test/support/ledger';
import { listRows } from '../ledger/ledger';
import { DEFAULT_CATEGORIES } from '../records/defaultCategories';
import { upsertRow } from '../writes/changes';
import { buildPurchaseDeletion } from './deletion';
import { countPurchases, listPurchaseParts } from './purchases';
import { buildSplitChanges } from './split';

const CATEGORY_IDS = Object.values(DEFAULT_CATEGORIES).map(({ id }) => id);
const purchase = buildRow('expenses', { amountMinor: 5000, merchant: 'Superstore' });

function saveSplit(amounts, values = {}, ledger = buildLedger()) {
  const row = { ...purchase, ...values };
  const parts = amounts.map((amountMinor, index) => ({
    amountMinor,
    categoryId: CATEGORY_IDS[index],
  }));
  const save = upsertRow('expenses', row.id, row);
  return applyChanges(ledger, buildSplitChanges(ledger, save, row, parts));
}

const listParts = (ledger) => listPurchaseParts(ledger, purchase.id);
const listAmounts = (ledger) => listParts(ledger).map((part) => part.amountMinor);

test('each part is an expense of the same merchant in its own category', () => {
  expect(listParts(saveSplit([3001, 1999]))).toMatchObject([
    { merchant: 'Superstore', categoryId: CATEGORY_IDS[0], amountMinor: 3001 },
    { merchant: 'Superstore', categoryId: CATEGORY_IDS[1], amountMinor: 1999 },
  ]);
});

test('the parts count as one purchase', () => {
  expect(countPurchases([...listParts(saveSplit([3000, 2000])), buildRow('expenses')])).toBe(2);
});

test('one blank part takes the rest', () => {
  expect(listAmounts(saveSplit([1000, null, 1]))).toEqual([1000, 3999, 1]);
});

test.each([
  [[3000, 1999], 'splitTotal: The parts are £0.01 short of £50.00'],
  [[3000, 2001], 'splitTotal: The parts are £0.01 more than £50.00'],
  [[3000, null, null], 'splitTotal: The parts are £20.00 short of £50.00'],
  [[5000, null], 'parts.1.amountMinor: Must be more than 0'],
])('the parts %j are refused', (amounts, message) => {
  expect(() => saveSplit(amounts)).toThrow(message);
});

test('a foreign split adds up in both currencies', () => {
  const foreign = { amountMinor: 2500, foreignAmountMinor: 3000, foreignCurrency: 'EUR' };

  expect(listParts(saveSplit([1000, 1000, 1000], foreign))).toMatchObject([
    { amountMinor: 833, foreignAmountMinor: 1000 },
    { amountMinor: 834, foreignAmountMinor: 1000 },
    { amountMinor: 833, foreignAmountMinor: 1000 },
  ]);
});

test('only the first part is a cost of the vehicle', () => {
  const car = buildRow('vehicles');

  const ledger = saveSplit([4500, 500], { vehicleId: car.id }, buildLedger({ vehicles: [car] }));

  expect(listParts(ledger).map((part) => part.vehicleId)).toEqual([car.id, null]);
});

describe('a saved split', () => {
  const ledger = saveSplit([2500, 1500, 1000]);

  test('is found whole from any part', () => {
    expect(listPurchaseParts(ledger, listParts(ledger)[2].id)).toEqual(listParts(ledger));
  });

  test('moves whole to a new date', () => {
    const moved = saveSplit([2500, 1500, 1000], { date: '2026-07-01' }, ledger);

    expect(listParts(moved).map((part) => part.date)).toEqual(Array(3).fill('2026-07-01'));
  });

  test.each([[[4000, 1000]], [[2000, 1500, 1000, 500]]])('can become %j', (amounts) => {
    expect(listAmounts(saveSplit(amounts, {}, ledger))).toEqual(amounts);
  });

  test('can be joined into one expense', () => {
    expect(listRows(saveSplit([], {}, ledger), 'expenses')).toMatchObject([
      { amountMinor: 5000, splitId: null },
    ]);
  });

  test('is deleted whole', () => {
    const remaining = applyChanges(ledger, buildPurchaseDeletion(ledger, purchase.id));

    expect(listRows(remaining, 'expenses')).toEqual([]);
  });
});
