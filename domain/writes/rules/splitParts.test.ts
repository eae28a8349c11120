import { applyActions, buildLedger, buildRow, stampChanges } from '../../../test/support/ledger';
import { listPurchaseParts } from '../../expenses/purchases';
import { buildSplitChanges } from '../../expenses/split';
import { listRows } from '../../ledger/ledger';
import { createRow, deleteRow, upsertRow } from '../changes';

const EARLIER = '2027-01-08T12:00:00.000Z';
const LATER = '2027-01-08T13:00:00.000Z';
const purchase = buildRow('expenses', { amountMinor: 5000 });
const ledger = buildLedger({ expenses: [purchase] });

/** What an offline phone queues. One amount saves it unsplit, and none deletes it. */
function stampEdit(amounts, now) {
  if (amounts.length === 0) return stampChanges(ledger, [deleteRow('expenses', purchase.id)], now);
  const parts = amounts.map((amountMinor) => ({ amountMinor, categoryId: purchase.categoryId }));
  const save = upsertRow('expenses', purchase.id, { note: 'Edited' });
  const changes = buildSplitChanges(ledger, save, purchase, parts.length > 1 ? parts : []);
  return stampChanges(ledger, changes, now);
}

function listAmountsAfter(...actions) {
  return listRows(applyActions(ledger, ...actions), 'expenses')
    .map((expense) => expense.amountMinor)
    .sort((left, right) => right - left);
}

test.each([
  { older: [3000, 2000], newer: [4000, 1000] },
  { older: [2500, 1500, 1000], newer: [4100, 900] },
  { older: [4100, 900], newer: [2500, 1500, 1000] },
  { older: [3000, 2000], newer: [5000] },
  { older: [5000], newer: [3000, 2000] },
  { older: [3000, 2000], newer: [] },
])('the newer edit $newer replaces $older whole, in either order', ({ older, newer }) => {
  const olderAction = stampEdit(older, EARLIER);
  const newerAction = stampEdit(newer, LATER);

  expect(listAmountsAfter(olderAction, newerAction)).toEqual(newer);
  expect(listAmountsAfter(newerAction, olderAction)).toEqual(newer);
});

test('a split of a deleted purchase leaves no part', () => {
  expect(listAmountsAfter(stampEdit([], EARLIER), stampEdit([3000, 2000], LATER))).toEqual([]);
});

test('a split that is sent twice keeps its parts', () => {
  const action = stampEdit([3000, 2000], EARLIER);

  expect(listAmountsAfter(action, action)).toEqual([3000, 2000]);
});

test('a deleted split can be restored one part at a time, with its main part last', () => {
  const split = applyActions(ledger, stampEdit([3000, 2000], EARLIER));
  const deleted = applyActions(split, stampEdit([], LATER));
  const restores = listPurchaseParts(split, purchase.id)
    .reverse()
    .map((part) => stampChanges(deleted, [createRow('expenses', part.id, part)], LATER));

  expect(listRows(applyActions(deleted, ...restores), 'expenses')).toHaveLength(2);
});
