import type { ReactNode } from 'react';

import { Card } from '@/components/layout/Card';
import { openSheet } from '@/components/overlays/overlayStore';
import { SettingsRow } from '@/components/rows/SettingsRow';
import { useUser } from '@/data/ledger';

import { NameSheet } from './NameSheet';

export function ProfileCard(): ReactNode {
  const { displayName, email } = useUser();
  return (
    <Card isPadded={false}>
      <SettingsRow
        icon="account"
        title={displayName ?? 'Add your name'}
        subtitle={email}
        onPress={() => openSheet(NameSheet, {})}
      />
    </Card>
  );
}
