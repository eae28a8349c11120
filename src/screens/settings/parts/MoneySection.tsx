import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Section } from '@/components/layout/Section';
import { openSheet } from '@/components/overlays/overlayStore';
import { RowGroup } from '@/components/rows/RowGroup';
import { SettingsRow } from '@/components/rows/SettingsRow';
import { useRows, useUser } from '@/data/ledger';

import { CurrencySheet } from './CurrencySheet';
import { MonthStartSheet } from './MonthStartSheet';

export function MoneySection(): ReactNode {
  const navigation = useNavigation();
  const { currency, monthStartDay } = useUser();
  const categories = useRows('categories');
  return (
    <Section title="Money" variant="label">
      <RowGroup>
        <SettingsRow
          icon="cash-multiple"
          title="Currency"
          value={currency}
          onPress={() => openSheet(CurrencySheet, {})}
        />
        <SettingsRow
          icon="calendar-start"
          title="Month start day"
          value={String(monthStartDay)}
          onPress={() => openSheet(MonthStartSheet, {})}
        />
        <SettingsRow
          icon="tag-multiple"
          title="Categories"
          value={String(categories.length)}
          onPress={() => navigation.navigate('Categories')}
        />
      </RowGroup>
    </Section>
  );
}
