import { useState } from 'react';

import { useLock } from '@/auth/LockProvider';
import { describeFailure } from '@/components/feedback/failure';
import type { BiometricResult } from '@/device/biometrics';

const RESULT_MESSAGES: Record<BiometricResult, string | null> = {
  matched: null,
  interrupted: null,
  failed: 'The lock is still off, because your face or fingerprint wasn’t confirmed.',
  unavailable: 'Set up face or fingerprint unlock in your phone’s settings, then try again.',
};

interface LockToggle {
  setLockEnabled(isEnabled: boolean): Promise<void>;
  /** Why the last change was not made. */
  failure: string | null;
}

export function useLockToggle(): LockToggle {
  const lock = useLock();
  const [failure, setFailure] = useState<string | null>(null);

  async function setLockEnabled(isEnabled: boolean): Promise<void> {
    setFailure(null);
    try {
      if (isEnabled) setFailure(RESULT_MESSAGES[await lock.enableLock()]);
      else await lock.disableLock();
    } catch (error) {
      setFailure(describeFailure(error).message);
    }
  }

  return { setLockEnabled, failure };
}
