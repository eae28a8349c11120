import { applyChanges, buildLedger } from '../../test/support/ledger';
import {
  buildSeries,
  completePending,
  getInstant,
  NOW,
  REMINDER_ID,
  TODAY,
} from '../../test/support/reminders';
import { findRow } from '../ledger/ledger';
import { buildReschedule, buildSnooze } from './rescheduling';
import { countBillsByTimeliness, getBillTimeliness } from './timeliness';

const TOMORROW = '2027-03-06';

function getTimeliness(ledger, today = TOMORROW) {
  return getBillTimeliness(findRow(ledger, 'reminders', REMINDER_ID), today);
}

test.each([
  [TODAY, '23:59', 'on_time'],
  [TOMORROW, '00:00', 'late'],
])('a bill due 5 March and done on %s at %s is %s', (day, time, expected) => {
  expect(getTimeliness(completePending(buildSeries(), {}, getInstant(day, time)))).toBe(expected);
});

test('the day that the user says they paid decides', () => {
  expect(getTimeliness(completePending(buildSeries(), { date: TODAY }, getInstant(TOMORROW)))).toBe(
    'on_time',
  );
});

test.each([
  [TODAY, null],
  [TOMORROW, 'late'],
])('on %s, an unpaid bill due 5 March is %s', (today, expected) => {
  expect(getTimeliness(buildSeries(), today)).toBe(expected);
});

test.each([{ status: 'dismissed' }, { isIncome: true }, { type: 'task' }])(
  '%j does not count',
  (values) => {
    expect(getTimeliness(buildSeries(values))).toBeNull();
  },
);

test('a snooze does not move the deadline', () => {
  const before = buildSeries();
  const snoozed = applyChanges(before, buildSnooze(before, REMINDER_ID, 7, NOW), NOW);
  expect(getTimeliness(completePending(snoozed, {}, getInstant(TOMORROW)))).toBe('late');
});

test.each([
  [TODAY, 'on_time'],
  [TOMORROW, 'late'],
])('a bill due 5 March, rescheduled on %s and paid on its new date, is %s', (today, expected) => {
  const before = buildSeries();
  const dueAt = getInstant('2027-03-20');
  const moved = applyChanges(before, buildReschedule(before, REMINDER_ID, dueAt, today), NOW);
  expect(getTimeliness(completePending(moved, {}, dueAt))).toBe(expected);
});

test('only bills due within the range are counted', () => {
  const dueAt = getInstant('2027-03-01');
  const ledger = buildLedger({
    reminders: [
      { dueAt, status: 'done', completedAt: dueAt },
      { dueAt },
      { dueAt: getInstant('2027-02-28') },
    ],
  });
  expect(countBillsByTimeliness(ledger, { start: '2027-03-01', end: TODAY }, TODAY)).toEqual({
    onTimeCount: 1,
    lateCount: 1,
  });
});
