import type { Device } from '@/device/device';
import { wipeUserFiles } from '@/files/localCopies';
import { getScheduler } from '@/notifications/NotificationScheduler';

import { removeLock } from './storedLock';

/** Removes what the user has on this phone outside the key-value storage. */
export async function wipeDeviceData(device: Device, userId: string): Promise<void> {
  await wipeUserFiles(device.files, userId);
  await getScheduler(device.notifier).clearNotifications();
  // Last, so that a session whose wipe is interrupted still starts locked.
  await removeLock(device.secrets, userId);
}
