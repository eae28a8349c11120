import type { ReactNode } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { reportOutcome } from '@/components/feedback/failure';
import { useRows } from '@/data/ledger';
import { useNotificationSettings } from '@/notifications/useNotificationSettings';

/** Says that this phone lacks permission to notify. It renders nothing otherwise. */
export function NotificationBanner(): ReactNode {
  const { status, enableNotifications, openSystemSettings } = useNotificationSettings();
  const reminders = useRows('reminders');

  if (status === 'denied') {
    return (
      <Banner
        tone="warning"
        icon="bell-off"
        title="Notifications are off"
        message="Your phone is blocking them, so you’ll only see what’s due when you open Waypurse."
        action={{
          label: 'Open phone settings',
          onPress: () => reportOutcome(openSystemSettings()),
        }}
      />
    );
  }
  // Reminders that were made on another phone arrive without this one having been asked.
  if (status === 'notRequested' && reminders.some((reminder) => reminder.status === 'pending')) {
    return (
      <Banner
        icon="bell-ring"
        message="Get an alert on this phone when something is due."
        action={{
          label: 'Turn on notifications',
          onPress: () => reportOutcome(enableNotifications()),
        }}
      />
    );
  }
  return null;
}
