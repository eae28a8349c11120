import type { ReactNode } from 'react';

import { useLockState } from '@/auth/LockProvider';
import { Button } from '@/components/controls/Button';
import { Banner } from '@/components/feedback/Banner';

import { useLockToggle } from '../useLockToggle';
import { LockLayout } from './LockLayout';

export function LockSetupScreen(): ReactNode {
  const { isPrompting } = useLockState();
  const { setLockEnabled, failure } = useLockToggle();
  return (
    <LockLayout
      icon="fingerprint"
      title="Keep your money private"
      message="Waypurse can ask for your face or fingerprint when it opens, and after a minute away."
    >
      {failure !== null && <Banner tone="negative" message={failure} />}
      <Button
        label="Turn on biometric unlock"
        isDisabled={isPrompting}
        onPress={() => setLockEnabled(true)}
      />
      <Button
        variant="secondary"
        label="Not now"
        isDisabled={isPrompting}
        onPress={() => setLockEnabled(false)}
      />
    </LockLayout>
  );
}
