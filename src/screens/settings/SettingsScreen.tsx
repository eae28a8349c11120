import type { ReactNode } from 'react';

import type { Option } from '@/components/controls/option';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { PanelScreen } from '@/components/layout/PanelScreen';
import { Section } from '@/components/layout/Section';
import { type ThemePreference, useAppearance } from '@/data/appearance';

import { AccountSection } from './parts/AccountSection';
import { DataSection } from './parts/DataSection';
import { MoneySection } from './parts/MoneySection';
import { NotificationSection } from './parts/NotificationSection';
import { ProfileCard } from './parts/ProfileCard';
import { SecuritySection } from './parts/SecuritySection';

const APPEARANCE_OPTIONS: Option<ThemePreference>[] = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'system', label: 'System' },
];

export function SettingsScreen(): ReactNode {
  const [appearance, setAppearance] = useAppearance();
  return (
    <PanelScreen
      title="Settings"
      panel={
        <>
          <ProfileCard />
          <Section title="Appearance" variant="label">
            <SegmentedControl
              label="Appearance"
              options={APPEARANCE_OPTIONS}
              value={appearance}
              onChange={setAppearance}
            />
          </Section>
        </>
      }
    >
      <MoneySection />
      <NotificationSection />
      <SecuritySection />
      <DataSection />
      <AccountSection />
    </PanelScreen>
  );
}
