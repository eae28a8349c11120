import type { MoneyUnit } from '@waypurse/domain/money/amount';
import { getCurrency } from '@waypurse/domain/money/currency';
import { type ReactNode, useRef, useState } from 'react';
import { Keyboard, Pressable, TextInput, View } from 'react-native';

import { createThemedStyles, useTheme } from '@/themes/ThemeContext';
import { spacing } from '@/themes/tokens';
import { fitFontSize, typography } from '@/themes/typography';

import { useAmountCodec } from '../fields/AmountField';
import { Field, type FieldProps } from '../forms/Field';
import { useFormContext } from '../forms/FormContext';
import { useTypedField } from '../forms/useTypedField';
import { Text } from '../Text';

interface KeypadAmountFieldProps extends FieldProps {
  unit: MoneyUnit;
  /** Money coming in: green, with a plus sign. */
  isInflow?: boolean;
  /** Called when the user turns to the amount, by a tap or by focusing it. */
  onActivate?(): void;
}

/**
 * The large amount above a `Keypad`. It is a real input, so paste and a hardware keyboard work,
 * but it never raises the system keyboard.
 */
export function KeypadAmountField({
  unit,
  isInflow = false,
  onActivate,
  ...field
}: KeypadAmountFieldProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { activeField, setActiveField, submit } = useFormContext();
  const codec = useAmountCodec(field.name, unit);
  const { text, setText, showParseError } = useTypedField(field.name, codec);
  const inputRef = useRef<TextInput>(null);
  const [width, setWidth] = useState(Infinity);
  const { symbol } = getCurrency(unit.currency);
  const fontSize = fitFontSize('amountInput', symbol.length + text.length + 1, width);

  function activateField(): void {
    // Android leaves another field's keyboard open when the focus moves here.
    const wasTypingElsewhere = activeField !== null && activeField !== field.name;
    if (wasTypingElsewhere && Keyboard.isVisible()) Keyboard.dismiss();
    setActiveField(field.name);
    onActivate?.();
  }

  return (
    <Field {...field} isLabelHidden align="center">
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => {
          inputRef.current?.focus();
          activateField();
        }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.row}
      >
        <Text
          variant="currencySymbol"
          color={isInflow ? 'positive' : 'secondaryText'}
          allowFontScaling={false}
        >
          {isInflow && '+'}
          {/* Pasted text can bring its own symbol. */}
          {text.includes(symbol) ? '' : symbol}
        </Text>
        <View style={styles.inputBox}>
          {/* An invisible copy gives the input its width, which keeps the symbol beside the digits. */}
          <Text
            aria-hidden
            variant="amountInput"
            numberOfLines={1}
            allowFontScaling={false}
            style={[styles.sizer, { fontSize }]}
          >
            {text || '0'}
          </Text>
          <TextInput
            ref={inputRef}
            aria-label={field.label}
            value={text}
            placeholder="0"
            placeholderTextColor={colors.faintText}
            cursorColor={colors.brand}
            autoFocus
            autoCorrect={false}
            allowFontScaling={false}
            inputMode="none"
            onChangeText={setText}
            onFocus={activateField}
            onPress={activateField}
            onBlur={showParseError}
            onSubmitEditing={submit}
            style={[styles.input, isInflow && styles.inflow, { fontSize }]}
          />
        </View>
      </Pressable>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  inflow: { color: colors.positive },
  inputBox: { flexShrink: 1 },
  sizer: { paddingHorizontal: spacing.sm, opacity: 0 },
  input: {
    ...typography.amountInput,
    lineHeight: undefined,
    position: 'absolute',
    width: '100%',
    height: '100%',
    padding: 0,
    paddingLeft: spacing.xs,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
