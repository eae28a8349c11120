import { buildLedger } from '../../test/support/ledger';
import {
  assertContributionAllowed,
  assertOpeningAmountAllowed,
  listMonthlyContributions,
} from './contributions';

const goalId = 'goal';
// 30.00 is saved.
const ledger = buildLedger({
  user: { monthStartDay: 25 },
  'savings-goals': [{ id: goalId, openingMinor: 5000 }],
  contributions: [
    { id: 'deposit', goalId, date: '2026-10-25', amountMinor: 10_000 },
    { id: 'withdrawal', goalId, date: '2027-01-06', amountMinor: -12_000 },
  ],
});

test.each([
  ['withdrawing everything', 'new', -3000],
  ['raising a withdrawal to everything', 'withdrawal', -15_000],
  ['deleting a withdrawal', 'withdrawal', 0],
])('%s is allowed', (_, id, amountMinor) => {
  expect(() => assertContributionAllowed(ledger, { id, goalId, amountMinor })).not.toThrow();
});

test.each([
  ['withdrawing more than is saved', 'new', -3001, '£0.01'],
  ['lowering a contribution that was withdrawn', 'deposit', 6000, '£10.00'],
  ['deleting a contribution that was withdrawn', 'deposit', 0, '£70.00'],
])('%s is refused', (_, id, amountMinor, deficit) => {
  expect(() => assertContributionAllowed(ledger, { id, goalId, amountMinor })).toThrow(
    `amountMinor: Withdrawals would be ${deficit} more than you’ve saved`,
  );
});

test('lowering an opening amount that was withdrawn is refused', () => {
  expect(() => assertOpeningAmountAllowed(ledger, goalId, 1999)).toThrow('openingMinor');
});

test('the chart has six periods, with zero for those without a contribution', () => {
  const totals = listMonthlyContributions(ledger, goalId, '2026-12');

  expect(totals.map(({ totalMinor }) => totalMinor)).toEqual([0, 0, 0, 10_000, 0, -12_000]);
});
