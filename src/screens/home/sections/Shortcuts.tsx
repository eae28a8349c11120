import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Inline } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import type { StackParams } from '@/navigation/params';
import { motion, spacing } from '@/themes/tokens';
import { MAX_COMPACT_FONT_SCALE } from '@/themes/typography';

/** A shortcut's route name is also its label. */
const SHORTCUTS = [
  { route: 'Budgets', icon: 'gauge' },
  { route: 'Vehicles', icon: 'car' },
  { route: 'Events', icon: 'calendar-star' },
  { route: 'Goals', icon: 'piggy-bank' },
  { route: 'Reminders', icon: 'bell' },
] as const satisfies { route: keyof StackParams; icon: IconName }[];

export function Shortcuts(): ReactNode {
  const navigation = useNavigation();
  return (
    <Inline gap="none" style={styles.row}>
      {SHORTCUTS.map(({ route, icon }) => (
        <Pressable
          key={route}
          role="button"
          aria-label={route}
          onPress={() => navigation.navigate(route)}
          style={({ pressed }) => [styles.shortcut, pressed && styles.pressed]}
        >
          <IconTile icon={icon} size="lg" />
          <Text
            variant="badge"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {route}
          </Text>
        </Pressable>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.sm },
  shortcut: { flex: 1, alignItems: 'center', gap: spacing.label },
  pressed: { transform: [{ scale: motion.pressedScale }] },
});
