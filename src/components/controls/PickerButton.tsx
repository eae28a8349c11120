import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { createThemedStyles } from '@/themes/ThemeContext';
import { borderWidth, radius, size, spacing } from '@/themes/tokens';

import { Icon, type IconName } from '../Icon';
import { useSurfaceStyle } from '../layout/SurfaceContext';
import { Text } from '../Text';

interface PickerButtonProps {
  /** What is picked, such as "Date". The accessible name is this and the shown text. */
  label: string;
  /** The current choice in words, or null for none. */
  text: string | null;
  placeholder?: string;
  icon?: IconName;
  hasError?: boolean;
  onPress(): void;
}

/** A button that looks like a field, and opens a sheet in which its value is picked. */
export function PickerButton({
  label,
  text,
  placeholder = 'Choose',
  icon,
  hasError = false,
  onPress,
}: PickerButtonProps): ReactNode {
  const styles = useStyles();
  const surfaceStyle = useSurfaceStyle();
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${text ?? placeholder}`}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        surfaceStyle,
        hasError && styles.invalid,
        pressed && styles.pressed,
      ]}
    >
      {icon && <Icon name={icon} color="brandText" />}
      <Text
        variant="input"
        color={text === null ? 'faintText' : 'text'}
        numberOfLines={2}
        style={styles.text}
      >
        {text ?? placeholder}
      </Text>
      {!icon && <Icon name="chevron-down" color="secondaryText" />}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: size.field,
    paddingHorizontal: spacing.field,
    borderWidth: borderWidth.control,
    borderRadius: radius.field,
  },
  text: { flex: 1 },
  invalid: { borderColor: colors.negative },
  pressed: { backgroundColor: colors.pressed },
}));
