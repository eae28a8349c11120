import type { CategoryColor } from '@waypurse/domain/records/tables/categories';
import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { useTheme } from '@/themes/ThemeContext';
import { borderWidth, iconSize, opacity, radius, size, spacing } from '@/themes/tokens';
import { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE } from '@/themes/typography';

import { Icon, type IconName } from '../Icon';
import { useSurfaceStyle } from '../layout/SurfaceContext';
import { Text } from '../Text';
import type { ButtonAction } from './Button';

interface ChipProps extends ButtonAction, Pick<PressableProps, 'onLayout'> {
  role?: 'button' | 'radio' | 'checkbox';
  accessibleName?: string;
  isSelected?: boolean;
  icon?: IconName;
  /** Shown as a swatch at rest, and as the fill when selected. */
  hue?: CategoryColor;
  /** Boxes share the width of an `Inline` equally. */
  shape?: 'pill' | 'box';
  /** Adds a chevron, for a chip that opens a sheet of choices. */
  hasMenu?: boolean;
}

export function Chip({
  label,
  onPress,
  onLayout,
  role = 'button',
  accessibleName,
  isSelected = false,
  icon,
  hue,
  shape = 'pill',
  hasMenu = false,
}: ChipProps): ReactNode {
  const surfaceStyle = useSurfaceStyle();
  const { colors, hues } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const maxWidth = Math.min(size.maxChipWidth * fontScale, width - 2 * spacing.gutter);
  const { fill, onFill } = hue ? hues[hue] : { fill: colors.brand, onFill: colors.onBrand };
  const foreground = isSelected ? onFill : colors.text;
  const hasSwatch = hue !== undefined && !isSelected;
  return (
    <Pressable
      role={role}
      aria-label={accessibleName ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      onLayout={onLayout}
      style={({ pressed }) => [
        styles.chip,
        styles[shape],
        { maxWidth },
        isSelected ? { backgroundColor: fill, borderColor: fill } : surfaceStyle,
        pressed && styles.pressed,
      ]}
    >
      {hasSwatch && <View style={[styles.swatch, { backgroundColor: fill }]} />}
      {!hasSwatch && icon && <Icon name={icon} size="sm" tint={foreground} />}
      <Text
        variant="chip"
        numberOfLines={1}
        maxFontSizeMultiplier={shape === 'box' ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
        style={[styles.label, { color: foreground }]}
      >
        {label}
      </Text>
      {hasMenu && <Icon name="chevron-down" size="sm" tint={foreground} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.label,
    minHeight: size.touchTarget,
    borderWidth: borderWidth.control,
  },
  pill: { minWidth: size.touchTarget, paddingHorizontal: spacing.field, borderRadius: radius.pill },
  box: { flex: 1, borderRadius: radius.chip },
  // As wide as the icon that replaces it, so that selecting a chip moves nothing.
  swatch: {
    width: size.swatch,
    height: size.swatch,
    marginHorizontal: (iconSize.sm - size.swatch) / 2,
    borderRadius: radius.swatch,
  },
  label: { flexShrink: 1 },
  pressed: { opacity: opacity.pressed },
});
