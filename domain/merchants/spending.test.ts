import { buildLedger } from '../../test/support/ledger';
import { ALL_TIME } from '../calendar/day';
import { rankMerchants } from './spending';

function rankExpenses(expenses) {
  const ledger = buildLedger({
    expenses: expenses.map((values) => ({ merchant: 'Grocer', ...values })),
  });
  return rankMerchants(ledger, ALL_TIME);
}

test('merchants are ranked by total, not by visits', () => {
  expect(rankExpenses([{}, {}, { merchant: 'Garage', amountMinor: 9000 }])).toMatchObject([
    { name: 'Garage', totalMinor: 9000 },
    { name: 'Grocer', totalMinor: 2000 },
  ]);
});

test('a refund lowers the total, and is not a visit', () => {
  expect(rankExpenses([{ amountMinor: 5000 }, { kind: 'refund' }])).toMatchObject([
    { totalMinor: 4000, visitCount: 1, averageMinor: 4000 },
  ]);
});

test('the parts of a split are one visit', () => {
  expect(rankExpenses([{ splitId: 'split' }, { splitId: 'split' }, {}])).toMatchObject([
    { totalMinor: 3000, visitCount: 2, averageMinor: 1500 },
  ]);
});

test('a merchant with only a refund has no average', () => {
  expect(rankExpenses([{ kind: 'refund' }])).toMatchObject([
    { totalMinor: -1000, averageMinor: null },
  ]);
});
