import { MILLISECONDS_PER_DAY } from '@waypurse/domain/calendar/day';
import { toInstant } from '@waypurse/domain/calendar/instant';

import { buildRow } from '../../test/support/ledger';
import { TestNotifier } from '../../test/support/TestNotifier';
import { NotificationScheduler } from './NotificationScheduler';

const START_TIME = Date.parse('2027-01-08T12:00:00.000Z');

let notifier: TestNotifier;
let scheduler: NotificationScheduler;

/** One reminder a day, from tomorrow. */
function buildReminders(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildRow('reminders', { dueAt: toInstant(START_TIME + (index + 1) * MILLISECONDS_PER_DAY) }),
  );
}

const listIds = (reminders) => reminders.map((reminder) => reminder.id);
const listScheduledReminderIds = () =>
  [...notifier.scheduled.values()].flatMap(({ reminderId }) => reminderId ?? []);

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
  notifier = new TestNotifier();
  scheduler = new NotificationScheduler(notifier);
});
afterEach(() => jest.useRealTimers());

test('of 90 reminders, the soonest 60 and the briefing are scheduled, within iOS’s 64', async () => {
  const reminders = buildReminders(90);

  await scheduler.updateSchedule(reminders.toReversed(), '08:00');

  expect(listScheduledReminderIds()).toEqual(listIds(reminders.slice(0, 60)));
  expect(notifier.scheduled.size).toBe(61);
});

test('of 90 reminders, later ones are scheduled as earlier ones are delivered', async () => {
  const reminders = buildReminders(90);
  await scheduler.updateSchedule(reminders, '08:00');
  jest.advanceTimersByTime(10 * MILLISECONDS_PER_DAY);
  await notifier.deliverDueNotifications();

  await scheduler.updateSchedule(reminders, '08:00');

  expect(listScheduledReminderIds()).toEqual(listIds(reminders.slice(10, 70)));
});

test('only a changed reminder is scheduled again', async () => {
  const [first, second] = buildReminders(2);
  await scheduler.updateSchedule([first, second], '08:00');
  jest.spyOn(notifier, 'schedule');
  jest.spyOn(notifier, 'scheduleDaily');

  await scheduler.updateSchedule([{ ...first }, { ...second, title: 'Gas' }], '08:00');

  expect(notifier.schedule.mock.calls).toMatchObject([[{ title: 'Gas' }]]);
  expect(notifier.scheduleDaily).not.toHaveBeenCalled();
});

test('a reminder that is done is cancelled', async () => {
  const [reminder] = buildReminders(1);
  await scheduler.updateSchedule([reminder], null);

  await scheduler.updateSchedule([{ ...reminder, status: 'done' }], null);

  expect(listScheduledReminderIds()).toEqual([]);
});

test('a notification that is due but not yet delivered is not cancelled', async () => {
  const reminders = buildReminders(1);
  await scheduler.updateSchedule(reminders, null);
  jest.advanceTimersByTime(MILLISECONDS_PER_DAY);

  await scheduler.updateSchedule(reminders, null);

  expect(listScheduledReminderIds()).toEqual(listIds(reminders));
});

test('an obsolete notification from before a restart is cancelled', async () => {
  await scheduler.updateSchedule(buildReminders(1), null);

  await new NotificationScheduler(notifier).updateSchedule([], null);

  expect(listScheduledReminderIds()).toEqual([]);
});

test('a failed request does not block the others, and the next update repeats it', async () => {
  const [first, second] = buildReminders(2);
  jest.spyOn(notifier, 'schedule').mockRejectedValueOnce(new Error('Failed to schedule'));

  await scheduler.updateSchedule([first, second], null);
  expect(listScheduledReminderIds()).toEqual([second.id]);

  await scheduler.updateSchedule([first, second], null);
  expect(listScheduledReminderIds()).toEqual([second.id, first.id]);
});

test('the briefing follows a new briefingTime', async () => {
  await scheduler.updateSchedule([], '08:00');

  await scheduler.updateSchedule([], '19:30');

  expect([...notifier.scheduled.values()]).toMatchObject([{ dailyTime: '19:30' }]);
});

test('clearing waits for an update in progress', async () => {
  void scheduler.updateSchedule(buildReminders(3), '08:00');

  await scheduler.clearNotifications();

  expect(notifier.scheduled.size).toBe(0);
});
