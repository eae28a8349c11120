import type { CategoryColor } from '@waypurse/domain/records/tables/categories';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '@/themes/ThemeContext';
import { motion, radius, size } from '@/themes/tokens';

const HUES: CategoryColor[] = ['gold', 'teal', 'magenta', 'blue', 'orange', 'green', 'purple'];
const PIECE_HUES = [...HUES, ...HUES, ...HUES, ...HUES];
const RADIUS_X = 130;
const RADIUS_Y = 72;
const DURATION_MS = 900;
/** Successive multiples of the golden angle spread evenly around a circle. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
/** The fraction of the radius that stays clear for `children`. */
const INNER_FRACTION = 0.55;

interface ConfettiPieceProps {
  index: number;
  hue: CategoryColor;
  progress: SharedValue<number>;
}

function ConfettiPiece({ index, hue, progress }: ConfettiPieceProps): ReactNode {
  const { hues } = useTheme();
  const angle = index * GOLDEN_ANGLE;
  const distance = INNER_FRACTION + ((1 - INNER_FRACTION) * index) / PIECE_HUES.length;
  const position = useAnimatedStyle(() => ({
    transform: [
      { translateX: Math.cos(angle) * distance * RADIUS_X * progress.get() },
      { translateY: Math.sin(angle) * distance * RADIUS_Y * progress.get() },
      { rotate: `${index * progress.get()}rad` },
    ],
  }));
  return <Animated.View style={[styles.piece, { backgroundColor: hues[hue].fill }, position]} />;
}

/** Spreads out once from behind `children`. With reduced motion, Reanimated skips to the end. */
export function Confetti({ children }: { children: ReactNode }): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => {
    const timing = withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) });
    progress.set(withDelay(motion.sheetDurationMs, timing));
  }, [progress]);

  return (
    <View aria-hidden style={styles.container}>
      {PIECE_HUES.map((hue, index) => (
        <ConfettiPiece key={index} index={index} hue={hue} progress={progress} />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    height: 2 * (RADIUS_Y + size.swatch),
    alignItems: 'center',
    justifyContent: 'center',
  },
  piece: {
    position: 'absolute',
    width: size.swatch,
    height: size.stripe,
    borderRadius: radius.swatch,
  },
});
