import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorRole } from '@/themes/palettes';
import { radius, spacing } from '@/themes/tokens';

import { Figure } from '../Figure';
import { Text } from '../Text';
import { Card } from './Card';
import { Inline, Stack } from './Stack';

interface HeadlineTileProps {
  label: string;
  /** The formatted figure. */
  value: string;
  color?: ColorRole;
  caption?: string;
  badge?: ReactNode;
  onPress?(): void;
  /** Beneath the figure, such as a `ProgressSummary`. */
  children?: ReactNode;
}

/** The one large figure of a panel. */
export function HeadlineTile({
  label,
  value,
  color,
  caption,
  badge,
  onPress,
  children,
}: HeadlineTileProps): ReactNode {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Inline gap="sm">
        <Stack fill>
          <Text variant="label">{label}</Text>
        </Stack>
        {badge}
      </Inline>
      <Figure variant="headline" color={color}>
        {value}
      </Figure>
      {caption !== undefined && <Text variant="caption">{caption}</Text>}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { gap: spacing.sm, borderRadius: radius.sheet } });
