import type { Day } from '@waypurse/domain/calendar/day';
import { formatDay } from '@waypurse/domain/calendar/format';
import type { ReactNode } from 'react';

import { PickerButton } from '../controls/PickerButton';
import { Field, type FieldProps } from '../forms/Field';
import { useFieldState } from '../forms/FormContext';
import { DaySheet } from '../overlays/DaySheet';
import { openSheet } from '../overlays/overlayStore';

interface DayFieldProps extends FieldProps {
  placeholder?: string;
  /** Where the picker starts while the field is blank. The default is today. */
  suggestedDay?: Day | null;
}

/** Its value is a `Day`, or null when blank. An optional one can be cleared. */
export function DayField({
  placeholder = 'Pick a date',
  suggestedDay = null,
  ...field
}: DayFieldProps): ReactNode {
  const { label } = field;
  const { value, error, setValue } = useFieldState<Day | null>(field.name);

  function openPicker(): void {
    openSheet(DaySheet, {
      title: label,
      value: value ?? suggestedDay,
      onSelect: setValue,
      onClear: field.isOptional && value !== null ? () => setValue(null) : undefined,
    });
  }

  return (
    <Field {...field}>
      <PickerButton
        label={label}
        icon="calendar-blank"
        text={value && formatDay(value)}
        placeholder={placeholder}
        hasError={error !== undefined}
        onPress={openPicker}
      />
    </Field>
  );
}
