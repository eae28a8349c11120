import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type Tone, TONE_ROLES } from '@/themes/palettes';
import { useTheme } from '@/themes/ThemeContext';
import { radius, spacing } from '@/themes/tokens';

import { Button, type ButtonAction } from '../controls/Button';
import { Icon, type IconName } from '../Icon';
import { Inline, Stack } from '../layout/Stack';
import { Text } from '../Text';
import { TONE_ICONS } from './toneIcons';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonAction;
}

/** A message that stays in the layout for as long as it is true. */
export function Banner({ message, title, tone = 'brand', icon, action }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, tint } = TONE_ROLES[tone];
  return (
    <Inline
      role={tone === 'negative' ? 'alert' : undefined}
      align="flex-start"
      style={[styles.banner, { backgroundColor: colors[tint] }]}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} color={foreground} />
      <Stack gap="sm" fill>
        <Stack gap="xxs">
          {title !== undefined && <Text variant="button">{title}</Text>}
          <Text variant={title === undefined ? 'chip' : 'caption'}>{message}</Text>
        </Stack>
        {action && (
          <Inline>
            <Button variant="secondary" isCompact {...action} />
          </Inline>
        )}
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.field, borderRadius: radius.iconTile },
});
