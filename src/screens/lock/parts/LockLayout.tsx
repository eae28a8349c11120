import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Arch } from '@/components/layout/Arch';
import { ScreenFrame, useBottomPadding } from '@/components/layout/ScreenFrame';
import { Stack } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Wordmark } from '@/components/Wordmark';
import { createThemedStyles } from '@/themes/ThemeContext';
import { borderWidth, radius, spacing } from '@/themes/tokens';

interface LockLayoutProps {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons, and any banner above them. */
  children: ReactNode;
}

export function LockLayout({ icon, title, message, children }: LockLayoutProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  return (
    <ScreenFrame>
      <ScrollView bounces={false} contentContainerStyle={[styles.content, { paddingBottom }]}>
        <Stack style={styles.panel}>
          <Wordmark />
          <Stack align="center" justify="center" style={styles.content}>
            <Stack style={styles.ring}>
              <Stack style={styles.ring}>
                <Stack style={styles.disc}>
                  <Icon name={icon} size="xl" color="onBrand" />
                </Stack>
              </Stack>
            </Stack>
          </Stack>
        </Stack>
        <Arch />
        <Stack gap="xl" style={styles.body}>
          <Stack gap="sm">
            <Text role="heading" variant="screenTitle" align="center">
              {title}
            </Text>
            <Text color="secondaryText" align="center">
              {message}
            </Text>
          </Stack>
          <Stack gap="sm">{children}</Stack>
        </Stack>
      </ScrollView>
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1 },
  panel: {
    flexGrow: 1,
    padding: spacing.gutter,
    paddingTop: spacing.xl,
    backgroundColor: colors.panel,
  },
  ring: {
    padding: spacing.lg,
    borderWidth: borderWidth.container,
    borderRadius: radius.pill,
    borderColor: colors.archLine,
  },
  disc: { padding: spacing.xl, borderRadius: radius.pill, backgroundColor: colors.brand },
  body: { paddingHorizontal: spacing.gutter, paddingTop: spacing.lg },
}));
