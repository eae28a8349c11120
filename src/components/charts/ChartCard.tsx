import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/themes/ThemeContext';
import { radius, size } from '@/themes/tokens';

import { Card } from '../layout/Card';
import { Inline, Stack } from '../layout/Stack';
import { Text } from '../Text';
import type { ChartSeries } from './chartData';

interface ChartCardProps {
  title: string;
  /** What the chart covers or shows, in one line. */
  caption?: string;
  legend?: readonly ChartSeries[];
  children: ReactNode;
}

export function ChartCard({ title, caption, legend = [], children }: ChartCardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Card>
      <Stack gap="xs">
        <Inline gap="sm" wrap>
          <Text role="heading" variant="label" style={styles.title}>
            {title}
          </Text>
          {legend.map(({ name, color }) => (
            <Inline key={name} gap="xs" aria-hidden>
              <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
              <Text variant="badge">{name}</Text>
            </Inline>
          ))}
        </Inline>
        {caption !== undefined && <Text variant="caption">{caption}</Text>}
      </Stack>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, flexShrink: 1 },
  swatch: { width: size.swatch, height: size.swatch, borderRadius: radius.swatch },
});
