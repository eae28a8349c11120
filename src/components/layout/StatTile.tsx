import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorRole } from '@/themes/palettes';
import { spacing } from '@/themes/tokens';

import { Figure } from '../Figure';
import { Text } from '../Text';
import { useWindowTraits } from '../useWindowTraits';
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
  const { hasLargeText } = useWindowTraits();
  return (
    <Card
      accessibleName={[label, value, caption].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.tile, hasLargeText && styles.fullWidth]}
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
  const { hasLargeText } = useWindowTraits();
  return (
    <Inline align="stretch" wrap={hasLargeText}>
      {children}
    </Inline>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: spacing.xs, paddingVertical: spacing.md },
  fullWidth: { minWidth: '100%' },
});
