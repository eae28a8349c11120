import { listEventReminders } from '@waypurse/domain/events/progress';
import { isTrip } from '@waypurse/domain/events/schedule';
import type { LifeEvent } from '@waypurse/domain/records/schema';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import { Section } from '@/components/layout/Section';
import { openSheet } from '@/components/overlays/overlayStore';
import { RowGroup } from '@/components/rows/RowGroup';
import { useLedger } from '@/data/ledger';
import { ReminderEditor } from '@/screens/reminders/ReminderEditor';
import { ReminderRow } from '@/screens/reminders/ReminderRow';

export function EventReminders({ event }: { event: LifeEvent }): ReactNode {
  const reminders = listEventReminders(useLedger(), event.id);

  function addReminder(): void {
    openSheet(ReminderEditor, {
      initial: { eventId: event.id, type: isTrip(event) ? 'travel' : 'bill' },
    });
  }

  return (
    <Section
      title="Reminders"
      caption="Unpaid amounts count as committed."
      action={<IconButton icon="plus" label="Add a reminder" onPress={addReminder} />}
    >
      {reminders.length === 0 ? undefined : (
        <RowGroup>
          {reminders.map((reminder) => (
            <ReminderRow key={reminder.id} reminder={reminder} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
