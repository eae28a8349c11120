import { randomUUID } from 'node:crypto';

import {
  applyActions,
  applyChanges,
  buildLedger,
  stampChanges,
} from '../../../test/support/ledger';
import { createRow, deleteRow, updateRow } from '../changes';

const goalId = randomUUID();
const depositId = randomUUID();
const withdrawalId = randomUUID();
// 30.00 is saved.
const ledger = buildLedger({
  'savings-goals': [{ id: goalId, openingMinor: 5000 }],
  contributions: [
    { id: depositId, goalId, amountMinor: 10_000 },
    { id: withdrawalId, goalId, amountMinor: -12_000 },
  ],
});

function addWithdrawal(amountMinor) {
  return createRow('contributions', randomUUID(), {
    goalId,
    date: '2027-01-08',
    amountMinor: -amountMinor,
  });
}

test.each([
  ['withdrawing everything', addWithdrawal(3000)],
  ['deleting a withdrawal', deleteRow('contributions', withdrawalId)],
  ['deleting the goal', deleteRow('savings-goals', goalId)],
])('%s is allowed', (_, change) => {
  expect(() => applyChanges(ledger, [change])).not.toThrow();
});

test.each([
  ['withdrawing more than is saved', addWithdrawal(3001)],
  ['lowering a withdrawn deposit', updateRow('contributions', depositId, { amountMinor: 6999 })],
  ['deleting a withdrawn deposit', deleteRow('contributions', depositId)],
])('%s is refused', (_, change) => {
  expect(() => applyChanges(ledger, [change])).toThrow('amountMinor: Withdrawals would be more');
});

test('lowering an opening amount that was withdrawn is refused', () => {
  const change = updateRow('savings-goals', goalId, { openingMinor: 1999 });

  expect(() => applyChanges(ledger, [change])).toThrow('openingMinor: Withdrawals would be more');
});

test('of two offline withdrawals that together exceed the savings, the second is refused', () => {
  const [first, second] = [2000, 2000].map((amountMinor) =>
    stampChanges(ledger, [addWithdrawal(amountMinor)]),
  );
  const afterFirst = applyActions(ledger, first);

  expect(() => applyActions(afterFirst, second)).toThrow('Withdrawals would be more');
});
