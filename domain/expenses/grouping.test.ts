import { buildRow } from '../../test/support/ledger';
import { groupExpensesByDay } from './grouping';

const expenses = [
  { date: '2026-06-02', amountMinor: 500 },
  { date: '2026-06-02', amountMinor: 200, kind: 'refund' },
  { date: '2026-06-01', amountMinor: 50 },
].map((values) => buildRow('expenses', values));

test('each day has its net total', () => {
  expect(groupExpensesByDay(expenses)).toMatchObject([
    { day: '2026-06-02', totalMinor: 300 },
    { day: '2026-06-01', totalMinor: 50 },
  ]);
});

test('a page ends with a whole day', () => {
  expect(groupExpensesByDay(expenses, 1)).toMatchObject([{ expenses: expenses.slice(0, 2) }]);
});
