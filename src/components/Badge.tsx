import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, TONE_ROLES } from '@/themes/palettes';
import { useTheme } from '@/themes/ThemeContext';
import { radius, spacing } from '@/themes/tokens';
import { MAX_COMPACT_FONT_SCALE } from '@/themes/typography';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A short status, such as "Over limit". */
export function Badge({ label, tone = 'brand', icon }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, tint } = TONE_ROLES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[tint] }]}>
      {icon && <Icon name={icon} size="xs" color={foreground} />}
      <Text variant="badge" color={foreground} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
});
