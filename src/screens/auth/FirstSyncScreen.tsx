import type { ReactNode } from 'react';

import { useSession } from '@/auth/SessionProvider';
import { ErrorState } from '@/components/feedback/ErrorState';
import { LoadingState } from '@/components/feedback/LoadingState';
import { type SyncStatus, useSyncStatus } from '@/data/sync';

const FAILURE_ADVICE: Record<NonNullable<SyncStatus['failure']>, string> = {
  offline: 'Waypurse needs a connection this once. After that it works offline.',
  server: 'The server has a problem. Try again in a moment.',
  storage: 'Check that this phone has free space.',
};

/** Shown to a signed-in user until the phone has their ledger. */
export function FirstSyncScreen(): ReactNode {
  const session = useSession();
  const { failure, isSyncing, requestSync } = useSyncStatus();
  if (failure === null || isSyncing) return <LoadingState label="Fetching your records" />;
  return (
    <ErrorState
      title="Your records haven’t arrived"
      message={FAILURE_ADVICE[failure]}
      onRetry={requestSync}
      secondaryAction={{
        label: 'Back to sign in',
        // Unlike a sign-out, this keeps any unsynced changes.
        onPress: () => session.suspendSession('passwordRequired'),
      }}
    />
  );
}
