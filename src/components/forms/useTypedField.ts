import { useEffect } from 'react';

import { type TypedText, useFieldState, useFormContext } from './FormContext';

/** Converts between a field's value and the text of its input. */
export interface TextCodec<Value> {
  format(value: Value): string;
  parse(text: string): Omit<TypedText<Value>, 'text'>;
}

export interface TypedFieldState {
  text: string;
  error: string | undefined;
  setText(text: string): void;
  /** Shows why the text cannot be parsed, if it cannot. Call it on blur. */
  showParseError(): void;
}

/** Binds a text input to a field. The input keeps the text as typed; the form gets its value. */
export function useTypedField<Value extends string | number | null>(
  name: string,
  codec: TextCodec<Value>,
): TypedFieldState {
  const { typedTexts, setTypedText, setError } = useFormContext();
  const { value, error } = useFieldState<Value>(name);
  const typedText = typedTexts[name];

  useEffect(() => {
    // The same text can change its meaning, as an amount does when its currency changes.
    if (!typedText) return;
    const parsed = codec.parse(typedText.text);
    if (!Object.is(parsed.value, typedText.value) || parsed.error !== typedText.error) {
      setTypedText(name, { text: typedText.text, ...parsed });
    }
  }, [codec, name, setTypedText, typedText]);

  return {
    text: typedText?.text ?? codec.format(value),
    error,
    setText: (text) => setTypedText(name, { text, ...codec.parse(text) }),
    showParseError: () => {
      if (typedText?.error) setError(name, typedText.error);
    },
  };
}
