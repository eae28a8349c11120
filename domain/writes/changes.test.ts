import { randomUUID } from 'node:crypto';

import { applyChanges, buildLedger, stampChanges } from '../../test/support/ledger';
import { findRow } from '../ledger/ledger';
import { deleteRow, updateRow, upsertRow } from './changes';

const id = randomUUID();
const ledger = buildLedger({
  expenses: [{ id, note: 'Lunch', updatedAt: '2027-01-08T12:00:00.000Z' }],
});

test('an update keeps the fields that it does not name', () => {
  const [write] = stampChanges(ledger, [updateRow('expenses', id, { amountMinor: 5 })]);
  expect(write.row).toMatchObject({ amountMinor: 5, note: 'Lunch' });
});

test('a phone whose clock is behind still stamps an edit after the row', () => {
  const [write] = stampChanges(ledger, [updateRow('expenses', id, {})], '2027-01-01T00:00:00.000Z');
  expect(write.row.updatedAt).toBe('2027-01-08T12:00:00.001Z');
});

test('an automatic change is stamped 1 ms after the row, whatever the time', () => {
  const change = updateRow('expenses', id, {}, { isAutomatic: true });
  const [write] = stampChanges(ledger, [change], '2027-06-01T00:00:00.000Z');
  expect(write.row.updatedAt).toBe('2027-01-08T12:00:00.001Z');
});

test('saving an editor whose row was deleted meanwhile keeps what was typed', () => {
  const deleted = applyChanges(ledger, [deleteRow('expenses', id)]);
  const saved = applyChanges(deleted, [
    upsertRow('expenses', id, { amountMinor: 5, date: '2027-01-08' }),
  ]);
  expect(findRow(saved, 'expenses', id).amountMinor).toBe(5);
});
