import { DeviceEventEmitter, Platform } from 'react-native';

import { getNativeModule } from '../test/phone/support/nativeModules';
import { createNotifier } from './notifier';

// The preset reports Expo Go, in which the library warns on import.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

// Only the native modules are mocked, so the library's own JavaScript runs.
const permissions = getNativeModule('ExpoNotificationPermissionsModule');
const scheduler = getNativeModule('ExpoNotificationScheduler');
const presenter = getNativeModule('ExpoNotificationPresenter');
const channels = getNativeModule('ExpoNotificationChannelManager');
const emitter = getNativeModule('ExpoNotificationsEmitter');

const notifier = createNotifier();

/** Android serializes a notification's data as JSON text. */
function buildResponse(data?: object) {
  const content = Platform.OS === 'android' ? { dataString: JSON.stringify(data) } : { data };
  return { notification: { request: { identifier: 'id', content } } };
}

beforeEach(() => {
  permissions.getPermissionsAsync = jest.fn();
  permissions.requestPermissionsAsync = jest.fn();
  scheduler.scheduleNotificationAsync = jest.fn();
  scheduler.cancelAllScheduledNotificationsAsync = jest.fn();
  presenter.dismissAllNotificationsAsync = jest.fn();
  channels.setNotificationChannelAsync = jest.fn();
  emitter.getLastNotificationResponse = jest.fn(() => null);
  emitter.clearLastNotificationResponse = () =>
    emitter.getLastNotificationResponse.mockReturnValue(null);
});

test.each([
  ['iOS, not determined', { status: 'undetermined', ios: { status: 0 } }, false],
  ['iOS, denied', { status: 'denied', ios: { status: 1 } }, false],
  ['iOS, authorized', { status: 'granted', ios: { status: 2 } }, true],
  ['iOS, provisional', { status: 'undetermined', ios: { status: 3 } }, true],
  ['Android, undetermined', { granted: false, status: 'undetermined' }, false],
  ['Android, denied', { granted: false, status: 'denied' }, false],
  ['Android, granted', { granted: true, status: 'granted' }, true],
  ['Android, granted but disabled', { granted: true, status: 'denied' }, false],
])('reads the permission of %s', async (_name, response, expected) => {
  permissions.getPermissionsAsync.mockResolvedValue(response);
  permissions.requestPermissionsAsync.mockResolvedValue(response);

  expect(await notifier.hasPermission()).toBe(expected);
  expect(await notifier.requestPermission()).toBe(expected);
});

test('a rejected permission request is a denial', async () => {
  permissions.requestPermissionsAsync.mockRejectedValue(new Error('Not allowed'));

  expect(await notifier.requestPermission()).toBe(false);
});

test('only Android has channels, and they exist before the permission request', async () => {
  let channelIds;
  permissions.requestPermissionsAsync.mockImplementation(async () => {
    channelIds = channels.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return { status: 'granted' };
  });

  await notifier.requestPermission();

  expect(channelIds).toEqual(Platform.select({ ios: [], android: ['reminders', 'briefing'] }));
});

test('a reminder is scheduled at dueAt under its own id', async () => {
  const dueAt = '2027-03-05T09:00:00.000Z';

  await notifier.schedule({ id: 'due.1', reminderId: '1', title: 'Water', body: 'Due', dueAt });

  expect(scheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    'due.1',
    { title: 'Water', body: 'Due', sound: true, data: { reminderId: '1' } },
    { type: 'date', timestamp: Date.parse(dueAt), channelId: 'reminders' },
  );
});

test('the briefing has a daily trigger at its local time', async () => {
  await notifier.scheduleDaily('07:05');

  expect(scheduler.scheduleNotificationAsync).toHaveBeenCalledWith('briefing', expect.anything(), {
    type: 'daily',
    hour: 7,
    minute: 5,
    channelId: 'briefing',
  });
});

test('the scheduled ids are the system’s identifiers', async () => {
  scheduler.getAllScheduledNotificationsAsync = async () => [{ identifier: 'due.1', content: {} }];

  expect(await notifier.listScheduledIds()).toEqual(['due.1']);
});

test('clearing removes scheduled and delivered notifications', async () => {
  await notifier.clearAll();

  expect(scheduler.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(presenter.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test.each([
  [{ reminderId: '1' }, '1'],
  [undefined, null],
])('a tap with data %p reports a reminderId of %p', (data, reminderId) => {
  const listener = jest.fn();
  const unsubscribe = notifier.subscribeToTaps(listener);

  DeviceEventEmitter.emit('onDidReceiveNotificationResponse', buildResponse(data));
  unsubscribe();

  expect(listener.mock.calls).toEqual([[{ reminderId }]]);
});

test('the tap that launched the app is reported once', () => {
  const listener = jest.fn();
  emitter.getLastNotificationResponse.mockReturnValue(buildResponse({ reminderId: '1' }));

  notifier.subscribeToTaps(listener);
  notifier.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[{ reminderId: '1' }]]);
});
