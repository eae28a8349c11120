import type { ReactNode } from 'react';

import { reportOutcome } from '@/components/feedback/failure';
import { Section } from '@/components/layout/Section';
import { openSheet } from '@/components/overlays/overlayStore';
import { TimeSheet } from '@/components/overlays/TimeSheet';
import { RowGroup } from '@/components/rows/RowGroup';
import { SettingsRow } from '@/components/rows/SettingsRow';
import { SwitchRow } from '@/components/rows/SwitchRow';
import { useUser } from '@/data/ledger';
import { useUserActions } from '@/data/user';
import { useNotificationSettings } from '@/notifications/useNotificationSettings';
import { NotificationBanner } from '@/screens/notifications/NotificationBanner';

export function NotificationSection(): ReactNode {
  const { briefingTime } = useUser();
  const { updateUser } = useUserActions();
  const { status, enableNotifications, disableNotifications } = useNotificationSettings();

  function openTimeSheet(): void {
    openSheet(TimeSheet, {
      title: 'Daily briefing time',
      value: briefingTime,
      onSelect: (time) => reportOutcome(updateUser('Daily briefing time', { briefingTime: time })),
    });
  }

  return (
    <Section title="Alerts" variant="label">
      <RowGroup>
        <SwitchRow
          icon="bell"
          title="Notifications"
          subtitle="Reminders and your briefing"
          value={status === 'on' || status === 'denied'}
          onChange={(isOn) => reportOutcome(isOn ? enableNotifications() : disableNotifications())}
        />
        <SettingsRow
          icon="weather-sunset-up"
          title="Daily briefing"
          value={briefingTime}
          onPress={openTimeSheet}
        />
      </RowGroup>
      {status === 'denied' && <NotificationBanner />}
    </Section>
  );
}
