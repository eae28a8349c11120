import { formatDay } from '@waypurse/domain/calendar/format';
import { formatDistance } from '@waypurse/domain/vehicles/readings';
import type { ReactNode } from 'react';

import { RecentDayField } from '@/components/fields/RecentDayField';
import { FormSheet } from '@/components/forms/FormSheet';
import { type EditorProps, useRecordEditor } from '@/components/forms/useRecordEditor';
import { useToday } from '@/data/clock';
import { useRow } from '@/data/ledger';

import { OdometerField } from './OdometerField';

/** `initial` must include `vehicleId`. */
export function ReadingEditor(props: EditorProps<'mileage-logs'>): ReactNode {
  const today = useToday();
  const vehicle = useRow('vehicles', props.initial?.vehicleId);
  const cost = useRow('expenses', props.initial?.id);
  const { form, isEditing, sheetProps } = useRecordEditor('mileage-logs', props, {
    noun: 'reading',
    getName: ({ reading }) =>
      vehicle && reading !== null ? formatDistance(reading, vehicle.odometerUnit) : null,
    defaults: { date: today },
    describeDeletion: cost && (() => 'The cost that it was saved with stays.'),
  });

  return (
    <FormSheet {...sheetProps} subtitle={vehicle?.name}>
      {vehicle && (
        <OdometerField
          vehicle={vehicle}
          date={form.values.date ?? today}
          hint={
            cost &&
            `Saved with a cost on ${formatDay(cost.date)}. Edit that cost to change the date.`
          }
          autoFocus={!isEditing}
        />
      )}
      {!cost && <RecentDayField name="date" label="Date" />}
    </FormSheet>
  );
}
