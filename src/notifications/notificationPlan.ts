import { addDays, getLocalDay } from '@waypurse/domain/calendar/day';
import { formatDay } from '@waypurse/domain/calendar/format';
import { combineDayAndTime, getLocalTime, type Instant } from '@waypurse/domain/calendar/instant';
import { memoizeByIdentity } from '@waypurse/domain/collections/maps';
import type { Reminder } from '@waypurse/domain/records/schema';
import { compareStrings, formatCount } from '@waypurse/domain/text/text';

import type { ReminderNotification } from '@/device/notifier';

/** iOS keeps 64 scheduled notifications, and the briefing takes one. */
const MAX_NOTIFICATION_COUNT = 60;

// The phone's lock screen shows these texts, so none includes an amount.
const DUE_MESSAGES: Record<Reminder['type'], string> = {
  bill: 'This bill is due today.',
  subscription: 'This subscription renews today.',
  renewal: 'This renewal is due today.',
  appointment: 'It’s time for your appointment.',
  vehicle_service: 'This service is due today.',
  travel: 'Your travel plan is for today.',
  task: 'This task is due now.',
};

const listNotifications = memoizeByIdentity((reminder: Reminder): ReminderNotification[] => {
  const { id, title, dueAt, warnDaysBefore } = reminder;
  if (reminder.status !== 'pending' || reminder.isIncome || dueAt === null) return [];

  const body = reminder.autoPay ? 'This pays itself today.' : DUE_MESSAGES[reminder.type];
  const dueNotification = { id: `due.${id}`, reminderId: id, title, body, dueAt };
  if (warnDaysBefore === null) return [dueNotification];

  const dueDay = getLocalDay(dueAt);
  const warningDay = addDays(dueDay, -warnDaysBefore);
  const warning = {
    ...dueNotification,
    id: `warning.${id}`,
    body: `Due in ${formatCount(warnDaysBefore, 'day')}, on ${formatDay(dueDay, warningDay)}.`,
    dueAt: combineDayAndTime(warningDay, getLocalTime(dueAt)),
  };
  return [warning, dueNotification];
});

/** The soonest notifications after `now`, as many as the system can hold. */
export function planNotifications(
  reminders: readonly Reminder[],
  now: Instant,
): ReminderNotification[] {
  return reminders
    .flatMap(listNotifications)
    .filter((notification) => notification.dueAt > now)
    .sort(
      (left, right) => compareStrings(left.dueAt, right.dueAt) || compareStrings(left.id, right.id),
    )
    .slice(0, MAX_NOTIFICATION_COUNT);
}
