import type { Reminder } from '@waypurse/domain/records/schema';
import { formatInteger } from '@waypurse/domain/text/text';
import { type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PanelList, type PanelListProps } from '@/components/layout/PanelList';
import type { PanelScreenProps } from '@/components/layout/PanelScreen';
import { Inline } from '@/components/layout/Stack';
import { usePageLimit } from '@/components/layout/usePageLimit';
import { RowGroupItem } from '@/components/rows/RowGroup';
import { Text } from '@/components/Text';
import { spacing } from '@/themes/tokens';

import { ReminderRow } from '../ReminderRow';
import type { ReminderSection } from './views';

interface ListItem {
  section: ReminderSection;
  /** Null for the section's heading. */
  reminder: Reminder | null;
}

interface ReminderListProps extends PanelScreenProps, Pick<PanelListProps<never>, 'empty'> {
  sections: readonly ReminderSection[];
}

function listItems(sections: readonly ReminderSection[], limit: number): ListItem[] {
  return sections
    .filter(({ reminders }) => reminders.length > 0)
    .flatMap((section) =>
      [null, ...section.reminders.slice(0, limit)].map((reminder) => ({ section, reminder })),
    )
    .slice(0, limit);
}

function renderItem({ section: { title, reminders }, reminder }: ListItem): ReactNode {
  return reminder ? (
    <RowGroupItem isFirst={reminder === reminders[0]} isLast={reminder === reminders.at(-1)}>
      <ReminderRow reminder={reminder} />
    </RowGroupItem>
  ) : (
    <Inline justify="space-between" style={styles.heading}>
      <Text role="heading" variant="label">
        {title}
      </Text>
      <Text variant="strongCaption" color="secondaryText">
        {formatInteger(reminders.length)}
      </Text>
    </Inline>
  );
}

/** A `PanelScreen` that ends with any number of reminders, given to the list a page at a time. */
export function ReminderList({ sections, ...screen }: ReminderListProps): ReactNode {
  const [limit, extendLimit] = usePageLimit();
  const items = listItems(sections, limit);
  return (
    <PanelList
      {...screen}
      items={items}
      gap="none"
      getKey={({ section, reminder }) => reminder?.id ?? section.title}
      getItemType={({ reminder }) => (reminder ? 'reminder' : 'heading')}
      renderItem={renderItem}
      onEndReached={() => extendLimit(items.length)}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.gutter, paddingBottom: spacing.sm },
});
