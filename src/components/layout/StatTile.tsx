import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorRole } from '@/themes/palettes';
import { spacing } from '@/themes/tokens';

import { Figure } from '../Figure';
import { Text } from '../Text';
import { Card } from './Card';
import { Inline } from './Stack';

interface StatTileProps {
  label: string;
  /** The formatted figure. */
  value: string;
  color?: ColorRole;
  caption?: string;
  onPress?(): void;
}

/** A supporting figure. Put two in a `StatRow`. */
export function StatTile({ label, value, color, caption, onPress }: StatTileProps): ReactNode {
  return (
    <Card
      accessibleName={[label, value, caption].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.tile}
    >
      <Text variant="label">{label}</Text>
      <Figure variant="figure" color={color}>
        {value}
      </Figure>
      {caption !== undefined && <Text variant="caption">{caption}</Text>}
    </Card>
  );
}

export function StatRow({ children }: { children: ReactNode }): ReactNode {
  return <Inline align="stretch">{children}</Inline>;
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: spacing.xs, paddingVertical: spacing.md },
});
