import { type ReactNode, useState } from 'react';

import type { ColorRole } from '@/themes/palettes';
import { fitFontSize } from '@/themes/typography';

import { Text } from './Text';

interface FigureProps {
  variant: 'headline' | 'figure';
  color?: ColorRole;
  children: string;
}

/** A large figure on one line. It shrinks to fit its column, so no digit is ever cut off. */
export function Figure({ variant, color, children }: FigureProps): ReactNode {
  const [width, setWidth] = useState(Infinity);
  return (
    <Text
      variant={variant}
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || Infinity)}
      style={{ fontSize: fitFontSize(variant, children.length, width) }}
    >
      {children}
    </Text>
  );
}
