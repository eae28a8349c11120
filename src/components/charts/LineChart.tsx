import type { ReactNode } from 'react';

import type { ColumnChartProps } from './chartData';
import { ColumnChart } from './ColumnChart';

/** A line for each series, through evenly spaced columns. */
export function LineChart(props: ColumnChartProps): ReactNode {
  return <ColumnChart canvasName="LineCanvas" {...props} />;
}
