import { useQuery } from '@tanstack/react-query';

import { useLocalValue } from '@/data/localValues';
import { useDevice } from '@/device/DeviceContext';

const IS_ENABLED = { name: 'notificationsEnabled', defaultValue: true };
// Android reports the same status before the first request as after one refusal.
const WAS_REQUESTED = { name: 'notificationPermissionRequested', defaultValue: false };

/** `off` is the user's choice in the app, and `denied` their choice in the system. */
type NotificationStatus = 'loading' | 'off' | 'notRequested' | 'denied' | 'on';

interface NotificationSettings {
  status: NotificationStatus;
  /** Also asks the system for permission. */
  enableNotifications(): Promise<void>;
  disableNotifications(): Promise<void>;
  openSystemSettings(): Promise<void>;
  refreshPermission(): Promise<unknown>;
}

/** Whether this phone shows the account's notifications. */
export function useNotificationSettings(): NotificationSettings {
  const { notifier } = useDevice();
  const [isEnabled, setIsEnabled] = useLocalValue(IS_ENABLED);
  const [wasRequested, setWasRequested] = useLocalValue(WAS_REQUESTED);
  const { data: isGranted, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifier.hasPermission(),
    staleTime: Infinity,
  });

  function getStatus(): NotificationStatus {
    if (!isEnabled) return 'off';
    if (isGranted === undefined) return 'loading';
    if (isGranted) return 'on';
    return wasRequested ? 'denied' : 'notRequested';
  }

  async function enableNotifications(): Promise<void> {
    await notifier.requestPermission();
    await refetch();
    await setWasRequested(true);
    await setIsEnabled(true);
  }

  async function openSystemSettings(): Promise<void> {
    await notifier.openSettings();
    await refetch();
  }

  return {
    status: getStatus(),
    enableNotifications,
    disableNotifications: () => setIsEnabled(false),
    openSystemSettings,
    refreshPermission: refetch,
  };
}
