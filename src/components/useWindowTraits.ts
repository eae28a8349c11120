import { useWindowDimensions } from 'react-native';

import { breakpoint } from '@/themes/tokens';
import { MAX_COMPACT_FONT_SCALE } from '@/themes/typography';

interface WindowTraits {
  isNarrow: boolean;
  isShort: boolean;
  hasLargeText: boolean;
}

/** The conditions under which a layout has less room than it was designed for. */
export function useWindowTraits(): WindowTraits {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isNarrow: width < breakpoint.width,
    isShort: height < breakpoint.height,
    hasLargeText: fontScale > MAX_COMPACT_FONT_SCALE,
  };
}
