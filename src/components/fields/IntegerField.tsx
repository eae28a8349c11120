import type { ReactNode } from 'react';

import { integerCodec } from '../forms/codecs';
import { type InputFieldProps, TypedField } from './TypedField';

/** Its value is a non-negative integer, or null when blank. */
export function IntegerField(props: InputFieldProps): ReactNode {
  return <TypedField codec={integerCodec} inputMode="numeric" {...props} />;
}
