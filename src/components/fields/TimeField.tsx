import type { ReactNode } from 'react';

import { PickerButton } from '../controls/PickerButton';
import { Field, type FieldProps } from '../forms/Field';
import { useFieldState } from '../forms/FormContext';
import { openSheet } from '../overlays/overlayStore';
import { TimeSheet } from '../overlays/TimeSheet';

/** Its value is `HH:mm`, and is never blank. */
export function TimeField(field: FieldProps): ReactNode {
  const { value, error, setValue } = useFieldState<string>(field.name);
  return (
    <Field {...field}>
      <PickerButton
        label={field.label}
        icon="clock-outline"
        text={value}
        hasError={error !== undefined}
        onPress={() => openSheet(TimeSheet, { title: field.label, value, onSelect: setValue })}
      />
    </Field>
  );
}
