import { useNavigation } from '@react-navigation/native';
import { formatInteger } from '@waypurse/domain/text/text';
import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { Section } from '@/components/layout/Section';
import { RowGroup } from '@/components/rows/RowGroup';

const MAX_ROW_COUNT = 5;

interface BriefingSectionProps<Item> {
  title: string;
  caption?: string;
  items: readonly Item[];
  /** Returns a row with a key. */
  renderItem(item: Item): ReactNode;
}

/** A section of Home with the first few `items`. It is absent when there are none. */
export function BriefingSection<Item>({
  items,
  renderItem,
  ...section
}: BriefingSectionProps<Item>): ReactNode {
  const navigation = useNavigation();
  if (items.length === 0) return null;
  const hiddenCount = items.length - MAX_ROW_COUNT;
  return (
    <Section {...section}>
      <RowGroup>{items.slice(0, MAX_ROW_COUNT).map(renderItem)}</RowGroup>
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={`See ${formatInteger(hiddenCount)} more`}
          onPress={() => navigation.navigate('Reminders')}
        />
      )}
    </Section>
  );
}
