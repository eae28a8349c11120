import {
  acceptsReading,
  type CostFormValues,
  getDefaultFuelUnit,
} from '@waypurse/domain/vehicles/costForm';
import { isFuelPurchase } from '@waypurse/domain/vehicles/fills';
import type { ReactNode } from 'react';

import { ChoiceField } from '@/components/fields/ChoiceField';
import { useFormContext } from '@/components/forms/FormContext';
import { useLedger, useRow } from '@/data/ledger';

import { COST_TYPE_OPTIONS } from './costTypes';
import { OdometerField } from './OdometerField';
import { FuelFields } from './parts/FuelFields';
import { VehicleChoice } from './VehicleChoice';

export const VEHICLE_FIELD_NAMES = [
  'vehicleId',
  'vehicleCostType',
  'reading',
  'fuelQuantityMilli',
  'fuelUnit',
  'fuelFill',
];

interface VehicleFieldsProps {
  onVehicleChange?(vehicleId: string | null): void;
}

/** The vehicle part of the expense editor. It renders nothing if there is no vehicle to choose. */
export function VehicleFields({ onVehicleChange }: VehicleFieldsProps): ReactNode {
  const ledger = useLedger();
  const { values, setValues } = useFormContext<CostFormValues>();
  const vehicle = useRow('vehicles', values.vehicleId);

  function handleVehicleChange(vehicleId: string | null): void {
    setValues({ vehicleCostType: values.vehicleCostType ?? 'fuel' });
    if (values.fuelQuantityMilli === null) {
      setValues({ fuelUnit: getDefaultFuelUnit(ledger, vehicleId) });
    }
    onVehicleChange?.(vehicleId);
  }

  return (
    <>
      <VehicleChoice onChange={handleVehicleChange} />
      {vehicle && (
        <>
          <ChoiceField name="vehicleCostType" label="Cost type" options={COST_TYPE_OPTIONS} />
          {values.date !== null && acceptsReading(values) && (
            <OdometerField vehicle={vehicle} date={values.date} isOptional />
          )}
          {isFuelPurchase(values) && <FuelFields />}
        </>
      )}
    </>
  );
}
