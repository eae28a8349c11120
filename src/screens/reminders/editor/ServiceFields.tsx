import { isSold, listVehicles } from '@waypurse/domain/vehicles/queries';
import { formatDistance, listReadings } from '@waypurse/domain/vehicles/readings';
import type { ReactNode } from 'react';

import { NONE_OPTION, type Option } from '@/components/controls/option';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { IntegerField } from '@/components/fields/IntegerField';
import { FieldRow } from '@/components/forms/FieldRow';
import { useFormContext } from '@/components/forms/FormContext';
import { Text } from '@/components/Text';
import { useLedger, useRow } from '@/data/ledger';

import type { ReminderFormValues } from './formValues';

/** It is absent while there is no vehicle to choose. */
export function VehicleChoice(): ReactNode {
  const { vehicleId } = useFormContext<ReminderFormValues>().initialValues;
  const options = listVehicles(useLedger())
    .filter((vehicle) => !isSold(vehicle) || vehicle.id === vehicleId)
    .map(({ id, name }): Option<string | null> => ({ value: id, label: name, icon: 'car' }));
  if (options.length === 0) return null;
  return <ChoiceField name="vehicleId" label="Vehicle" options={[NONE_OPTION, ...options]} />;
}

export function ServiceFields(): ReactNode {
  const ledger = useLedger();
  const { values, setError } = useFormContext<ReminderFormValues>();
  const vehicle = useRow('vehicles', values.vehicleId);
  const latest = vehicle && listReadings(ledger, vehicle.id)[0];
  const unit = vehicle && <Text color="secondaryText">{vehicle.odometerUnit}</Text>;
  return (
    <>
      <VehicleChoice />
      <FieldRow>
        <IntegerField
          name="dueMileage"
          label="Due at mileage"
          onChangeText={() => setError('dueDay', undefined)}
          placeholder="Optional"
          hint={latest && `Now ${formatDistance(latest.reading, vehicle.odometerUnit)}`}
          trailing={unit}
        />
        <IntegerField
          name="repeatDistance"
          label="Then every"
          placeholder="Optional"
          trailing={unit}
        />
      </FieldRow>
    </>
  );
}
