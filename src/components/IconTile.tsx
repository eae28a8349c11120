import type { Category } from '@waypurse/domain/records/schema';
import type { CategoryColor } from '@waypurse/domain/records/tables/categories';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, TONE_ROLES } from '@/themes/palettes';
import { useTheme } from '@/themes/ThemeContext';
import { radius, tileSize } from '@/themes/tokens';

import { Icon, type IconName, toIconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  /** A solid fill. Without it, the tile is tinted by `tone`. */
  hue?: CategoryColor;
  tone?: Tone;
  size?: keyof typeof tileSize;
}

export function IconTile({ icon, hue, tone = 'brand', size = 'md' }: IconTileProps): ReactNode {
  const { colors, hues } = useTheme();
  const { foreground, tint } = TONE_ROLES[tone];
  const { fill, onFill } = hue ? hues[hue] : { fill: colors[tint], onFill: colors[foreground] };
  return (
    <View style={[styles.tile, styles[size], { backgroundColor: fill }]}>
      <Icon name={icon} size={size === 'lg' ? 'xl' : 'md'} tint={onFill} />
    </View>
  );
}

interface CategoryTileProps extends Pick<IconTileProps, 'size'> {
  category: Pick<Category, 'icon' | 'color'>;
}

export function CategoryTile({ category, size }: CategoryTileProps): ReactNode {
  return <IconTile icon={toIconName(category.icon)} hue={category.color} size={size} />;
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  sm: { width: tileSize.sm, height: tileSize.sm, borderRadius: radius.field },
  md: { width: tileSize.md, height: tileSize.md, borderRadius: radius.iconTile },
  lg: { width: tileSize.lg, height: tileSize.lg, borderRadius: radius.card },
});
