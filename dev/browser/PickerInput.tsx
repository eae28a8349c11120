import { type ReactNode, useState } from 'react';

import type { PickerProps } from '@/device/device';
import { useTheme } from '@/themes/ThemeContext';
import { borderWidth, radius, size, spacing } from '@/themes/tokens';
import { typography } from '@/themes/typography';

interface PickerInputProps<Value extends string> extends PickerProps<Value> {
  type: 'date' | 'time';
  isValid(text: string): text is Value;
}

/** The browser's date or time input in the app's theme. Like a wheel, it reports only valid values. */
export function PickerInput<Value extends string>({
  type,
  label,
  value,
  isValid,
  onChange,
}: PickerInputProps<Value>): ReactNode {
  const { colors, scheme } = useTheme();
  const [incompleteText, setIncompleteText] = useState<string | null>(null);

  function handleChange(text: string): void {
    setIncompleteText(isValid(text) ? null : text);
    if (isValid(text)) onChange(text);
  }

  return (
    <input
      type={type}
      aria-label={label}
      value={incompleteText ?? value}
      onChange={(event) => handleChange(event.target.value)}
      onBlur={() => setIncompleteText(null)}
      style={{
        ...typography.input,
        boxSizing: 'border-box',
        width: '100%',
        minWidth: 0,
        height: size.field,
        paddingInline: spacing.lg,
        border: `${borderWidth.control}px solid ${colors.outline}`,
        borderRadius: radius.field,
        outlineColor: colors.brand,
        backgroundColor: colors.card,
        color: colors.text,
        colorScheme: scheme,
      }}
    />
  );
}
