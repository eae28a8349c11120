import type { ReactNode } from 'react';

import { openOptionSheet } from '../overlays/OptionSheet';
import { Chip } from './Chip';
import type { Option } from './option';

interface FilterChipProps<Value> {
  /** What it filters by. The chip shows this while the filter is off. */
  label: string;
  /** The option whose value is null turns the filter off. */
  options: readonly Option<Value | null>[];
  value: Value | null;
  onChange(value: Value | null): void;
}

/** A chip that shows one filter's choice, and opens a sheet to change it. */
export function FilterChip<Value>({
  label,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactNode {
  const selected = options.find((option) => option.value === value);
  const selectedLabel = selected?.label ?? 'Deleted';
  return (
    <Chip
      label={value === null ? label : selectedLabel}
      accessibleName={`${label}: ${selectedLabel}`}
      hue={selected?.hue}
      isSelected={value !== null}
      hasMenu
      onPress={() => openOptionSheet({ title: label, options, value, onSelect: onChange })}
    />
  );
}
