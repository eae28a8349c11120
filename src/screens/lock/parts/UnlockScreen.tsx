import { formatCount } from '@waypurse/domain/text/text';
import { type ReactNode, useState } from 'react';
import { BackHandler } from 'react-native';

import { MAX_FAILURE_COUNT } from '@/auth/AppLock';
import { useLock, useLockState } from '@/auth/LockProvider';
import { useSession } from '@/auth/SessionProvider';
import { Button } from '@/components/controls/Button';
import { Banner } from '@/components/feedback/Banner';
import { useExclusiveTask } from '@/components/feedback/useExclusiveTask';
import { useBackButton } from '@/components/overlays/useBackButton';
import { useIsConnected } from '@/device/useIsConnected';

import { LockLayout } from './LockLayout';

export function UnlockScreen(): ReactNode {
  const session = useSession();
  const lock = useLock();
  const { failureCount, isPrompting } = useLockState();
  const remainingAttempts = formatCount(MAX_FAILURE_COUNT - failureCount, 'try', 'tries');
  const isConnected = useIsConnected();
  const [isCheckingServer, setIsCheckingServer] = useState(false);
  const { failure, runTask } = useExclusiveTask(() => setIsCheckingServer(false));
  // Back would otherwise close a hidden sheet or screen.
  useBackButton(true, () => BackHandler.exitApp());

  /** Sign-in has no way back to this screen, so going there without a server locks the user out. */
  async function openSignIn(): Promise<void> {
    setIsCheckingServer(true);
    await session.checkServer();
    if (lock.state.getState().status === 'locked') await session.suspendSession('passwordRequired');
  }

  return (
    <LockLayout
      icon="lock"
      title="Waypurse is locked"
      message="Use your face or fingerprint. Your password works too, when you’re online."
    >
      {failureCount > 0 && (
        <Banner
          tone="negative"
          message={`${remainingAttempts} left before you need your password.`}
        />
      )}
      {failure !== null && <Banner tone="negative" message={failure} />}
      <Button
        icon="fingerprint"
        label="Unlock"
        isDisabled={isPrompting}
        onPress={() => lock.requestUnlock()}
      />
      <Button
        variant="secondary"
        label="Use password"
        isDisabled={isPrompting || !isConnected}
        isBusy={isCheckingServer}
        onPress={() => runTask(openSignIn)}
      />
    </LockLayout>
  );
}
