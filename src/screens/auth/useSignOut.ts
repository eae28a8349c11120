import { formatCount } from '@waypurse/domain/text/text';
import { useState } from 'react';

import { useSession } from '@/auth/SessionProvider';
import { requestConfirmation } from '@/components/overlays/confirm';
import { useUploads } from '@/data/files';
import { useFlushQueue } from '@/data/sync';

function confirmSignOut(unsyncedCount: number): Promise<boolean> {
  if (unsyncedCount === 0) {
    return requestConfirmation({
      tone: 'brand',
      icon: 'logout',
      title: 'Sign out?',
      message: 'Your records are removed from this phone, and stay safe in your account.',
      confirmLabel: 'Sign out',
    });
  }
  return requestConfirmation({
    icon: 'cloud-alert',
    title: 'Sign out and lose changes?',
    message: `${formatCount(unsyncedCount, 'change')} on this phone couldn’t be synced, and will be lost.`,
    confirmLabel: 'Sign out anyway',
  });
}

/** Signs out after trying to sync, and after asking. */
export function useSignOut(): { signOut(): Promise<void>; isSyncing: boolean } {
  const session = useSession();
  const flushQueue = useFlushQueue();
  const uploads = useUploads();
  const [isSyncing, setIsSyncing] = useState(false);

  async function signOut(): Promise<void> {
    setIsSyncing(true);
    const unsyncedCount = (await flushQueue()) + uploads.length;
    setIsSyncing(false);
    if (await confirmSignOut(unsyncedCount)) await session.signOut();
  }

  return { signOut, isSyncing };
}
