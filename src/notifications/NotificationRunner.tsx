import { type ReactNode, useEffect } from 'react';

import { useNow } from '@/data/clock';
import { subscribeToForeground } from '@/data/foreground';
import { useRows, useUser } from '@/data/ledger';
import { useDevice } from '@/device/DeviceContext';

import { getScheduler } from './NotificationScheduler';
import { useNotificationSettings } from './useNotificationSettings';

/** Updates the schedule when a reminder or setting changes, and tops it up as time passes. */
export function NotificationRunner(): ReactNode {
  const scheduler = getScheduler(useDevice().notifier);
  const reminders = useRows('reminders');
  const { briefingTime } = useUser();
  const { status, refreshPermission } = useNotificationSettings();
  const now = useNow();

  useEffect(() => subscribeToForeground(refreshPermission), [refreshPermission]);

  useEffect(() => {
    if (status === 'loading') return;
    const update =
      status === 'on'
        ? scheduler.updateSchedule(reminders, briefingTime)
        : scheduler.updateSchedule([], null);
    // `now` changes each minute, which repeats a failed update.
    update.catch(() => {});
  }, [scheduler, status, reminders, briefingTime, now]);

  return null;
}
