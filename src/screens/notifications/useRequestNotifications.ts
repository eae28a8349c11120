import { reportOutcome } from '@/components/feedback/failure';
import { useNotificationSettings } from '@/notifications/useNotificationSettings';

/** Returns a function to call once a reminder is saved. It asks for permission the first time. */
export function useRequestNotifications(): () => void {
  const { status, enableNotifications } = useNotificationSettings();
  return () => {
    if (status === 'notRequested') void reportOutcome(enableNotifications());
  };
}
