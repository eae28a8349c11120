import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import type { ColorRole } from '@/themes/palettes';
import { useTheme } from '@/themes/ThemeContext';
import { iconSize } from '@/themes/tokens';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSize;
  color?: ColorRole;
  /** A resolved theme colour, such as that of a category's hue. It overrides `color`. */
  tint?: string;
}

/** Narrows a stored icon name, which another client may have written, to one that the font has. */
export function toIconName(name: string): IconName {
  return Object.hasOwn(MaterialCommunityIcons.glyphMap, name) ? (name as IconName) : 'tag';
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 'md', color = 'text', tint }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={iconSize[size]}
      color={tint ?? colors[color]}
    />
  );
}
