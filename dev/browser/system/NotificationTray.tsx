import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { useStore } from 'zustand';

import { BrandMark } from '@/components/BrandMark';
import { IconButton } from '@/components/controls/IconButton';
import { Inline, Stack } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { createThemedStyles } from '@/themes/ThemeContext';
import { borderWidth, radius, shadow, size, spacing } from '@/themes/tokens';

import { notifier } from '../notifier';

const MAX_VISIBLE_COUNT = 3;

export function NotificationTray(): ReactNode {
  const styles = useStyles();
  const notifications = useStore(notifier.delivered);
  if (notifications.length === 0) return null;
  return (
    <Stack role="region" aria-label="Delivered notifications" gap="sm" style={styles.tray}>
      {notifications.slice(0, MAX_VISIBLE_COUNT).map((notification) => (
        <Inline key={notification.id} gap="none" style={styles.card}>
          <Pressable
            role="button"
            onPress={() => notifier.tapNotification(notification)}
            style={styles.content}
          >
            <BrandMark size="sm" />
            <Stack gap="none" fill>
              <Text variant="button" numberOfLines={1}>
                {notification.title}
              </Text>
              <Text variant="caption">{notification.body}</Text>
            </Stack>
          </Pressable>
          <IconButton
            icon="close"
            label="Dismiss notification"
            variant="plain"
            onPress={() => notifier.dismissNotification(notification)}
          />
        </Inline>
      ))}
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tray: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.columnWidth,
    padding: spacing.sm,
  },
  card: {
    padding: spacing.md,
    borderWidth: borderWidth.container,
    borderRadius: radius.sheet,
    borderColor: colors.strongOutline,
    backgroundColor: colors.raisedCard,
    boxShadow: `${shadow.raised} ${colors.shadow}`,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));
