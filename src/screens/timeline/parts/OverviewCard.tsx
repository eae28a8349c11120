import { formatCount } from '@waypurse/domain/text/text';
import type { TimelineKind } from '@waypurse/domain/timeline/items';
import type { TimelineOverview } from '@waypurse/domain/timeline/overview';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { G, Path, Svg } from 'react-native-svg';

import { Icon } from '@/components/Icon';
import { Card } from '@/components/layout/Card';
import { Inline, Stack } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { useTheme } from '@/themes/ThemeContext';
import { borderWidth, iconSize, opacity, size, spacing } from '@/themes/tokens';
import { MAX_COMPACT_FONT_SCALE } from '@/themes/typography';

import { KIND_APPEARANCES } from '../timelineKinds';

const LANE_HEIGHT = iconSize.sm + spacing.xxs;
const BAR_THICKNESS = size.progressBar;
/** Keeps the path of a one-day item from having zero length, so that its caps draw a dot. */
const MIN_BAR_LENGTH = 0.1;

interface OverviewCardProps {
  overview: TimelineOverview;
  /** The other lanes are dimmed. */
  selectedKind: TimelineKind | null;
}

function describeOverview({ firstYear, lastYear, lanes }: TimelineOverview): string {
  const counts = lanes.map(
    ({ kind, spans }) => `${KIND_APPEARANCES[kind].label}, ${formatCount(spans.length, 'moment')}`,
  );
  return [`Life at a glance, ${firstYear} to ${lastYear}`, ...counts].join('. ');
}

/** Every item on one axis of years. Each kind has a lane, which is drawn as a single path. */
export function OverviewCard({ overview, selectedKind }: OverviewCardProps): ReactNode {
  const { colors, hues } = useTheme();
  const [width, setWidth] = useState(0);
  const { lanes, ticks, todayPosition } = overview;
  const height = lanes.length * LANE_HEIGHT;
  const getX = (position: number): number => BAR_THICKNESS / 2 + position * (width - BAR_THICKNESS);
  const getFill = (kind: TimelineKind): string => hues[KIND_APPEARANCES[kind].hue].fill;

  return (
    <Card accessibleName={describeOverview(overview)} style={styles.card}>
      <Text variant="label">Life at a glance</Text>
      <Inline aria-hidden gap="sm" align="flex-start">
        <View>
          {lanes.map(({ kind }) => (
            <View key={kind} style={styles.laneIcon}>
              <Icon name={KIND_APPEARANCES[kind].icon} size="xs" tint={getFill(kind)} />
            </View>
          ))}
        </View>
        <Stack gap="xs" fill onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          <Svg width={width} height={height}>
            <Path
              d={ticks.map(({ position }) => `M${getX(position)} 0V${height}`).join('')}
              stroke={colors.track}
            />
            <Path
              d={`M${getX(todayPosition)} 0V${height}`}
              stroke={colors.brand}
              strokeDasharray={[borderWidth.ring, borderWidth.ring]}
            />
            {lanes.map(({ kind, spans }, index) => {
              const y = (index + 0.5) * LANE_HEIGHT;
              const isDimmed = selectedKind !== null && selectedKind !== kind;
              return (
                <G key={kind} opacity={isDimmed ? opacity.disabled : 1}>
                  <Path d={`M${getX(0)} ${y}H${width}`} stroke={colors.track} />
                  <Path
                    d={spans
                      .map(({ start, end }) => `M${getX(start)} ${y}H${getX(end) + MIN_BAR_LENGTH}`)
                      .join('')}
                    stroke={getFill(kind)}
                    strokeWidth={BAR_THICKNESS}
                    strokeLinecap="round"
                  />
                </G>
              );
            })}
          </Svg>
          <View style={styles.axis}>
            {ticks.map(({ year, position }) => (
              <Text
                key={year}
                variant="badge"
                color="secondaryText"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                style={[styles.tick, { left: `${position * 100}%` }]}
              >
                {year}
              </Text>
            ))}
          </View>
        </Stack>
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.sm },
  laneIcon: { height: LANE_HEIGHT, justifyContent: 'center' },
  axis: { height: LANE_HEIGHT },
  tick: { position: 'absolute' },
});
