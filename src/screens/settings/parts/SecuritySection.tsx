import type { ReactNode } from 'react';

import { useLockState } from '@/auth/LockProvider';
import { Banner } from '@/components/feedback/Banner';
import { Section } from '@/components/layout/Section';
import { openSheet } from '@/components/overlays/overlayStore';
import { RowGroup } from '@/components/rows/RowGroup';
import { SettingsRow } from '@/components/rows/SettingsRow';
import { SwitchRow } from '@/components/rows/SwitchRow';
import { useLockToggle } from '@/screens/lock/useLockToggle';

import { PasswordSheet } from './PasswordSheet';

export function SecuritySection(): ReactNode {
  const { isEnabled, isPrompting } = useLockState();
  const { setLockEnabled, failure } = useLockToggle();
  return (
    <Section title="Security" variant="label">
      {failure !== null && <Banner tone="negative" message={failure} />}
      <RowGroup>
        <SwitchRow
          icon="fingerprint"
          title="Biometric unlock"
          subtitle="Locks after a minute away"
          value={isEnabled}
          isDisabled={isPrompting}
          onChange={setLockEnabled}
        />
        <SettingsRow
          icon="key-variant"
          title="Change password"
          onPress={() => openSheet(PasswordSheet, {})}
        />
      </RowGroup>
    </Section>
  );
}
