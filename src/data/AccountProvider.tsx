import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode, use, useEffect } from 'react';

import { useDevice } from '@/device/DeviceContext';
import type { Account } from '@/sync/account';

import { subscribeToForeground } from './foreground';

const AccountContext = createContext<Account | null>(null);

interface AccountProviderProps {
  account: Account;
  children: ReactNode;
}

/** Provides the signed-in account, and syncs it at start, on foreground and on reconnect. */
export function AccountProvider({ account, children }: AccountProviderProps): ReactElement {
  const { connectivity } = useDevice();
  const { requestSync } = account.synchronizer;

  useEffect(() => {
    // A sync begins by reading the older months, which must not delay the first frame.
    const frame = requestAnimationFrame(() => void requestSync());
    return () => cancelAnimationFrame(frame);
  }, [requestSync]);
  useEffect(() => subscribeToForeground(requestSync), [requestSync]);
  useEffect(() => connectivity.subscribe(requestSync), [connectivity, requestSync]);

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
