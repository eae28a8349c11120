import { applyChanges, buildLedger, buildRow, stampChanges } from '../../test/support/ledger';
import { DEFAULT_CATEGORIES } from '../records/defaultCategories';
import { createRow, deleteRow, updateRow, upsertRow } from '../writes/changes';
import { parsePurchaseAction } from './purchaseAction';
import { listPurchaseParts } from './purchases';
import { buildSplitChanges } from './split';

const purchase = buildRow('expenses', { amountMinor: 5000 });
const save = upsertRow('expenses', purchase.id, purchase);
const emptyLedger = buildLedger();

function buildSplit(ledger, amounts) {
  const categoryId = DEFAULT_CATEGORIES.food.id;
  const parts = amounts.map((amountMinor) => ({ amountMinor, categoryId }));
  return buildSplitChanges(ledger, save, purchase, parts);
}

const splitLedger = applyChanges(emptyLedger, buildSplit(emptyLedger, [2500, 1500, 1000]));
const parseChanges = (ledger, changes) => parsePurchaseAction(stampChanges(ledger, changes));

test('a split has each of its parts once, in entry order', () => {
  expect(parseChanges(emptyLedger, buildSplit(emptyLedger, [1000, 4000])).parts).toMatchObject([
    { amountMinor: 1000 },
    { amountMinor: 4000 },
  ]);
});

test('a purchase that is no longer split has one part', () => {
  expect(parseChanges(splitLedger, buildSplit(splitLedger, [])).parts).toMatchObject([
    { amountMinor: 5000, splitId: null },
  ]);
});

test('a change to the main part alone leaves the parts undefined', () => {
  const changes = [updateRow('expenses', purchase.id, { note: 'Party' })];
  expect(parseChanges(splitLedger, changes)).toEqual({
    main: expect.objectContaining({ note: 'Party' }),
  });
});

test('a change to only some of the parts is not a purchase', () => {
  const changes = listPurchaseParts(splitLedger, purchase.id)
    .slice(0, 2)
    .map(({ id }) => updateRow('expenses', id, { note: 'Party' }));
  expect(parseChanges(splitLedger, changes)).toBeNull();
});

test('a cost has the reading that was saved with it', () => {
  const reading = buildRow('mileage-logs', { vehicleId: buildRow('vehicles').id, reading: 20_440 });
  const changes = [save, createRow('mileage-logs', purchase.id, reading)];
  expect(parseChanges(emptyLedger, changes).reading).toBe(20_440);
});

test('the last of several saves is the one that is parsed', () => {
  const changes = [save, updateRow('expenses', purchase.id, { amountMinor: 3500 })];
  expect(parseChanges(emptyLedger, changes).main.amountMinor).toBe(3500);
});

test('a cleared reading is null', () => {
  const changes = [save, deleteRow('mileage-logs', purchase.id)];
  expect(parseChanges(emptyLedger, changes).reading).toBeNull();
});

test.each([
  ['a deletion', [deleteRow('expenses', purchase.id)]],
  ['an expense with a row of another table', [save, deleteRow('reminders', purchase.id)]],
])('%s is not a purchase', (_name, changes) => {
  expect(parseChanges(emptyLedger, changes)).toBeNull();
});
