import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { openSheet } from '@/components/overlays/overlayStore';
import { useRow } from '@/data/ledger';
import type { StackParams } from '@/navigation/params';

import { ReminderSheet } from './ReminderSheet';

/** Opens the reminder that a link names, and clears the param so that the same link works again. */
export function useLinkedReminder(id: string | undefined): void {
  const navigation = useNavigation<NavigationProp<StackParams, 'Reminders'>>();
  const reminder = useRow('reminders', id);
  useEffect(() => {
    if (!reminder) return;
    openSheet(ReminderSheet, { reminder });
    navigation.setParams({ id: undefined });
  }, [navigation, reminder]);
}
