import { type Instant, toInstant } from '@waypurse/domain/calendar/instant';
import { memoizeByIdentity } from '@waypurse/domain/collections/maps';
import type { Reminder } from '@waypurse/domain/records/schema';
import { shallow } from 'zustand/shallow';

import { BRIEFING_NOTIFICATION, type Notifier, type ReminderNotification } from '@/device/notifier';
import { Mutex } from '@/sync/Mutex';

import { planNotifications } from './notificationPlan';

type NotificationRequest = ReminderNotification | { id: string; time: string };

/** By id. A request that an earlier process made is null, because its content is unknown. */
type ScheduledRequests = Map<string, NotificationRequest | null>;

function isPast(request: NotificationRequest | null, now: Instant): boolean {
  return request !== null && 'dueAt' in request && request.dueAt <= now;
}

/**
 * Keeps the Notifier's schedule equal to the ledger's, changing only what differs. The first update
 * schedules everything, because a force stop on Android clears alarms that are still listed.
 */
export class NotificationScheduler {
  private readonly mutex = new Mutex();
  private scheduled: ScheduledRequests | null = null;

  constructor(private readonly notifier: Notifier) {}

  /** A null `briefingTime` cancels the briefing. */
  updateSchedule(reminders: readonly Reminder[], briefingTime: string | null): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const now = toInstant(Date.now());
      const requests: NotificationRequest[] = planNotifications(reminders, now);
      if (briefingTime !== null)
        requests.push({ id: BRIEFING_NOTIFICATION.id, time: briefingTime });
      const requestIds = new Set(requests.map((request) => request.id));
      const scheduled = await this.loadScheduled();

      for (const [id, request] of scheduled) {
        if (requestIds.has(id)) continue;
        // The system can deliver late, and cancelling a past request would lose it.
        if (!isPast(request, now)) await this.notifier.cancel(id);
        scheduled.delete(id);
      }

      const changed = requests.filter((request) => !shallow(request, scheduled.get(request.id)));
      // A request that fails is not recorded, so the next update repeats it.
      await Promise.allSettled(
        changed.map(async (request) => {
          await this.sendRequest(request);
          scheduled.set(request.id, request);
        }),
      );
    });
  }

  clearNotifications(): Promise<void> {
    return this.mutex.runExclusive(() => {
      this.scheduled = null;
      return this.notifier.clearAll();
    });
  }

  private async loadScheduled(): Promise<ScheduledRequests> {
    this.scheduled ??= new Map((await this.notifier.listScheduledIds()).map((id) => [id, null]));
    return this.scheduled;
  }

  private sendRequest(request: NotificationRequest): Promise<void> {
    return 'time' in request
      ? this.notifier.scheduleDaily(request.time)
      : this.notifier.schedule(request);
  }
}

export const getScheduler = memoizeByIdentity(
  (notifier: Notifier) => new NotificationScheduler(notifier),
);
