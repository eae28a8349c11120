import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useDevice } from '@/device/DeviceContext';

import { AppLock, type LockState } from './AppLock';
import { useSession } from './SessionProvider';

const LockContext = createContext<AppLock | null>(null);

interface LockProviderProps {
  userId: string;
  isPasswordVerified: boolean;
  children: ReactNode;
}

export function LockProvider({
  userId,
  isPasswordVerified,
  children,
}: LockProviderProps): ReactElement {
  const device = useDevice();
  const session = useSession();
  const [lock] = useState(
    () =>
      new AppLock({
        device,
        userId,
        requirePassword: () => session.suspendSession('passwordRequired'),
      }),
  );

  useEffect(() => {
    lock.handleAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', (state) => lock.handleAppState(state));
    void lock.loadState({ isPasswordVerified });
    return () => subscription.remove();
  }, [lock, isPasswordVerified]);

  return <LockContext value={lock}>{children}</LockContext>;
}

export function useLock(): AppLock {
  const lock = use(LockContext);
  if (!lock) throw new Error('useLock requires a LockProvider');
  return lock;
}

export function useLockState(): LockState {
  return useStore(useLock().state);
}
