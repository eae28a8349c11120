import { formatDay } from '@waypurse/domain/calendar/format';
import { describeVehicleDeletion } from '@waypurse/domain/vehicles/deletion';
import type { OdometerUnit } from '@waypurse/domain/vehicles/readings';
import { buildVehicleChanges } from '@waypurse/domain/vehicles/vehicleForm';
import type { ReactNode } from 'react';

import type { Option } from '@/components/controls/option';
import { AmountField } from '@/components/fields/AmountField';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { DayField } from '@/components/fields/DayField';
import { IntegerField } from '@/components/fields/IntegerField';
import { TextField } from '@/components/fields/TextField';
import { CollapsibleFields } from '@/components/forms/CollapsibleFields';
import { FormSheet } from '@/components/forms/FormSheet';
import { type EditorProps, useRecordEditor } from '@/components/forms/useRecordEditor';
import { Text } from '@/components/Text';
import { useToday } from '@/data/clock';

const SALE_FIELD_NAMES = ['saleDate', 'salePriceMinor'];

const UNIT_OPTIONS: Option<OdometerUnit>[] = [
  { value: 'mi', label: 'Miles' },
  { value: 'km', label: 'Kilometres' },
];

export function VehicleEditor(props: EditorProps<'vehicles'>): ReactNode {
  const today = useToday();
  const { form, isEditing, sheetProps } = useRecordEditor('vehicles', props, {
    noun: 'vehicle',
    getName: ({ name }) => name,
    defaults: { odometerUnit: 'mi' },
    getExtraValues: (): { reading: number | null } => ({ reading: null }),
    buildChanges: (save, values) => buildVehicleChanges(save, values, today),
    describeDeletion: describeVehicleDeletion,
  });
  const { odometerUnit, saleDate } = form.values;
  const isUnitChanged = isEditing && odometerUnit !== form.initialValues.odometerUnit;

  return (
    <FormSheet {...sheetProps}>
      <TextField name="name" label="Name" placeholder="Make, model or nickname" />
      <TextField
        name="registration"
        label="Registration"
        isOptional
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ChoiceField
        name="odometerUnit"
        label="Distance in"
        variant="segments"
        options={UNIT_OPTIONS}
        hint={isUnitChanged ? 'Readings keep their numbers. Nothing is converted.' : undefined}
      />
      {!isEditing && <IntegerField name="reading" label="Odometer today" isOptional />}
      <DayField name="purchaseDate" label="Purchase date" isOptional />
      <AmountField name="purchasePriceMinor" label="Purchase price" isOptional />
      {isEditing && (
        <CollapsibleFields
          label={saleDate ? 'Sale' : 'Sold it?'}
          summary={saleDate ? `Sold on ${formatDay(saleDate)}` : 'Add the date and price'}
          fieldNames={SALE_FIELD_NAMES}
        >
          <DayField name="saleDate" label="Sale date" isOptional />
          <AmountField name="salePriceMinor" label="Sale price" isOptional />
          <Text variant="caption">
            A sold vehicle is archived with its whole history. Clear both to bring it back.
          </Text>
        </CollapsibleFields>
      )}
    </FormSheet>
  );
}
