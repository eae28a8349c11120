import { formatCount } from '@waypurse/domain/text/text';
import type { ReactNode } from 'react';
import { BackHandler } from 'react-native';

import { MAX_FAILURE_COUNT } from '@/auth/AppLock';
import { useLock, useLockState } from '@/auth/LockProvider';
import { useSession } from '@/auth/SessionProvider';
import { Button } from '@/components/controls/Button';
import { Banner } from '@/components/feedback/Banner';
import { useBackButton } from '@/components/overlays/useBackButton';
import { useIsConnected } from '@/device/useIsConnected';

import { LockLayout } from './LockLayout';

export function UnlockScreen(): ReactNode {
  const session = useSession();
  const lock = useLock();
  const { failureCount, isPrompting } = useLockState();
  const remainingAttempts = formatCount(MAX_FAILURE_COUNT - failureCount, 'try', 'tries');
  // Sign-in has no way back to this screen, so going there offline would lock the user out.
  const isConnected = useIsConnected();
  // Back would otherwise close a hidden sheet or screen.
  useBackButton(true, () => BackHandler.exitApp());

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
        onPress={() => session.suspendSession('passwordRequired')}
      />
    </LockLayout>
  );
}
