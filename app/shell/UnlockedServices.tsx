import type { ReactNode } from 'react';

import { useLockState } from '@/auth/LockProvider';
import { ToastHost } from '@/components/feedback/ToastHost';
import { RejectionToasts } from '@/screens/not-saved/RejectionToasts';

import { NotificationTapHandler } from './NotificationTapHandler';

/** Whatever addresses the user unprompted, and so has to wait until the app is unlocked. */
export function UnlockedServices(): ReactNode {
  if (useLockState().status !== 'unlocked') return null;
  return (
    <>
      <ToastHost />
      <RejectionToasts />
      <NotificationTapHandler />
    </>
  );
}
