import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { TONE_ROLES } from '@/themes/palettes';
import { createThemedStyles, useTheme } from '@/themes/ThemeContext';
import { borderWidth, radius, shadow, size, spacing } from '@/themes/tokens';

import { Button } from '../controls/Button';
import { IconTile } from '../IconTile';
import { Stack } from '../layout/Stack';
import { Text } from '../Text';
import { hideToast, type ToastContent } from './toast';
import { TONE_ICONS } from './toneIcons';

function ToastCard({ title, detail, tone = 'positive', action }: ToastContent): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.card, !action && styles.passThrough]}>
      <View style={[styles.stripe, { backgroundColor: colors[TONE_ROLES[tone].fill] }]} />
      <IconTile icon={TONE_ICONS[tone]} tone={tone} size="sm" />
      <Stack gap="none" fill>
        <Text variant="button" numberOfLines={2}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" numberOfLines={3}>
            {detail}
          </Text>
        )}
      </Stack>
      {action && (
        <Button
          variant="text"
          label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // The library only moves a hidden toast off screen, where a screen reader would still find it.
  card: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastCard {...props} />,
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast type="card" config={TOAST_CONFIG} topOffset={insets.top + spacing.xs} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    padding: spacing.sm,
    borderWidth: borderWidth.container,
    borderRadius: radius.iconTile,
    borderColor: colors.strongOutline,
    backgroundColor: colors.raisedCard,
    boxShadow: `${shadow.raised} ${colors.shadow}`,
  },
  // Keeps the Back button beneath a confirmation usable.
  passThrough: { pointerEvents: 'none' },
  stripe: { alignSelf: 'stretch', width: size.stripe, borderRadius: radius.pill },
}));
