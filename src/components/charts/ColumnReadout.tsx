import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { createThemedStyles } from '@/themes/ThemeContext';
import { opacity, radius, size, spacing } from '@/themes/tokens';

import { Icon } from '../Icon';
import { Inline } from '../layout/Stack';
import { Text } from '../Text';

interface ColumnReadoutProps {
  name: string;
  figures: string;
  onPress?(): void;
}

/** The selected column's figures in words. */
export function ColumnReadout({ name, figures, onPress }: ColumnReadoutProps): ReactNode {
  const styles = useStyles();
  const texts = (
    <Inline gap="xs" justify="space-between" wrap fill>
      <Text variant="caption">{name}</Text>
      <Text variant="strongCaption">{figures}</Text>
    </Inline>
  );
  if (!onPress) return <View style={styles.readout}>{texts}</View>;
  return (
    <Pressable
      role="button"
      aria-label={`Open ${name}`}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.readout, pressed && styles.pressed]}
    >
      {texts}
      <Icon name="chevron-right" size="sm" color="secondaryText" />
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  readout: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: size.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
    backgroundColor: colors.pressed,
  },
  pressed: { opacity: opacity.pressed },
}));
