import { formatMoney } from '@waypurse/domain/money/format';
import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';

import { useUser } from '@/data/ledger';
import { createThemedStyles } from '@/themes/ThemeContext';
import { opacity, radius, size, spacing } from '@/themes/tokens';

import { Icon } from '../Icon';
import { joinFacts } from '../joinFacts';
import { Stack } from '../layout/Stack';
import { Text } from '../Text';
import { type ChartColumn, chartSize, type ColumnChartProps } from './chartData';
import { ColumnReadout } from './ColumnReadout';
import { LazyCanvas } from './LazyCanvas';
import { PlotGrid } from './PlotGrid';
import { formatMoneyTick, getValueAxis, listTicks } from './valueAxis';

const MAX_LABEL_COUNT = 7;

/** What a bar chart and a line chart share: axes, selectable columns and the selection's figures. */
export function ColumnChart({
  canvasName,
  series,
  columns,
  formatValue,
  initialIndex,
  emptyMessage = 'Nothing to show yet',
}: ColumnChartProps & { canvasName: 'BarCanvas' | 'LineCanvas' }): ReactNode {
  const styles = useStyles();
  const user = useUser();
  const [selectedName, setSelectedName] = useState<string>();
  const selected =
    columns.find(({ name }) => name === selectedName) ?? columns.at(initialIndex ?? -1);
  const values = columns.flatMap((column) => column.values.map((value) => value ?? 0));
  const isEmpty = values.every((value) => value === 0);
  const axis = getValueAxis(values);
  const labelInterval = Math.ceil(columns.length / MAX_LABEL_COUNT);

  const formatTick = (tick: number): string =>
    isEmpty ? '' : (formatValue?.(tick) ?? formatMoneyTick(tick, user));
  const describeValues = (column: ChartColumn): string =>
    joinFacts(
      ...series.map(({ name }, index) => {
        const value = column.values[index] ?? null;
        const text = value === null ? 'none' : (formatValue?.(value) ?? formatMoney(value, user));
        return series.length > 1 ? `${name} ${text}` : text;
      }),
    );

  return (
    <Stack gap="sm" style={styles.chart}>
      <PlotGrid ticks={listTicks(axis)} formatTick={formatTick} />
      <View style={styles.plot}>
        {columns.map((column, index) => {
          const color = column === selected ? 'text' : 'faintText';
          const hasLabel = !column.icon && (columns.length - 1 - index) % labelInterval === 0;
          return (
            <Pressable
              key={index}
              role="button"
              aria-label={`${column.name}: ${describeValues(column)}`}
              onPress={() => setSelectedName(column.name)}
              style={styles.column}
            >
              {column === selected && !isEmpty && <View style={styles.selection} />}
              {column.icon && <Icon name={column.icon} size="sm" color={color} />}
              {hasLabel && (
                <Text
                  variant="badge"
                  color={color}
                  align="center"
                  allowFontScaling={false}
                  style={styles.label}
                >
                  {column.label}
                </Text>
              )}
            </Pressable>
          );
        })}
        {isEmpty ? (
          <Text variant="caption" align="center" style={styles.emptyMessage}>
            {emptyMessage}
          </Text>
        ) : (
          <LazyCanvas
            style={styles.canvas}
            renderCanvas={(canvases, width) => {
              const Canvas = canvases[canvasName];
              return <Canvas series={series} columns={columns} axis={axis} width={width} />;
            }}
          />
        )}
      </View>
      {selected && !isEmpty && (
        <ColumnReadout
          name={selected.name}
          figures={describeValues(selected)}
          onPress={selected.onPress}
        />
      )}
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { marginTop: spacing.sm },
  plot: {
    flexDirection: 'row',
    height: chartSize.plotHeight + spacing.xl,
    marginLeft: chartSize.axisWidth,
  },
  column: { flex: 1, alignItems: 'center', paddingTop: chartSize.plotHeight + spacing.label },
  selection: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.swatch,
    opacity: opacity.disabled,
    backgroundColor: colors.track,
  },
  label: { width: size.touchTarget },
  // The canvas overhangs the plot, so that a point on the top gridline is whole.
  canvas: { top: -chartSize.pointRadius },
  emptyMessage: { position: 'absolute', top: chartSize.plotHeight / 2 - spacing.sm, width: '100%' },
}));
