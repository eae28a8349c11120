import { formatMoney } from '@waypurse/domain/money/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useUser } from '@/data/ledger';
import { createThemedStyles } from '@/themes/ThemeContext';
import { radius, spacing } from '@/themes/tokens';
import { fitFontSize } from '@/themes/typography';

import { Text } from '../Text';
import { chartSize, type ChartSlice } from './chartData';
import { LazyCanvas } from './LazyCanvas';

interface DonutChartProps {
  slices: readonly ChartSlice[];
  /** The small text in the hole. */
  label: string;
  /** The formatted figure in the hole. */
  value: string;
}

const TEXT_INSET = chartSize.donutThickness + spacing.md;
const TEXT_WIDTH = chartSize.donutDiameter - 2 * TEXT_INSET;

/** It has no legend: list the slices in rows beneath it. */
export function DonutChart({ slices, label, value }: DonutChartProps): ReactNode {
  const styles = useStyles();
  const user = useUser();
  const drawnSlices = slices.filter((slice) => slice.value > 0);
  const sliceTexts = slices.map((slice) => `${slice.name} ${formatMoney(slice.value, user)}`);
  return (
    <View
      accessible
      role="img"
      aria-label={[`${label} ${value}`, ...sliceTexts].join(', ')}
      style={styles.donut}
    >
      <View style={[StyleSheet.absoluteFill, styles.track]} />
      {drawnSlices.length > 0 && (
        <LazyCanvas renderCanvas={({ DonutCanvas }) => <DonutCanvas slices={drawnSlices} />} />
      )}
      <Text variant="label" align="center" numberOfLines={2} allowFontScaling={false}>
        {label}
      </Text>
      <Text
        variant="figure"
        align="center"
        allowFontScaling={false}
        style={{ fontSize: fitFontSize('figure', value.length, TEXT_WIDTH) }}
      >
        {value}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  donut: {
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    width: chartSize.donutDiameter,
    height: chartSize.donutDiameter,
    paddingHorizontal: TEXT_INSET,
  },
  track: {
    borderWidth: chartSize.donutThickness,
    borderRadius: radius.pill,
    borderColor: colors.track,
  },
}));
