import { isSold, listVehicles } from '@waypurse/domain/vehicles/queries';
import type { ReactNode } from 'react';

import { NONE_OPTION, type Option } from '@/components/controls/option';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { useFormContext } from '@/components/forms/FormContext';
import { useLedger } from '@/data/ledger';

interface VehicleChoiceProps {
  onChange?(vehicleId: string | null): void;
}

/** The form's `vehicleId`. A sold vehicle is offered only if the form opened with it. */
export function VehicleChoice({ onChange }: VehicleChoiceProps): ReactNode {
  const { initialValues } = useFormContext<{ vehicleId: string | null }>();
  const options = listVehicles(useLedger())
    .filter((vehicle) => !isSold(vehicle) || vehicle.id === initialValues.vehicleId)
    .map(({ id, name }): Option<string | null> => ({ value: id, label: name, icon: 'car' }));
  if (options.length === 0) return null;
  return (
    <ChoiceField
      name="vehicleId"
      label="Vehicle"
      options={[NONE_OPTION, ...options]}
      onChange={onChange}
    />
  );
}
