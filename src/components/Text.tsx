import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import type { ColorRole } from '@/themes/palettes';
import { useTheme } from '@/themes/ThemeContext';
import { getMaxFontScale, type TextVariant, typography } from '@/themes/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'center' | 'right';
}

const variantStyles = StyleSheet.create(typography);
const alignStyles = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

export function Text({ variant = 'body', color, align, style, ...props }: TextProps): ReactNode {
  const { colors } = useTheme();
  const defaultColor = variant === 'label' || variant === 'caption' ? 'secondaryText' : 'text';
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        variantStyles[variant],
        { color: colors[color ?? defaultColor] },
        align && alignStyles[align],
        style,
      ]}
      {...props}
    />
  );
}
