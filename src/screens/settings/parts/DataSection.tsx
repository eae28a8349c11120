import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Section } from '@/components/layout/Section';
import { RowGroup } from '@/components/rows/RowGroup';
import { SettingsRow } from '@/components/rows/SettingsRow';

export function DataSection(): ReactNode {
  const navigation = useNavigation();
  return (
    <Section title="Your data" variant="label">
      <RowGroup>
        <SettingsRow
          icon="file-import"
          title="Import a statement"
          onPress={() => navigation.navigate('Import')}
        />
        <SettingsRow
          icon="archive-arrow-down"
          title="Export and backup"
          onPress={() => navigation.navigate('Backup')}
        />
      </RowGroup>
    </Section>
  );
}
