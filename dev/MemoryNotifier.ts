import { addDays, getLocalDay } from '@waypurse/domain/calendar/day';
import { combineDayAndTime, type Instant, toInstant } from '@waypurse/domain/calendar/instant';
import { createStore } from 'zustand';

import {
  BRIEFING_NOTIFICATION,
  type NotificationTap,
  type Notifier,
  type ReminderNotification,
} from '@/device/notifier';

export type MemoryNotification = Omit<ReminderNotification, 'reminderId'> & NotificationTap;

function getNextOccurrence(time: string): Instant {
  const today = getLocalDay(Date.now());
  const instant = combineDayAndTime(today, time);
  return instant > toInstant(Date.now()) ? instant : combineDayAndTime(addDays(today, 1), time);
}

/** A Notifier that keeps its schedule in memory. A subclass decides how permission is given. */
export abstract class MemoryNotifier implements Notifier {
  readonly scheduled = new Map<string, MemoryNotification & { dailyTime?: string }>();
  readonly delivered = createStore<readonly MemoryNotification[]>(() => []);
  private tapListener: ((tap: NotificationTap) => void) | null = null;
  private unreportedTap: NotificationTap | null = null;

  abstract hasPermission(): Promise<boolean>;
  abstract requestPermission(): Promise<boolean>;
  abstract openSettings(): Promise<void>;

  async schedule(reminder: ReminderNotification): Promise<void> {
    this.scheduled.set(reminder.id, reminder);
  }

  async scheduleDaily(time: string): Promise<void> {
    this.scheduled.set(BRIEFING_NOTIFICATION.id, {
      ...BRIEFING_NOTIFICATION,
      reminderId: null,
      dueAt: getNextOccurrence(time),
      dailyTime: time,
    });
  }

  async listScheduledIds(): Promise<string[]> {
    return [...this.scheduled.keys()];
  }

  async cancel(id: string): Promise<void> {
    this.scheduled.delete(id);
  }

  async clearAll(): Promise<void> {
    this.scheduled.clear();
    this.delivered.setState([], true);
  }

  subscribeToTaps(listener: (tap: NotificationTap) => void): () => void {
    this.tapListener = listener;
    if (this.unreportedTap) listener(this.unreportedTap);
    this.unreportedTap = null;
    return () => {
      this.tapListener = null;
    };
  }

  /** Delivers each notification whose `dueAt` the clock has passed. */
  async deliverDueNotifications(): Promise<void> {
    const now = toInstant(Date.now());
    for (const notification of [...this.scheduled.values()]) {
      if (notification.dueAt > now) continue;
      this.scheduled.delete(notification.id);
      this.dismissNotification(notification);
      this.delivered.setState((others) => [notification, ...others], true);
      if (notification.dailyTime) await this.scheduleDaily(notification.dailyTime);
    }
  }

  tapNotification(notification: MemoryNotification): void {
    this.dismissNotification(notification);
    if (this.tapListener) this.tapListener(notification);
    else this.unreportedTap = notification;
  }

  dismissNotification({ id }: MemoryNotification): void {
    this.delivered.setState((current) => current.filter((other) => other.id !== id), true);
  }
}
