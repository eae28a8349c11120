import type { ReactNode } from 'react';

import type { ColumnChartProps } from './chartData';
import { ColumnChart } from './ColumnChart';

/** A bar for each series in each column. A negative value extends below the baseline. */
export function BarChart(props: ColumnChartProps): ReactNode {
  return <ColumnChart canvasName="BarCanvas" {...props} />;
}
