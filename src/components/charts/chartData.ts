import { formatMonth, formatShortMonth } from '@waypurse/domain/calendar/format';
import type { Month } from '@waypurse/domain/calendar/month';
import type { CategoryColor } from '@waypurse/domain/records/tables/categories';

import type { ColorRole } from '@/themes/palettes';

import type { IconName } from '../Icon';

export interface ChartSeries {
  name: string;
  color: ColorRole;
}

/** One position on the horizontal axis. */
export interface ChartColumn {
  /** Its full name, such as `January 2027`. */
  name: string;
  /** Its name on the axis, such as `Jan`. */
  label?: string;
  /** Shown on the axis in place of `label`. */
  icon?: IconName;
  /** One value for each series. Null draws nothing. */
  values: readonly (number | null)[];
  /** Overrides the colour of the series at the same index. */
  colors?: readonly ColorRole[];
  /** Opens the records behind the values. */
  onPress?(): void;
}

export interface ColumnChartProps {
  series: readonly ChartSeries[];
  columns: readonly ChartColumn[];
  /** For values that are not minor units of the account's currency. */
  formatValue?(value: number): string;
  /** The column whose figures are shown until the user selects another. The default is the last. */
  initialIndex?: number;
  /** Shown over the plot when every value is zero or null. */
  emptyMessage?: string;
}

export interface ChartSlice {
  name: string;
  /** In minor units. A slice at or below zero is not drawn. */
  value: number;
  hue: CategoryColor;
}

/** Sizes of the plots, in points. */
export const chartSize = {
  plotHeight: 120,
  axisWidth: 44,
  donutDiameter: 196,
  donutThickness: 26,
  maxBarWidth: 18,
  minBarHeight: 2,
  lineWidth: 2.5,
  pointRadius: 4,
} as const;

export function buildMonthColumn(
  month: Month,
  values: ChartColumn['values'],
  onPress?: () => void,
): ChartColumn {
  return { name: formatMonth(month), label: formatShortMonth(month), values, onPress };
}
