import type { FuelFill, FuelUnit } from '@waypurse/domain/vehicles/fills';
import { formatFuelQuantity, parseFuelQuantity } from '@waypurse/domain/vehicles/fuelQuantity';
import type { ReactNode } from 'react';

import type { Option } from '@/components/controls/option';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { TypedField } from '@/components/fields/TypedField';
import { FieldRow } from '@/components/forms/FieldRow';
import { useFieldState } from '@/components/forms/FormContext';

const QUANTITY_CODEC = { format: formatFuelQuantity, parse: parseFuelQuantity };

const UNIT_OPTIONS: Option<FuelUnit>[] = [
  { value: 'litre', label: 'Litres' },
  { value: 'uk_gallon', label: 'UK gallons' },
  { value: 'us_gallon', label: 'US gallons' },
  { value: 'kwh', label: 'kWh' },
];

const FILL_OPTIONS: Option<FuelFill>[] = [
  { value: 'full', label: 'Full' },
  { value: 'partial', label: 'Partial' },
  { value: 'full_after_missed', label: 'Missed one' },
];

const FILL_HINTS: Partial<Record<FuelFill, string>> = {
  partial: 'This counts towards the next full tank.',
  full_after_missed: 'Full now, but an earlier fill wasn’t logged. Economy restarts here.',
};

export function FuelFields(): ReactNode {
  const { value: fill } = useFieldState<FuelFill>('fuelFill');
  return (
    <>
      <FieldRow>
        <TypedField
          name="fuelQuantityMilli"
          label="Quantity"
          placeholder="Optional"
          codec={QUANTITY_CODEC}
          inputMode="decimal"
        />
        <ChoiceField name="fuelUnit" label="Unit" variant="sheet" options={UNIT_OPTIONS} />
      </FieldRow>
      <ChoiceField
        name="fuelFill"
        label="Tank"
        isLabelHidden
        variant="segments"
        options={FILL_OPTIONS}
        hint={FILL_HINTS[fill]}
      />
    </>
  );
}
