import type { ReactNode } from 'react';

import { Section } from '@/components/layout/Section';
import { openSheet } from '@/components/overlays/overlayStore';
import { RowGroup } from '@/components/rows/RowGroup';
import { SettingsRow } from '@/components/rows/SettingsRow';
import { useSignOut } from '@/screens/auth/useSignOut';

import { DeleteAccountSheet } from './DeleteAccountSheet';

export function AccountSection(): ReactNode {
  const { signOut, isSyncing } = useSignOut();
  return (
    <Section title="Account" variant="label">
      <RowGroup>
        <SettingsRow
          icon="logout"
          title="Sign out"
          value={isSyncing ? 'Syncing…' : undefined}
          onPress={isSyncing ? undefined : signOut}
        />
        <SettingsRow
          icon="trash-can"
          tone="negative"
          title="Delete account"
          onPress={() => openSheet(DeleteAccountSheet, {})}
        />
      </RowGroup>
    </Section>
  );
}
