import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { createThemedStyles, useTheme } from '@/themes/ThemeContext';
import { borderWidth, radius, size, spacing } from '@/themes/tokens';
import { MAX_FONT_SCALE, typography } from '@/themes/typography';

import { useSurfaceStyle } from '../layout/SurfaceContext';

export interface TextBoxProps extends Omit<TextInputProps, 'style' | 'children'> {
  /** The accessible name. */
  label: string;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** An outlined text input. In a form, use a field, which adds the visible label and the error. */
export function TextBox({
  label,
  hasError = false,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...props
}: TextBoxProps): ReactNode {
  const styles = useStyles();
  const surfaceStyle = useSurfaceStyle();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[styles.box, surfaceStyle, isFocused && styles.focused, hasError && styles.invalid]}
    >
      {leading !== undefined && <View style={styles.leading}>{leading}</View>}
      <TextInput
        aria-label={label}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.faintText}
        cursorColor={colors.brand}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          leading !== undefined && styles.inputAfterLeading,
          props.multiline && styles.multiline,
        ]}
        {...props}
      />
      {trailing !== undefined && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    minHeight: size.field,
    borderWidth: borderWidth.control,
    borderRadius: radius.field,
  },
  focused: { borderColor: colors.brand },
  invalid: { borderColor: colors.negative },
  leading: { justifyContent: 'center', paddingLeft: spacing.field },
  trailing: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: size.touchTarget,
    paddingRight: spacing.xs,
  },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    paddingHorizontal: spacing.field,
    paddingVertical: spacing.md,
    color: colors.text,
    // The box's border shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  inputAfterLeading: { paddingLeft: spacing.sm },
  multiline: { height: size.multilineField, textAlignVertical: 'top' },
}));
