import { applyChanges } from '../../test/support/ledger';
import {
  buildSeries,
  getInstant,
  listExpenseAmounts,
  listPendingDays,
  NOW,
  REMINDER_ID,
  TODAY,
} from '../../test/support/reminders';
import { findRow, listRows } from '../ledger/ledger';
import { buildAutoPay, listAutoPaysDue } from './autoPay';
import { buildUndo } from './completion';

function runAutoPay(ledger, now = NOW) {
  const [reminder] = listAutoPaysDue(ledger, now);
  if (!reminder) return ledger;
  return runAutoPay(applyChanges(ledger, buildAutoPay(ledger, reminder.id, now), now), now);
}

test.each([
  ['08:59', []],
  ['09:00', [5000]],
])('at %s, a bill due at 09:00 has paid %j', (time, expectedAmounts) => {
  const ledger = runAutoPay(buildSeries({ autoPay: true }), getInstant(TODAY, time));
  expect(listExpenseAmounts(ledger)).toEqual(expectedAmounts);
});

test('a bill without autoPay is left alone', () => {
  expect(listPendingDays(runAutoPay(buildSeries()))).toEqual([TODAY]);
});

test('after time away, each missed payment is logged on its own day', () => {
  const ledger = runAutoPay(buildSeries({ autoPay: true, dueAt: getInstant('2026-12-31') }));
  expect(listRows(ledger, 'expenses').map(({ date }) => date)).toEqual([
    '2026-12-31',
    '2027-01-31',
    '2027-02-28',
  ]);
  expect(listPendingDays(ledger)).toEqual(['2027-03-31']);
});

test('a backlog longer than one action is paid up to the end of its series', () => {
  const values = {
    autoPay: true,
    repeat: 'weekly',
    repeatCount: 120,
    dueAt: getInstant('2020-01-01'),
  };
  expect(listExpenseAmounts(runAutoPay(buildSeries(values)))).toHaveLength(120);
});

test('undoing an automatic payment skips that occurrence', () => {
  const paid = runAutoPay(buildSeries({ autoPay: true }));
  const ledger = runAutoPay(applyChanges(paid, buildUndo(paid, REMINDER_ID), NOW));
  expect(findRow(ledger, 'reminders', REMINDER_ID).status).toBe('dismissed');
  expect(listExpenseAmounts(ledger)).toEqual([]);
  expect(listPendingDays(ledger)).toEqual(['2027-04-05']);
});

test('a salary logs an income and no expense', () => {
  const ledger = runAutoPay(buildSeries({ isIncome: true, title: 'Salary' }));
  expect(listRows(ledger, 'incomes')).toMatchObject([
    { source: 'Salary', amountMinor: 5000, date: TODAY },
  ]);
  expect(listExpenseAmounts(ledger)).toEqual([]);
});
