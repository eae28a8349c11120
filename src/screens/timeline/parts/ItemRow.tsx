import { useNavigation } from '@react-navigation/native';
import { formatDayRange } from '@waypurse/domain/calendar/format';
import { formatDuration, formatEntryDates } from '@waypurse/domain/timeline/format';
import type { TimelineItem } from '@waypurse/domain/timeline/items';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/IconTile';
import { Card } from '@/components/layout/Card';
import { Inline, Stack } from '@/components/layout/Stack';
import { PendingIcon } from '@/components/sync/PendingIcon';
import { Text } from '@/components/Text';
import { useToday } from '@/data/clock';
import { createThemedStyles, useTheme } from '@/themes/ThemeContext';

import { AxisRow } from './AxisRow';
import { getItemAppearance } from './getItemAppearance';
import { ItemFigures } from './ItemFigures';

const SOURCES = {
  entry: { table: 'timeline-entries', route: 'TimelineEntry' },
  event: { table: 'events', route: 'Event' },
  goal: { table: 'savings-goals', route: 'Goal' },
  vehiclePurchase: { table: 'vehicles', route: 'Vehicle' },
  vehicleSale: { table: 'vehicles', route: 'Vehicle' },
} as const;

export function ItemRow({ item, isLast }: { item: TimelineItem; isLast: boolean }): ReactNode {
  const styles = useStyles();
  const { hues } = useTheme();
  const { navigate } = useNavigation();
  const today = useToday();
  const { label, icon, hue } = getItemAppearance(item);
  const { table, route } = SOURCES[item.source];
  const { range } = item;
  const entry = item.source === 'entry' ? item.row : null;
  // The year of the start is in the heading above.
  const dates = entry
    ? formatEntryDates(entry, today, range.start)
    : formatDayRange(range, range.start);

  return (
    <AxisRow marker={<IconTile icon={icon} hue={hue} />} position={isLast ? 'last' : 'middle'}>
      <Card
        onPress={() => navigate(route, { id: item.row.id })}
        style={range.start > today && styles.planned}
      >
        <Stack gap="xxs">
          <Inline gap="xs" wrap>
            <Text variant="label" style={[styles.label, { color: hues[hue].fill }]}>
              {label}
            </Text>
            <PendingIcon table={table} id={item.row.id} />
            {range.start !== range.end && (
              <Text variant="badge" color="secondaryText">
                {formatDuration(range)}
              </Text>
            )}
          </Inline>
          <Text variant="heading" numberOfLines={3}>
            {item.title}
          </Text>
          <Text variant="caption">{dates}</Text>
        </Stack>
        {entry?.note ? (
          <Text color="secondaryText" numberOfLines={3}>
            {entry.note}
          </Text>
        ) : null}
        <ItemFigures item={item} />
      </Card>
    </AxisRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  planned: {
    borderStyle: 'dashed',
    borderColor: colors.strongOutline,
    backgroundColor: colors.page,
  },
  label: { flexGrow: 1, flexShrink: 1 },
}));
