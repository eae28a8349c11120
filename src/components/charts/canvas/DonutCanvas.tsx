import type { ReactNode } from 'react';
import { Pie, PolarChart } from 'victory-native';

import { useTheme } from '@/themes/ThemeContext';
import { borderWidth } from '@/themes/tokens';

import { chartSize, type ChartSlice } from '../chartData';

const TOP_ANGLE = -90;
const CANVAS_SIZE = { width: chartSize.donutDiameter, height: chartSize.donutDiameter };
const INNER_RADIUS = chartSize.donutDiameter / 2 - chartSize.donutThickness;

/** Every one of `slices` must have a positive value. */
export function DonutCanvas({ slices }: { slices: readonly ChartSlice[] }): ReactNode {
  const { colors, hues } = useTheme();
  const data = slices.map(({ name, value, hue }) => ({ name, value, color: hues[hue].fill }));
  const gap = {
    angularStrokeWidth: slices.length > 1 ? borderWidth.ring : 0,
    angularStrokeColor: colors.card,
  };
  return (
    <PolarChart
      data={data}
      labelKey="name"
      valueKey="value"
      colorKey="color"
      explicitSize={CANVAS_SIZE}
    >
      <Pie.Chart innerRadius={INNER_RADIUS} startAngle={TOP_ANGLE}>
        {() => (
          <>
            <Pie.Slice />
            <Pie.SliceAngularInset angularInset={gap} />
          </>
        )}
      </Pie.Chart>
    </PolarChart>
  );
}
