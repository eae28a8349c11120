import { applyChanges } from '../../test/support/ledger';
import {
  buildSeries,
  completePending,
  getInstant,
  listPending,
  NOW,
  REMINDER_ID,
  TODAY,
} from '../../test/support/reminders';
import { buildReschedule, buildSnooze } from './rescheduling';

function snoozeFirst(ledger, dayCount = 1) {
  return applyChanges(ledger, buildSnooze(ledger, REMINDER_ID, dayCount, NOW), NOW);
}

function rescheduleFirst(ledger) {
  const dueAt = getInstant('2027-03-20', '18:00');
  return applyChanges(ledger, buildReschedule(ledger, REMINDER_ID, dueAt, TODAY), NOW);
}

test('a snooze counts from now when the reminder is overdue', () => {
  const ledger = snoozeFirst(buildSeries({ dueAt: getInstant('2027-03-01') }));
  expect(listPending(ledger)).toMatchObject([{ dueAt: getInstant('2027-03-06', '12:00') }]);
});

test('a snooze counts from dueAt, in local time, when the reminder is upcoming', () => {
  const ledger = snoozeFirst(buildSeries({ dueAt: getInstant('2027-03-25') }), 7);
  expect(listPending(ledger)).toMatchObject([{ dueAt: getInstant('2027-04-01') }]);
});

test('rescheduling sets dueAt', () => {
  expect(listPending(rescheduleFirst(buildSeries()))).toMatchObject([
    { dueAt: getInstant('2027-03-20', '18:00') },
  ]);
});

describe.each([
  ['snoozing', snoozeFirst],
  ['rescheduling', rescheduleFirst],
])('%s', (_name, moveFirst) => {
  test('resets pushSent', () => {
    expect(listPending(moveFirst(buildSeries({ pushSent: true })))).toMatchObject([
      { pushSent: false },
    ]);
  });

  test('leaves the next occurrence on the series’ day and time', () => {
    const ledger = completePending(moveFirst(buildSeries({ dueAt: getInstant('2027-03-01') })));
    expect(listPending(ledger)).toMatchObject([{ dueAt: getInstant('2027-04-01') }]);
  });
});
