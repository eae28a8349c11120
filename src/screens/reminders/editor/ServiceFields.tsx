import { formatDistance, listReadings } from '@waypurse/domain/vehicles/readings';
import type { ReactNode } from 'react';

import { IntegerField } from '@/components/fields/IntegerField';
import { FieldRow } from '@/components/forms/FieldRow';
import { useFormContext } from '@/components/forms/FormContext';
import { Text } from '@/components/Text';
import { useLedger, useRow } from '@/data/ledger';
import { VehicleChoice } from '@/screens/vehicles/VehicleChoice';

import type { ReminderFormValues } from './formValues';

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
          placeholder="None"
          hint={latest && `Now ${formatDistance(latest.reading, vehicle.odometerUnit)}`}
          trailing={unit}
        />
        <IntegerField name="repeatDistance" label="Then every" placeholder="None" trailing={unit} />
      </FieldRow>
    </>
  );
}
