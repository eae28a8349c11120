import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '@/themes/palettes';
import { spacing } from '@/themes/tokens';

import { Button, type ButtonAction } from '../controls/Button';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Card } from '../layout/Card';
import { Stack } from '../layout/Stack';
import { Text } from '../Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The step that fills the screen. */
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} size="lg" />
      <Stack gap="xs">
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      </Stack>
      {(action ?? secondaryAction) && (
        <Stack gap="xs" style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="text" {...secondaryAction} />}
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xl,
  },
  actions: { alignSelf: 'stretch' },
});
