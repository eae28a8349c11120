import type { Vehicle } from '@waypurse/domain/records/schema';
import { getVehicleReminders, isSold } from '@waypurse/domain/vehicles/queries';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import { Section } from '@/components/layout/Section';
import { SectionHint } from '@/components/layout/SectionHint';
import { openSheet } from '@/components/overlays/overlayStore';
import { RowGroup } from '@/components/rows/RowGroup';
import { useToday } from '@/data/clock';
import { useLedger } from '@/data/ledger';
import { ReminderEditor } from '@/screens/reminders/ReminderEditor';
import { ReminderRow } from '@/screens/reminders/ReminderRow';

export function UpcomingMaintenance({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { due, upcoming } = getVehicleReminders(useLedger(), vehicle.id, useToday());
  const reminders = [...due, ...upcoming];
  if (isSold(vehicle) && reminders.length === 0) return null;

  function addReminder(): void {
    openSheet(ReminderEditor, { initial: { type: 'vehicle_service', vehicleId: vehicle.id } });
  }

  return (
    <Section
      title="Upcoming maintenance"
      caption={isSold(vehicle) ? 'Delete any that ended with the sale.' : undefined}
      action={
        !isSold(vehicle) && (
          <IconButton icon="plus" label="Add maintenance reminder" onPress={addReminder} />
        )
      }
    >
      {reminders.length === 0 ? (
        <SectionHint>Add a reminder for the next service, by date, mileage or both.</SectionHint>
      ) : (
        <RowGroup>
          {reminders.map((reminder) => (
            <ReminderRow key={reminder.id} reminder={reminder} isVehicleHidden />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
