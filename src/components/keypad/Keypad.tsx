import type { MoneyUnit } from '@waypurse/domain/money/amount';
import { getCurrency } from '@waypurse/domain/money/currency';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { createThemedStyles } from '@/themes/ThemeContext';
import { borderWidth, opacity, radius, size } from '@/themes/tokens';
import { MAX_COMPACT_FONT_SCALE } from '@/themes/typography';

import { useAmountCodec } from '../fields/AmountField';
import { useFormContext } from '../forms/FormContext';
import { useTypedField } from '../forms/useTypedField';
import { Icon } from '../Icon';
import { Inline, Stack } from '../layout/Stack';
import { Text } from '../Text';
import { applyKey, BACKSPACE_KEY, POINT_KEY } from './applyKey';

const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  [POINT_KEY, '0', BACKSPACE_KEY],
];
const KEY_NAMES: Record<string, string> = {
  [POINT_KEY]: 'Decimal point',
  [BACKSPACE_KEY]: 'Backspace',
};

/** Types into the `KeypadAmountField` called `name`. It hides while another field is typed in. */
export function Keypad({ name, unit }: { name: string; unit: MoneyUnit }): ReactNode {
  const styles = useStyles();
  const { activeField, typedTexts } = useFormContext();
  const { text, setText } = useTypedField(name, useAmountCodec(name, unit));
  const { digits } = getCurrency(unit.currency);
  if (activeField !== null && activeField !== name) return null;

  function pressKey(key: string): void {
    // A stored amount already has all its decimals, so the first digit replaces it.
    const isReplacing = typedTexts[name] === undefined && key !== BACKSPACE_KEY;
    setText(applyKey(isReplacing ? '' : text, key, digits));
  }

  return (
    <Stack role="group" aria-label="Keypad" gap="label">
      {KEY_ROWS.map((row, rowIndex) => (
        <Inline key={rowIndex} gap="label">
          {row.map((key) => {
            const isDisabled = key === POINT_KEY && digits === 0;
            return (
              <Pressable
                key={key}
                role="button"
                aria-label={KEY_NAMES[key] ?? key}
                disabled={isDisabled}
                onPress={() => pressKey(key)}
                style={({ pressed }) => [
                  styles.key,
                  pressed && styles.pressed,
                  isDisabled && styles.disabled,
                ]}
              >
                {key === BACKSPACE_KEY ? (
                  <Icon name="backspace" size="lg" />
                ) : (
                  <Text variant="key" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                    {key}
                  </Text>
                )}
              </Pressable>
            );
          })}
        </Inline>
      ))}
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: size.key,
    borderWidth: borderWidth.container,
    borderRadius: radius.field,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  pressed: { backgroundColor: colors.brandTint },
  disabled: { opacity: opacity.disabled },
}));
