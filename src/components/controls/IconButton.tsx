import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { ColorRole } from '@/themes/palettes';
import { createThemedStyles } from '@/themes/ThemeContext';
import { borderWidth, opacity, radius, size } from '@/themes/tokens';

import { Icon, type IconName } from '../Icon';
import { useSurfaceStyle } from '../layout/SurfaceContext';
import type { ButtonAction } from './Button';

interface IconButtonProps extends ButtonAction {
  icon: IconName;
  variant?: 'outlined' | 'plain';
  color?: ColorRole;
  isDisabled?: boolean;
}

/** A round button. `label` is its accessible name. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const surfaceStyle = useSurfaceStyle();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        variant === 'outlined' && [styles.outlined, surfaceStyle],
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} color={color} />
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: size.touchTarget,
    height: size.touchTarget,
    borderRadius: radius.pill,
  },
  outlined: { borderWidth: borderWidth.container },
  pressed: { backgroundColor: colors.pressed },
  disabled: { opacity: opacity.disabled },
}));
