import { type ReactNode, useDeferredValue } from 'react';
import Animated from 'react-native-reanimated';

/**
 * Reanimated's first mount evaluates most of the library, in one long task. Render this while the
 * splash screen waits for I/O, so that the task blocks no input.
 */
export function ReanimatedWarmUp(): ReactNode {
  // Deferred, because the effects of the first commit start that I/O.
  const isMounted = useDeferredValue(true, false);
  return isMounted && <Animated.View />;
}
