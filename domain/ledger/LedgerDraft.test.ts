import { randomUUID } from 'node:crypto';

import { applyChanges, buildLedger } from '../../test/support/ledger';
import { updateRow } from '../writes/changes';
import { findRow } from './ledger';
import { LedgerDraft } from './LedgerDraft';

const id = randomUUID();
const before = buildLedger({ expenses: [{ id, date: '2026-05-01' }, { date: '2026-01-01' }] });
const after = applyChanges(before, [updateRow('expenses', id, { date: '2026-06-01' })]);

test('a change of date moves the expense to the shard of its new month', () => {
  expect([...after.tables.expenses.keys()].sort()).toEqual(['2026-01', '2026-06']);
});

test('the old ledger is unchanged', () => {
  expect(findRow(before, 'expenses', id).date).toBe('2026-05-01');
});

test('untouched shards and tables keep their identity', () => {
  expect(after.tables.expenses.get('2026-01')).toBe(before.tables.expenses.get('2026-01'));
  expect(after.tables.categories).toBe(before.tables.categories);
});

test('a draft that has indexed its rows still leaves one copy of a row that moves twice', () => {
  const draft = new LedgerDraft(before);
  const expense = findRow(before, 'expenses', id);
  for (let count = 0; count < 2000; count++) draft.getRow('expenses', id);

  draft.putRow('expenses', { ...expense, date: '2026-06-01' });
  draft.putRow('expenses', { ...expense, date: '2026-07-01' });

  expect([...draft.toLedger().tables.expenses.keys()].sort()).toEqual(['2026-01', '2026-07']);
});
