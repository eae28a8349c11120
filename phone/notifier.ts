import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { BRIEFING_NOTIFICATION, type NotificationTap, type Notifier } from '@/device/notifier';

const REMINDER_CHANNEL_ID = 'reminders';
const BRIEFING_CHANNEL_ID = 'briefing';

/** Android asks for permission only once a channel exists. Repeating this changes nothing. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.setNotificationChannelAsync(BRIEFING_CHANNEL_ID, {
    name: 'Daily briefing',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** Not `granted`: Android can set it while notifications are disabled, and iOS omits provisional. */
function isGranted({ status, ios }: Notifications.NotificationPermissionsStatus): boolean {
  return (
    status === Notifications.PermissionStatus.GRANTED ||
    ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL
  );
}

function subscribeToTaps(listener: (tap: NotificationTap) => void): () => void {
  function reportResponse({ notification }: Notifications.NotificationResponse): void {
    // Otherwise the next subscriber would receive the same tap.
    Notifications.clearLastNotificationResponse();
    const reminderId = notification.request.content.data?.reminderId;
    listener({ reminderId: typeof reminderId === 'string' ? reminderId : null });
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) reportResponse(launchResponse);
  return () => subscription.remove();
}

export function createNotifier(): Notifier {
  // Without a handler, nothing is shown while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async hasPermission() {
      // Before Android 13, permission is granted without a request.
      await createChannels();
      return isGranted(await Notifications.getPermissionsAsync());
    },
    async requestPermission() {
      await createChannels();
      // iOS rejects when notifications are restricted for the app.
      return Notifications.requestPermissionsAsync().then(isGranted, () => false);
    },
    openSettings: () => Linking.openSettings(),
    async schedule({ id, reminderId, title, body, dueAt }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { reminderId } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: Date.parse(dueAt),
          channelId: REMINDER_CHANNEL_ID,
        },
      });
    },
    async scheduleDaily(time) {
      const { id, title, body } = BRIEFING_NOTIFICATION;
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DAILY,
          hour: Number(time.slice(0, 2)),
          minute: Number(time.slice(3)),
          channelId: BRIEFING_CHANNEL_ID,
        },
      });
    },
    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    async clearAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    subscribeToTaps,
  };
}
