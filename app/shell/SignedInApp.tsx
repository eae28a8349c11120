import type { ReactNode } from 'react';

import { LockProvider } from '@/auth/LockProvider';
import { OverlayHost } from '@/components/overlays/OverlayHost';
import { AccountProvider } from '@/data/AccountProvider';
import { LedgerProvider, useHasLedger } from '@/data/LedgerProvider';
import { NotificationRunner } from '@/notifications/NotificationRunner';
import { FirstSyncScreen } from '@/screens/auth/FirstSyncScreen';
import { UploadRunner } from '@/screens/documents/UploadRunner';
import { LockGate } from '@/screens/lock/LockGate';
import { AutoPayRunner } from '@/screens/reminders/AutoPayRunner';
import type { Account } from '@/sync/account';

import { SIGNED_IN_LINKING } from '../navigation/linking';
import { NavigationRoot } from '../navigation/NavigationRoot';
import { SignedInNavigator } from '../navigation/navigators';
import { SheetHistoryGate } from './SheetHistoryGate';
import { UnlockedServices } from './UnlockedServices';

interface SignedInAppProps {
  account: Account;
  /** False for a session that was restored at launch, which starts locked. */
  isPasswordVerified: boolean;
}

export function SignedInApp({ account, isPasswordVerified }: SignedInAppProps): ReactNode {
  return (
    <LockProvider userId={account.userId} isPasswordVerified={isPasswordVerified}>
      <LockGate>
        <AccountProvider account={account}>
          <LedgerGate />
          <UploadRunner />
        </AccountProvider>
      </LockGate>
    </LockProvider>
  );
}

function LedgerGate(): ReactNode {
  if (!useHasLedger()) return <FirstSyncScreen />;
  return (
    <>
      <NavigationRoot linking={SIGNED_IN_LINKING}>
        <OverlayHost Gate={SheetHistoryGate}>
          <SignedInNavigator />
        </OverlayHost>
        <UnlockedServices />
      </NavigationRoot>
      <LedgerProvider isDeferred>
        <NotificationRunner />
        <AutoPayRunner />
      </LedgerProvider>
    </>
  );
}
