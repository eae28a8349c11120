import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/themes/ThemeContext';
import { borderWidth, spacing } from '@/themes/tokens';

import { Text } from '../Text';
import { chartSize } from './chartData';

interface PlotGridProps {
  /** From the top. */
  ticks: readonly number[];
  formatTick(value: number): string;
}

/** The gridlines and their labels, behind a plot. */
export function PlotGrid({ ticks, formatTick }: PlotGridProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.grid}>
      {ticks.map((tick) => (
        <View key={tick} style={styles.tick}>
          <Text variant="badge" color="faintText" allowFontScaling={false} style={styles.label}>
            {formatTick(tick)}
          </Text>
          <View style={[styles.line, tick === 0 && styles.baseline]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Each row is centred on its line, so the grid overhangs the plot by half a row at both ends.
  grid: {
    position: 'absolute',
    top: -spacing.lg / 2,
    width: '100%',
    height: chartSize.plotHeight + spacing.lg,
    justifyContent: 'space-between',
  },
  tick: { flexDirection: 'row', alignItems: 'center', height: spacing.lg },
  label: { minWidth: chartSize.axisWidth, paddingRight: spacing.xs },
  line: { flex: 1, height: borderWidth.container, backgroundColor: colors.gridline },
  baseline: { height: borderWidth.control, backgroundColor: colors.strongOutline },
}));
