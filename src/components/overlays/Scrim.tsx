import { type ReactNode, useEffect, useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useTheme } from '@/themes/ThemeContext';
import { motion, opacity } from '@/themes/tokens';

import { useSheetState } from './SheetContext';

/** Dims what lies beneath an overlay. Screen readers use the overlay's own Close or Cancel. */
export function Scrim({ onPress }: { onPress(): void }): ReactNode {
  const { colors } = useTheme();
  const { isClosing } = useSheetState();
  const scrimOpacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: scrimOpacity.get() }));

  useEffect(() => {
    const target = isClosing ? 0 : opacity.scrim;
    scrimOpacity.set(withTiming(target, { duration: motion.sheetDurationMs }));
  }, [isClosing, scrimOpacity]);

  // The second tap of a double tap lands here, and would close what the first tap opened.
  const acceptsPressRef = useRef(false);
  useEffect(() => {
    const timer = setTimeout(() => {
      acceptsPressRef.current = true;
    }, motion.doubleTapIntervalMs);
    return () => clearTimeout(timer);
  }, []);

  function handlePress(): void {
    if (acceptsPressRef.current) onPress();
  }

  return (
    <Pressable aria-hidden tabIndex={-1} onPress={handlePress} style={StyleSheet.absoluteFill}>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, fadeStyle]}
      />
    </Pressable>
  );
}
