import { buildRow } from '../../../../test/support/ledger';
import { createItemPager } from './createItemPager';

const expenses = ['2026-06-03', '2026-06-03', '2026-06-02', '2026-06-01'].map((date) =>
  buildRow('expenses', { date }),
);

test('a page ends with a whole day', () => {
  const items = createItemPager(expenses)(1);

  expect(items.map(({ expense }) => expense)).toEqual([null, expenses[0], expenses[1]]);
});

test('a list that is built in pages equals one that is built at once', () => {
  const listItems = createItemPager(expenses);
  listItems(1);
  listItems(1);
  listItems(4);

  expect(listItems(100)).toEqual(createItemPager(expenses)(100));
});

test('a later page keeps the identity of the earlier items', () => {
  const listItems = createItemPager(expenses);
  const firstPage = listItems(1);

  expect(listItems(100)[1]).toBe(firstPage[1]);
});

test('a later page does not change an earlier array', () => {
  const listItems = createItemPager(expenses);
  const firstPage = listItems(1);

  listItems(100);

  expect(firstPage).toHaveLength(3);
});
