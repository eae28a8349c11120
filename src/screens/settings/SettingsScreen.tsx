import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import type { Option } from '@/components/controls/option';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { PanelScreen } from '@/components/layout/PanelScreen';
import { Section } from '@/components/layout/Section';
import { RowGroup } from '@/components/rows/RowGroup';
import { SettingsRow } from '@/components/rows/SettingsRow';
import { type Appearance, useAppearance } from '@/data/appearance';
import { useRows, useUser } from '@/data/ledger';
import { useSignOut } from '@/screens/auth/useSignOut';

const APPEARANCE_OPTIONS: Option<Appearance>[] = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'system', label: 'System' },
];

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  const { email } = useUser();
  const categories = useRows('categories');
  const [appearance, setAppearance] = useAppearance();
  const { signOut, isSyncing } = useSignOut();
  return (
    <PanelScreen
      title="Settings"
      panel={
        <Section title="Appearance" variant="label">
          <SegmentedControl
            label="Appearance"
            options={APPEARANCE_OPTIONS}
            value={appearance}
            onChange={setAppearance}
          />
        </Section>
      }
    >
      <Section title="Money" variant="label">
        <RowGroup>
          <SettingsRow
            icon="tag-multiple"
            title="Categories"
            value={String(categories.length)}
            onPress={() => navigation.navigate('Categories')}
          />
        </RowGroup>
      </Section>
      <Section title="Account" variant="label">
        <RowGroup>
          <SettingsRow icon="account" title="Signed in as" subtitle={email} />
        </RowGroup>
      </Section>
      <Button
        variant="destructive"
        icon="logout"
        label="Sign out"
        isBusy={isSyncing}
        onPress={signOut}
      />
    </PanelScreen>
  );
}
