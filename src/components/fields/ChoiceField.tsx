import type { ReactNode } from 'react';

import { ChipGroup } from '../controls/ChipGroup';
import type { Option } from '../controls/option';
import { PickerButton } from '../controls/PickerButton';
import { SegmentedControl } from '../controls/SegmentedControl';
import { Field, type FieldProps } from '../forms/Field';
import { useFieldState } from '../forms/FormContext';
import { openOptionSheet } from '../overlays/OptionSheet';

export interface ChoiceFieldProps<Value> extends FieldProps {
  /** For a choice that may be blank, include `NONE_OPTION`. */
  options: readonly Option<Value>[];
  /** `chips` scroll sideways, and `sheet` opens a list, which suits long or many labels. */
  variant?: 'chips' | 'wrappedChips' | 'segments' | 'sheet';
  /** Called after the value is set, to update the fields that depend on it. */
  onChange?(value: Value): void;
}

/** Its value is that of one option. */
export function ChoiceField<Value>({
  options,
  variant = 'chips',
  onChange,
  ...field
}: ChoiceFieldProps<Value>): ReactNode {
  const { label } = field;
  const { value, error, setValue } = useFieldState<Value>(field.name);

  function selectValue(selected: Value): void {
    setValue(selected);
    onChange?.(selected);
  }

  const control = { label, options, value, onChange: selectValue };
  return (
    <Field {...field}>
      {variant === 'chips' && <ChipGroup {...control} />}
      {variant === 'wrappedChips' && <ChipGroup {...control} wrap />}
      {variant === 'segments' && <SegmentedControl {...control} />}
      {variant === 'sheet' && (
        <PickerButton
          label={label}
          text={options.find((option) => option.value === value)?.label ?? null}
          hasError={error !== undefined}
          onPress={() => openOptionSheet({ title: label, options, value, onSelect: selectValue })}
        />
      )}
    </Field>
  );
}
