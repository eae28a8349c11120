import type { Reminder } from '@waypurse/domain/records/schema';
import { isSold, listVehicles } from '@waypurse/domain/vehicles/queries';
import type { ReactNode } from 'react';

import { ChoiceField } from '@/components/fields/ChoiceField';
import { useFormContext } from '@/components/forms/FormContext';
import { useLedger } from '@/data/ledger';

import { REMINDER_TYPE_OPTIONS } from '../reminderTypes';
import type { ReminderFormValues } from './formValues';

/** For a new reminder, choosing a type also fills in what is usual for it. */
export function TypeField({ isEditing }: { isEditing: boolean }): ReactNode {
  const ledger = useLedger();
  const { values, initialValues, setValues } = useFormContext<ReminderFormValues>();

  function applyTypeDefaults(type: Reminder['type']): void {
    if (type === 'subscription' && values.repeat === 'none') setValues({ repeat: 'monthly' });
    if (type === 'vehicle_service') {
      const ownedVehicle = listVehicles(ledger).find((vehicle) => !isSold(vehicle));
      setValues({
        vehicleId: values.vehicleId ?? ownedVehicle?.id ?? null,
        dueDay: values.dueDay === initialValues.dueDay ? null : values.dueDay,
      });
    } else if (values.type === 'vehicle_service') {
      setValues({
        vehicleId: initialValues.vehicleId,
        dueDay: values.dueDay ?? initialValues.dueDay,
      });
    }
  }

  return (
    <ChoiceField
      name="type"
      label="Type"
      options={REMINDER_TYPE_OPTIONS}
      onChange={isEditing ? undefined : applyTypeDefaults}
    />
  );
}
