import type { ReactNode } from 'react';

import { IconSet } from '@/themes/IconSet';
import type { ColorRole } from '@/themes/palettes';
import { useTheme } from '@/themes/ThemeContext';
import { iconSize } from '@/themes/tokens';

export type IconName = keyof typeof IconSet.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSize;
  color?: ColorRole;
  /** A resolved theme colour, such as that of a category's hue. It overrides `color`. */
  tint?: string;
}

/** Narrows a stored icon name, which another client may have written, to one that the font has. */
export function toIconName(name: string): IconName {
  return Object.hasOwn(IconSet.glyphMap, name) ? (name as IconName) : 'tag';
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 'md', color = 'text', tint }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <IconSet aria-hidden name={name} size={iconSize[size]} color={tint ?? colors[color]} />;
}
