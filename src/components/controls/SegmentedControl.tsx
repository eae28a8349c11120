import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';

import { useDevice } from '@/device/DeviceContext';
import { createThemedStyles } from '@/themes/ThemeContext';
import { borderWidth, motion, opacity, radius, size, spacing } from '@/themes/tokens';
import { MAX_COMPACT_FONT_SCALE } from '@/themes/typography';

import { useSurfaceStyle } from '../layout/SurfaceContext';
import { Text } from '../Text';
import type { Option } from './option';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A single choice among two to five short labels. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const surfaceStyle = useSurfaceStyle();
  const { haptics } = useDevice();
  const selectedIndex = options.findIndex((option) => option.value === value);
  const segmentPercent = 100 / options.length;
  const thumbIndex = useDerivedValue(() => withSpring(selectedIndex, motion.thumbSpring));
  const thumbPosition = useAnimatedStyle(() => ({ left: `${thumbIndex.get() * segmentPercent}%` }));

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, surfaceStyle]}>
      <View style={styles.segments}>
        {selectedIndex >= 0 && (
          <Animated.View style={[styles.thumb, { width: `${segmentPercent}%` }, thumbPosition]} />
        )}
        {options.map((option, index) => (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-checked={index === selectedIndex}
            onPress={() => {
              haptics.play('selection');
              onChange(option.value);
            }}
            style={({ pressed }) => [styles.segment, pressed && styles.pressed]}
          >
            <Text
              variant="button"
              color={index === selectedIndex ? 'onBrand' : 'secondaryText'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { padding: spacing.xs, borderWidth: borderWidth.container, borderRadius: radius.pill },
  segments: { flexDirection: 'row' },
  segment: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: size.touchTarget },
  thumb: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
  },
  pressed: { opacity: opacity.pressed },
}));
