import type { ReactNode } from 'react';

import { ToastHost } from '@/components/feedback/ToastHost';
import { OverlayHost } from '@/components/overlays/OverlayHost';
import { AccountProvider } from '@/data/AccountProvider';
import { LedgerProvider } from '@/data/LedgerProvider';
import { FirstSyncScreen } from '@/screens/auth/FirstSyncScreen';
import { RejectionToasts } from '@/screens/not-saved/RejectionToasts';
import type { Account } from '@/sync/account';

import { SIGNED_IN_LINKING } from '../navigation/linking';
import { NavigationRoot } from '../navigation/NavigationRoot';
import { SignedInNavigator } from '../navigation/navigators';
import { SheetHistoryGate } from './SheetHistoryGate';

export function SignedInApp({ account }: { account: Account }): ReactNode {
  return (
    <AccountProvider account={account}>
      <LedgerProvider fallback={<FirstSyncScreen />}>
        <NavigationRoot linking={SIGNED_IN_LINKING}>
          <OverlayHost Gate={SheetHistoryGate}>
            <SignedInNavigator />
          </OverlayHost>
          <ToastHost />
          <RejectionToasts />
        </NavigationRoot>
      </LedgerProvider>
    </AccountProvider>
  );
}
