import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { ButtonAction } from '@/components/controls/Button';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { createThemedStyles } from '@/themes/ThemeContext';
import { motion, radius, size, spacing } from '@/themes/tokens';
import { MAX_COMPACT_FONT_SCALE } from '@/themes/typography';

interface TabButtonProps extends ButtonAction {
  icon: IconName;
  isSelected: boolean;
}

export function TabButton({ label, icon, isSelected, onPress }: TabButtonProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'brandText' : 'faintText';
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]} />
      <Icon name={icon} size="lg" color={color} />
      <Text
        variant="badge"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  indicator: { width: size.tabIndicatorWidth, height: size.stripe, borderRadius: radius.pill },
  selectedIndicator: { backgroundColor: colors.brand },
  pressed: { transform: [{ scale: motion.pressedScale }] },
}));
