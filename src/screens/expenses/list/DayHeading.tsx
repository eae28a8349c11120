import { formatRelativeDay } from '@waypurse/domain/calendar/format';
import type { DayGroup } from '@waypurse/domain/expenses/grouping';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Inline } from '@/components/layout/Stack';
import { Money } from '@/components/Money';
import { Text } from '@/components/Text';
import { useToday } from '@/data/clock';
import { spacing } from '@/themes/tokens';

export function DayHeading({ day, totalMinor }: Pick<DayGroup, 'day' | 'totalMinor'>): ReactNode {
  const today = useToday();
  const isInflow = totalMinor < 0;
  return (
    <Inline accessible role="heading" justify="space-between" wrap style={styles.heading}>
      <Text variant="label">{formatRelativeDay(day, today)}</Text>
      <Money
        amountMinor={Math.abs(totalMinor)}
        isInflow={isInflow}
        variant="strongCaption"
        color={isInflow ? 'positive' : 'secondaryText'}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.gutter, paddingBottom: spacing.sm },
});
