import type { ReactNode } from 'react';

import { type InputFieldProps, TypedField } from '@/components/fields/TypedField';
import { verbatimCodec } from '@/components/forms/codecs';

export function EmailField(
  props: Pick<InputFieldProps, 'enterKeyHint' | 'onSubmitEditing'>,
): ReactNode {
  return (
    <TypedField
      name="email"
      label="Email"
      codec={verbatimCodec}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      {...props}
    />
  );
}
