import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import type { ColorRole } from '@/themes/palettes';
import { createThemedStyles, useTheme } from '@/themes/ThemeContext';
import { borderWidth, opacity, radius, size, spacing } from '@/themes/tokens';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

const LABEL_COLORS = {
  primary: 'onBrand',
  secondary: 'text',
  text: 'brandText',
  destructive: 'negative',
  /** Only for the dialog that confirms a destructive action. */
  confirmDestructive: 'onNegative',
} satisfies Record<string, ColorRole>;

/** A labelled callback, from which a component renders its own button. */
export interface ButtonAction {
  label: string;
  onPress(): void;
}

interface ButtonProps extends ButtonAction {
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** A fuller name for screen readers, where `label` repeats on one screen. */
  accessibleName?: string;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner, and ignores presses. */
  isBusy?: boolean;
  /** Takes the free width of an `Inline`. */
  fill?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibleName,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  fill = false,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibleName ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isCompact && styles.compact,
        styles[variant],
        fill && styles.fill,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {!isBusy && icon && <Icon name={icon} color={labelColor} />}
      <Text variant="button" color={labelColor} align="center" style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: size.button,
    maxWidth: '100%',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  compact: { minHeight: size.touchTarget, paddingHorizontal: spacing.lg },
  // Unlike `flex`, this keeps the label's width as the basis, so a row that is too narrow can wrap.
  fill: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
  primary: { backgroundColor: colors.brand },
  secondary: { borderWidth: borderWidth.control, borderColor: colors.strongOutline },
  text: { minHeight: size.touchTarget, paddingHorizontal: spacing.sm },
  destructive: { borderWidth: borderWidth.control, borderColor: colors.negative },
  confirmDestructive: { backgroundColor: colors.negative },
}));
