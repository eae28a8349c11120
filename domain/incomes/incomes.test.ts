import { buildLedger, buildRow } from '../../test/support/ledger';
import { getCashFlow } from './cashFlow';
import { listRecentSources, searchIncomes } from './incomes';

test('cash flow sets the income of a range against all its spending', () => {
  const ledger = buildLedger({
    incomes: [{ date: '2026-06-30', amountMinor: 5000 }, { date: '2026-07-01' }],
    expenses: [{ amountMinor: 1000 }, { amountMinor: 6000, eventId: 'trip' }],
  });

  expect(getCashFlow(ledger, { start: '2026-06-01', end: '2026-06-30' })).toEqual({
    incomeMinor: 5000,
    spentMinor: 7000,
    netMinor: -2000,
  });
});

test('a search matches words of the source and the note', () => {
  const match = buildRow('incomes', { source: 'Café shifts', note: 'Tips' });
  const other = buildRow('incomes', { source: 'Café shifts' });

  expect(searchIncomes([match, other], 'tips CAFE')).toEqual([match]);
});

test('each recent source is suggested once, newest first', () => {
  const ledger = buildLedger({
    incomes: [
      { date: '2026-04-01', source: 'salary' },
      { date: '2026-05-01', source: 'Gift' },
      { date: '2026-06-01', source: 'Salary' },
    ],
  });

  expect(listRecentSources(ledger)).toEqual(['Salary', 'Gift']);
});
