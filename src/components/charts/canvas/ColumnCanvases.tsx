import { Fragment, type ReactNode } from 'react';
import {
  Bar,
  CartesianChart,
  type ChartBounds,
  Line,
  type PointsArray,
  Scatter,
} from 'victory-native';

import type { ColorRole } from '@/themes/palettes';
import { useTheme } from '@/themes/ThemeContext';
import { radius, spacing } from '@/themes/tokens';

import { chartSize, type ColumnChartProps } from '../chartData';
import type { ValueAxis } from '../valueAxis';

export interface ColumnCanvasProps extends Pick<ColumnChartProps, 'series' | 'columns'> {
  axis: ValueAxis;
  width: number;
}

interface PlottedSeries {
  index: number;
  color: ColorRole;
  points: PointsArray;
  bounds: ChartBounds;
}

const CANVAS_HEIGHT = chartSize.plotHeight + 2 * chartSize.pointRadius;
const PADDING = { top: chartSize.pointRadius, bottom: chartSize.pointRadius };
const BAR_CORNERS = { topLeft: radius.swatch, topRight: radius.swatch };
const BAR_SHARE_OF_COLUMN = 0.76;
// The axes are native views, because a Skia font has no fallback for a currency's symbol.
const HIDDEN_AXIS = { tickCount: 0, lineWidth: 0 };

function Plot({
  series,
  columns,
  axis,
  width,
  renderSeries,
}: ColumnCanvasProps & { renderSeries(plotted: PlottedSeries): ReactNode }): ReactNode {
  // Values are in steps of the axis, so that victory-native's rounding leaves the domain as it is.
  const data = columns.map(({ values }, x): Record<string, number | null> => ({
    x,
    ...Object.fromEntries(
      values.map((value, index) => [`y${index}`, value === null ? null : value / axis.step]),
    ),
  })) as ({ x: number } & Record<`y${number}`, number | null>)[];
  return (
    <CartesianChart
      data={data}
      xKey="x"
      yKeys={series.map((_, index) => `y${index}` as const)}
      domain={{ x: [-0.5, columns.length - 0.5], y: [axis.minIndex, axis.maxIndex] }}
      explicitSize={{ width, height: CANVAS_HEIGHT }}
      padding={PADDING}
      xAxis={HIDDEN_AXIS}
      yAxis={[HIDDEN_AXIS]}
      // Children are clipped to the plot, which would cut a point on its edge in half.
      renderOutside={({ points, chartBounds }) =>
        series.map(({ name, color }, index) => (
          <Fragment key={name}>
            {renderSeries({ index, color, points: points[`y${index}`] ?? [], bounds: chartBounds })}
          </Fragment>
        ))
      }
    >
      {() => null}
    </CartesianChart>
  );
}

/** Raises a value to that of the shortest bar, so that it stays visible beside an outlier. */
function getVisibleValue(value: number, { step, minIndex, maxIndex }: ValueAxis): number {
  const valuePerPoint = ((maxIndex - minIndex) * step) / chartSize.plotHeight;
  return Math.sign(value) * Math.max(Math.abs(value), chartSize.minBarHeight * valuePerPoint);
}

export function BarCanvas(props: ColumnCanvasProps): ReactNode {
  const { colors } = useTheme();
  const { series, columns, axis, width } = props;
  const slotWidth = Math.min(
    (width * BAR_SHARE_OF_COLUMN) / (columns.length * series.length),
    chartSize.maxBarWidth + spacing.xxs,
  );
  const renderBars = ({ index, color, points, bounds }: PlottedSeries): ReactNode =>
    points.map((point, columnIndex) => (
      <Bar
        key={columnIndex}
        points={[{ ...point, x: point.x + (index - (series.length - 1) / 2) * slotWidth }]}
        chartBounds={bounds}
        barWidth={Math.max(slotWidth - spacing.xxs, 1)}
        roundedCorners={BAR_CORNERS}
        color={colors[columns[columnIndex]?.colors?.[index] ?? color]}
      />
    ));
  const visibleColumns = columns.map((column) => ({
    ...column,
    values: column.values.map((value) => value && getVisibleValue(value, axis)),
  }));
  return <Plot {...props} columns={visibleColumns} renderSeries={renderBars} />;
}

export function LineCanvas(props: ColumnCanvasProps): ReactNode {
  const { colors } = useTheme();
  const renderLine = ({ color, points }: PlottedSeries): ReactNode => (
    <>
      <Line
        points={points}
        color={colors[color]}
        strokeWidth={chartSize.lineWidth}
        curveType="monotoneX"
        connectMissingData
      />
      <Scatter points={points} color={colors[color]} radius={chartSize.pointRadius} />
    </>
  );
  return <Plot {...props} renderSeries={renderLine} />;
}
