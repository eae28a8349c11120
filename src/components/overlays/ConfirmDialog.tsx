import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { ScrollView, View } from 'react-native';

import { useDevice } from '@/device/DeviceContext';
import { type Tone, TONE_ROLES } from '@/themes/palettes';
import { createThemedStyles, useTheme } from '@/themes/ThemeContext';
import { radius, size, spacing } from '@/themes/tokens';

import { Button } from '../controls/Button';
import { TONE_ICONS } from '../feedback/toneIcons';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Inline, Stack } from '../layout/Stack';
import { Text } from '../Text';
import { Scrim } from './Scrim';
import { useSheet, useSheetState } from './SheetContext';
import { useBackButton } from './useBackButton';

export interface ConfirmOptions {
  /** A question. */
  title: string;
  /** Names the item, and says what follows. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The default, `negative`, is for a destructive action. */
  tone?: Tone;
  icon?: IconName;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  tone = 'negative',
  icon,
  onAnswer,
}: ConfirmOptions & { onAnswer(isConfirmed: boolean): void }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { haptics } = useDevice();
  const { close } = useSheet();
  const { isTop, isClosing } = useSheetState();
  const isDestructive = tone === 'negative';

  function submitAnswer(isConfirmed: boolean): void {
    close();
    onAnswer(isConfirmed);
  }
  const handleCancel = (): void => submitAnswer(false);

  useBackButton(isTop, handleCancel);
  useEffect(() => {
    if (isDestructive) haptics.play('warning');
  }, [haptics, isDestructive]);
  // A dialog that a sign-out removes counts as cancelled, so its promise always settles.
  const handleUnmount = useEffectEvent(() => onAnswer(false));
  useEffect(() => () => handleUnmount(), []);

  return (
    <View style={styles.container}>
      <Scrim onPress={handleCancel} />
      {!isClosing && (
        <View
          role="alertdialog"
          aria-label={title}
          aria-modal
          onAccessibilityEscape={handleCancel}
          style={styles.dialog}
        >
          <View style={[styles.stripe, { backgroundColor: colors[TONE_ROLES[tone].fill] }]} />
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <IconTile icon={icon ?? TONE_ICONS[tone]} tone={tone} />
            <Stack gap="sm">
              <Text role="heading" variant="title">
                {title}
              </Text>
              <Text color="secondaryText">{message}</Text>
            </Stack>
            <Inline gap="sm" justify="flex-end" wrap>
              <Button variant="secondary" isCompact label={cancelLabel} onPress={handleCancel} />
              <Button
                variant={isDestructive ? 'confirmDestructive' : 'primary'}
                isCompact
                label={confirmLabel}
                onPress={() => submitAnswer(true)}
              />
            </Inline>
          </ScrollView>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: {
    width: '100%',
    maxWidth: size.dialogWidth,
    maxHeight: '90%',
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.raisedCard,
  },
  stripe: { height: size.stripe },
  content: { gap: spacing.lg, padding: spacing.xl },
}));
