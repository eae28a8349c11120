import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';

import { useDevice } from '@/device/DeviceContext';
import type { Account } from '@/sync/account';

import { subscribeToForeground } from './foreground';

const AccountContext = createContext<Account | null>(null);

interface AccountProviderProps {
  account: Account;
  children: ReactNode;
}

function useHasPainted(): boolean {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    // A frame's callback runs before that frame is painted, so this waits for the second one.
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(() => setHasPainted(true));
    });
    return () => cancelAnimationFrame(frame);
  }, []);
  return hasPainted;
}

/** Provides the signed-in account, and syncs it at start, on foreground and on reconnect. */
export function AccountProvider({ account, children }: AccountProviderProps): ReactElement {
  const { connectivity } = useDevice();
  const { requestSync } = account.synchronizer;
  // A sync begins by reading the older months, which must not delay the first frame.
  const hasPainted = useHasPainted();

  useEffect(() => {
    if (!hasPainted) return;
    void requestSync();
    const unsubscribers = [subscribeToForeground(requestSync), connectivity.subscribe(requestSync)];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [connectivity, hasPainted, requestSync]);

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount requires an AccountProvider');
  return account;
}
