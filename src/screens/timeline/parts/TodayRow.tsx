import { formatDay } from '@waypurse/domain/calendar/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { joinFacts } from '@/components/joinFacts';
import { Inline } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { useToday } from '@/data/clock';
import { createThemedStyles } from '@/themes/ThemeContext';
import { borderWidth } from '@/themes/tokens';

import { AxisDot } from './AxisDot';
import { AxisRow } from './AxisRow';

/** Separates what is planned from what has begun. */
export function TodayRow(): ReactNode {
  const styles = useStyles();
  const today = useToday();
  return (
    <AxisRow marker={<AxisDot isFilled />}>
      <Inline>
        <Text variant="label" color="brandText" style={styles.label}>
          {joinFacts('Today', formatDay(today))}
        </Text>
        <View style={styles.rule} />
      </Inline>
    </AxisRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  label: { flexShrink: 1 },
  rule: { flex: 1, height: borderWidth.container, backgroundColor: colors.archLine },
}));
