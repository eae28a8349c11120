import { type ReactNode, type SyntheticEvent, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { LockState } from '@/auth/AppLock';
import { useLockState } from '@/auth/LockProvider';
import { useDevice } from '@/device/DeviceContext';

import { Cover } from './parts/Cover';
import { LockSetupScreen } from './parts/LockSetupScreen';
import { UnlockScreen } from './parts/UnlockScreen';

// A hardware keyboard reaches controls whatever their `pointerEvents`.
const KEYBOARD_BLOCKERS = {
  onFocus: () => Keyboard.dismiss(),
  onClickCapture: (event: SyntheticEvent) => event.stopPropagation(),
};

function renderLockLayer(status: LockState['status']): ReactNode {
  if (status === 'setup') return <LockSetupScreen />;
  return status === 'locked' ? <UnlockScreen /> : <Cover />;
}

/** Hides `children` while the app is locked. They stay mounted, so a half-filled form survives. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const { setSwitcherProtection } = useDevice();
  const { status, isEnabled, isForeground } = useLockState();
  const isUnlocked = status === 'unlocked';
  const isHidden = !isUnlocked || (isEnabled && !isForeground);

  useEffect(() => {
    if (!isEnabled) return;
    setSwitcherProtection(true);
    return () => setSwitcherProtection(false);
  }, [isEnabled, setSwitcherProtection]);

  useEffect(() => {
    if (!isUnlocked) Keyboard.dismiss();
  }, [isUnlocked]);

  if (status === 'loading') return <Cover />;
  return (
    <View style={styles.fill}>
      <View
        id="private-content"
        aria-hidden={isHidden}
        collapsable={false}
        // The cover alone leaves fields active: iOS password autofill also leaves the foreground.
        style={[styles.fill, !isUnlocked && styles.locked]}
        {...(!isUnlocked && KEYBOARD_BLOCKERS)}
      >
        {children}
      </View>
      {isHidden && <View style={StyleSheet.absoluteFill}>{renderLockLayer(status)}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // `display: 'none'` would discard the native views and the measurements of lists and sheets.
  locked: { opacity: 0, pointerEvents: 'none' },
});
