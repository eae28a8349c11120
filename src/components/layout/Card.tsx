import type { ReactNode } from 'react';
import { Pressable, type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/themes/ThemeContext';
import { borderWidth, radius, spacing } from '@/themes/tokens';

import { useSurfaceStyle } from './SurfaceContext';

interface CardProps {
  /** Makes a screen reader announce the card as one element. Leave it out if it holds controls. */
  accessibleName?: string;
  /** Makes the whole card a button. */
  onPress?(): void;
  /** False when the content, such as a row, brings its own padding. */
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  accessibleName,
  onPress,
  isPadded = true,
  style,
  children,
}: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.card, useSurfaceStyle(), isPadded && styles.padded, style];
  if (!onPress) {
    const isGroup = accessibleName !== undefined;
    return (
      <View
        accessible={isGroup}
        role={isGroup ? 'group' : undefined}
        aria-label={accessibleName}
        style={cardStyle}
      >
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      onPress={onPress}
      style={({ pressed }) => [cardStyle, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderWidth: borderWidth.container, borderRadius: radius.card, overflow: 'hidden' },
  padded: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.field },
  pressed: { backgroundColor: colors.pressed },
}));
