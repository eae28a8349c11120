import { buildLedger } from '../../test/support/ledger';
import { listMonthlyContributions } from './contributions';

const goalId = 'goal';
const ledger = buildLedger({
  user: { monthStartDay: 25 },
  'savings-goals': [{ id: goalId, openingMinor: 5000 }],
  contributions: [
    { id: 'deposit', goalId, date: '2026-10-25', amountMinor: 10_000 },
    { id: 'withdrawal', goalId, date: '2027-01-06', amountMinor: -12_000 },
  ],
});

test('the chart has six periods, with zero for those without a contribution', () => {
  const totals = listMonthlyContributions(ledger, goalId, '2026-12');

  expect(totals.map(({ totalMinor }) => totalMinor)).toEqual([0, 0, 0, 10_000, 0, -12_000]);
});
