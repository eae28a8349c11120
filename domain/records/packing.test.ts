import { buildRow } from '../../test/support/ledger';
import { packRows, unpackRows } from './packing';

test('rows survive packing and JSON', () => {
  const rows = [
    { merchant: 'Bakery' },
    { note: 'Lunch' },
    { merchant: 'Bakery', kind: 'refund' },
  ].map((values) => buildRow('expenses', values));
  const packed = JSON.parse(JSON.stringify(packRows('expenses', rows)));
  expect(unpackRows('expenses', packed)).toEqual(rows);
});

test('a field that has its default in every row takes no space', () => {
  expect(packRows('expenses', [buildRow('expenses')]).columns).not.toHaveProperty('note');
});
