import type { ReactNode } from 'react';

import { trimmedTextCodec } from '../forms/codecs';
import { type InputFieldProps, TypedField } from './TypedField';

/** Its value is the trimmed text, or null when blank. */
export function TextField(props: InputFieldProps): ReactNode {
  return <TypedField codec={trimmedTextCodec} {...props} />;
}
