import type { ReactNode } from 'react';
import { Image } from 'react-native';

import { useTheme } from '@/themes/ThemeContext';
import { tileSize } from '@/themes/tokens';

const MARK_SOURCES = {
  light: require('../../assets/icons/splash-light.png'),
  dark: require('../../assets/icons/splash-dark.png'),
};

export function BrandMark({ size }: { size: keyof typeof tileSize }): ReactNode {
  const { scheme } = useTheme();
  return (
    <Image
      aria-hidden
      source={MARK_SOURCES[scheme]}
      style={{ width: tileSize[size], height: tileSize[size] }}
    />
  );
}
