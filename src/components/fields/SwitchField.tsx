import type { ReactNode } from 'react';

import { Field, type FieldProps } from '../forms/Field';
import { useFieldState } from '../forms/FormContext';
import { Card } from '../layout/Card';
import { SwitchRow } from '../rows/SwitchRow';

/** Its value is a boolean. */
export function SwitchField({ name, label, hint }: FieldProps): ReactNode {
  const { value, setValue } = useFieldState<boolean>(name);
  return (
    <Field name={name} label={label} isLabelHidden>
      <Card isPadded={false}>
        <SwitchRow title={label} subtitle={hint} value={value} onChange={setValue} />
      </Card>
    </Field>
  );
}
