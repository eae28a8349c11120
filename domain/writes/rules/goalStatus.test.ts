import { randomUUID } from 'node:crypto';

import {
  applyActions,
  applyChanges,
  buildLedger,
  stampChanges,
} from '../../../test/support/ledger';
import { findRow } from '../../ledger/ledger';
import { createRow, deleteRow, updateRow } from '../changes';

const goalId = randomUUID();
const contributionId = randomUUID();

function buildGoalLedger(status, savedMinor) {
  return buildLedger({
    'savings-goals': [{ id: goalId, targetMinor: 1000, status }],
    contributions: [{ id: contributionId, goalId, amountMinor: savedMinor }],
  });
}

function addContribution(amountMinor) {
  return createRow('contributions', randomUUID(), { goalId, date: '2027-01-08', amountMinor });
}

function updateGoal(values) {
  return updateRow('savings-goals', goalId, values);
}

function getStatus(ledger) {
  return findRow(ledger, 'savings-goals', goalId).status;
}

test.each([
  ['a contribution just short of the target', addContribution(399), 'active'],
  ['a contribution that reaches the target', addContribution(400), 'completed'],
  ['a lower target', updateGoal({ targetMinor: 600 }), 'completed'],
  ['an opening amount that reaches the target', updateGoal({ openingMinor: 400 }), 'completed'],
  ['a write that claims completion', updateGoal({ status: 'completed' }), 'active'],
])('an active goal after %s', (_, change, expectedStatus) => {
  expect(getStatus(applyChanges(buildGoalLedger('active', 600), [change]))).toBe(expectedStatus);
});

test.each([
  ['a withdrawal', addContribution(-1)],
  ['a deleted contribution', deleteRow('contributions', contributionId)],
  ['a higher target', updateGoal({ targetMinor: 1001 })],
])('%s reopens a completed goal', (_, change) => {
  expect(getStatus(applyChanges(buildGoalLedger('completed', 1000), [change]))).toBe('active');
});

test('an archived goal stays archived when it reaches its target', () => {
  expect(getStatus(applyChanges(buildGoalLedger('archived', 600), [addContribution(400)]))).toBe(
    'archived',
  );
});

test('restoring a reached goal completes it', () => {
  const ledger = applyChanges(buildGoalLedger('archived', 1000), [
    updateGoal({ status: 'active' }),
  ]);

  expect(getStatus(ledger)).toBe('completed');
});

test('contributions from two offline phones complete a goal together', () => {
  const ledger = buildGoalLedger('active', 600);
  const actions = [200, 200].map((amountMinor) =>
    stampChanges(ledger, [addContribution(amountMinor)]),
  );

  expect(getStatus(applyActions(ledger, ...actions))).toBe('completed');
});
