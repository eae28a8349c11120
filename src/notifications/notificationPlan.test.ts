import { REMINDER_TYPES } from '@waypurse/domain/records/tables/reminders';

import { buildRow } from '../../test/support/ledger';
import { planNotifications } from './notificationPlan';

const now = '2027-01-08T12:00:00.000Z';
const dueAt = '2027-04-20T08:00:00.000Z';

function planReminder(values = {}) {
  return planNotifications([buildRow('reminders', { dueAt, ...values })], now);
}

test('a pending reminder notifies at dueAt', () => {
  expect(planReminder({ title: 'Water' })).toMatchObject([{ title: 'Water', dueAt }]);
});

test.each([
  ['done', { status: 'done' }],
  ['dismissed', { status: 'dismissed' }],
  ['an income', { isIncome: true }],
  ['due by mileage alone', { dueAt: null, dueMileage: 48_000 }],
  ['already due', { dueAt: now }],
])('a reminder that is %s has no notification', (_name, values) => {
  expect(planReminder(values)).toEqual([]);
});

test('a warning comes warnDaysBefore earlier, at the same local time across a clock change', () => {
  expect(planReminder({ warnDaysBefore: 30 })).toMatchObject([
    { dueAt: '2027-03-21T09:00:00.000Z', body: 'Due in 30 days, on 20 Apr.' },
    { dueAt },
  ]);
});

test('a warning whose time has passed is dropped', () => {
  expect(planReminder({ warnDaysBefore: 365 })).toMatchObject([{ dueAt }]);
});

test.each(REMINDER_TYPES)('the notifications of a %s show no amount', (type) => {
  const notifications = planReminder({ type, expectedAmountMinor: 87_600, warnDaysBefore: 3 });

  expect(notifications.map(({ title, body }) => title + body)).toEqual([
    expect.not.stringContaining('876'),
    expect.not.stringContaining('876'),
  ]);
});
