import { applyChanges } from '../../test/support/ledger';
import {
  buildSeries,
  completePending,
  getInstant,
  listPending,
  listPendingDays,
  NOW,
  REMINDER_ID,
  TODAY,
} from '../../test/support/reminders';
import { buildReminderSave } from './editing';
import { buildSnooze } from './rescheduling';

function editPending(ledger, values) {
  return applyChanges(
    ledger,
    buildReminderSave(ledger, listPending(ledger)[0].id, values, TODAY),
    NOW,
  );
}

test('a new date moves the rest of the series', () => {
  const ledger = editPending(completePending(buildSeries()), { dueAt: getInstant('2027-04-12') });
  expect(listPendingDays(completePending(ledger))).toEqual(['2027-05-12']);
});

test('a new interval counts from the edited occurrence', () => {
  const ledger = editPending(completePending(buildSeries()), { repeatInterval: 3 });
  expect(listPendingDays(completePending(ledger))).toEqual(['2027-07-05']);
});

test('a new time in February keeps a series on the 31st', () => {
  const february = completePending(buildSeries({ dueAt: getInstant('2027-01-31') }));
  const ledger = editPending(february, { dueAt: getInstant('2027-02-28', '18:00') });
  expect(listPending(completePending(ledger))).toMatchObject([
    { dueAt: getInstant('2027-03-31', '18:00') },
  ]);
});

test('a new title on a snoozed occurrence does not move the series', () => {
  const before = buildSeries();
  const snoozed = applyChanges(before, buildSnooze(before, REMINDER_ID, 7, NOW), NOW);
  expect(listPendingDays(completePending(editPending(snoozed, { title: 'Rent' })))).toEqual([
    '2027-04-05',
  ]);
});

test.each([
  [{ autoPay: true, expectedAmountMinor: null }, 'expectedAmountMinor: Enter the amount'],
  [{ dueMileage: 48_000 }, 'dueMileage: Needs a vehicle'],
  [{ repeatUntil: '2027-04-04' }, 'repeatUntil: Can’t be before the due date'],
  [{ repeatCount: 1 }, 'repeatCount: Must be at least 2'],
])('%j is refused on the second occurrence', (values, message) => {
  expect(() => editPending(completePending(buildSeries()), values)).toThrow(message);
});
