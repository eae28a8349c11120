import type { ReactNode } from 'react';

import { TextBox, type TextBoxProps } from '../controls/TextBox';
import { Field, type FieldProps } from '../forms/Field';
import { useFormContext } from '../forms/FormContext';
import { type TextCodec, useTypedField } from '../forms/useTypedField';

export interface InputFieldProps
  extends FieldProps, Omit<TextBoxProps, 'value' | 'onFocus' | 'onBlur'> {
  /** Beneath the input, such as suggestions. */
  children?: ReactNode;
}

/** A text input whose value is converted by `codec`. */
export function TypedField<Value extends string | number | null>({
  name,
  label,
  isOptional,
  isLabelHidden,
  hint,
  codec,
  onChangeText,
  children,
  ...input
}: InputFieldProps & { codec: TextCodec<Value> }): ReactNode {
  const { setActiveField } = useFormContext();
  const { text, error, setText, showParseError } = useTypedField(name, codec);
  return (
    <Field {...{ name, label, isOptional, isLabelHidden, hint }}>
      <TextBox
        label={label}
        value={text}
        hasError={error !== undefined}
        onChangeText={(typedText) => {
          setText(typedText);
          onChangeText?.(typedText);
        }}
        onFocus={() => setActiveField(name)}
        // On Android, a tap reopens the keyboard of an input that never lost focus.
        onPress={() => setActiveField(name)}
        onBlur={showParseError}
        {...input}
      />
      {children}
    </Field>
  );
}
