import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';

import { useDevice } from '@/device/DeviceContext';

/** Opens what a tapped notification is about. The Notifier holds a tap until this is mounted. */
export function NotificationTapHandler(): ReactNode {
  const navigation = useNavigation();
  const { notifier } = useDevice();

  useEffect(
    () =>
      notifier.subscribeToTaps(({ reminderId }) => {
        if (reminderId === null) navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
        else navigation.navigate('Reminders', { id: reminderId });
      }),
    [navigation, notifier],
  );

  return null;
}
