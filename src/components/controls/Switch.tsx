import type { ReactNode } from 'react';
import { Switch as NativeSwitch } from 'react-native';

import { useTheme } from '@/themes/ThemeContext';
import { spacing } from '@/themes/tokens';

export interface SwitchProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

export function Switch({ label, value, onChange, isDisabled }: SwitchProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeSwitch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      disabled={isDisabled}
      hitSlop={spacing.md}
      trackColor={{ false: colors.strongOutline, true: colors.brand }}
      thumbColor={colors.switchThumb}
      ios_backgroundColor={colors.strongOutline}
    />
  );
}
