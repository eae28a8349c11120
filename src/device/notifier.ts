import type { Instant } from '@waypurse/domain/calendar/instant';

/** The system repeats this text unchanged every day, so it carries no figures. */
export const BRIEFING_NOTIFICATION = {
  id: 'briefing',
  title: 'Your daily briefing',
  body: 'See how your month is going.',
};

export interface ReminderNotification {
  id: string;
  reminderId: string;
  title: string;
  body: string;
  /** When the notification is shown. */
  dueAt: Instant;
}

export interface NotificationTap {
  /** Null for the daily briefing. */
  reminderId: string | null;
}

/** Local notifications. Scheduling an id again replaces its notification. */
export interface Notifier {
  hasPermission(): Promise<boolean>;
  /** Resolves with whether permission is granted. The system may answer without asking. */
  requestPermission(): Promise<boolean>;
  /** Opens the system's settings for this app. */
  openSettings(): Promise<void>;
  schedule(reminder: ReminderNotification): Promise<void>;
  /** Shows `BRIEFING_NOTIFICATION` every day at the local `time`, which is `HH:mm`. */
  scheduleDaily(time: string): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  cancel(id: string): Promise<void>;
  /** Removes every notification, scheduled or delivered. */
  clearAll(): Promise<void>;
  /**
   * First reports the last tap that no listener received, such as one that launched the app.
   * Returns a function that unsubscribes.
   */
  subscribeToTaps(listener: (tap: NotificationTap) => void): () => void;
}
