import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import type { ColorRole } from '@/themes/palettes';
import { createThemedStyles } from '@/themes/ThemeContext';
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

const useColorStyles = createThemedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([role, color]) => [role, { color }])),
);

export function Text({ variant = 'body', color, align, style, ...props }: TextProps): ReactNode {
  const colorStyles = useColorStyles();
  const defaultColor = variant === 'label' || variant === 'caption' ? 'secondaryText' : 'text';
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        variantStyles[variant],
        colorStyles[color ?? defaultColor],
        align && alignStyles[align],
        style,
      ]}
      {...props}
    />
  );
}
