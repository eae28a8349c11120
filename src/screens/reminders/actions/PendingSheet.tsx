import type { Reminder } from '@waypurse/domain/records/schema';
import { isMileageReached } from '@waypurse/domain/reminders/due';
import { isPayable } from '@waypurse/domain/reminders/payment';
import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { openSheet } from '@/components/overlays/overlayStore';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/SheetContext';
import { RowGroup } from '@/components/rows/RowGroup';
import { SettingsRow } from '@/components/rows/SettingsRow';
import { useToday } from '@/data/clock';
import { useLedger } from '@/data/ledger';

import { ReminderEditor } from '../ReminderEditor';
import { getAppearance } from '../reminderTypes';
import { CompletionSheet } from './CompletionSheet';
import { ReminderSummary } from './ReminderSummary';
import { RescheduleSheet } from './RescheduleSheet';
import { useClosingAction } from './useClosingAction';
import { useDeleteReminder } from './useDeleteReminder';
import { useReminderActions } from './useReminderActions';

export function PendingSheet({ reminder }: { reminder: Reminder }): ReactNode {
  const ledger = useLedger();
  const today = useToday();
  const { close } = useSheet();
  const closeAndReport = useClosingAction();
  const { completeOccurrence, skipOccurrence } = useReminderActions(reminder);
  const deleteReminder = useDeleteReminder();
  // A new date would not postpone a service whose mileage is reached.
  const canReschedule = reminder.dueAt !== null && !isMileageReached(ledger, reminder);

  const replaceSheet: typeof openSheet = (Component, props) => {
    close();
    return openSheet(Component, props);
  };

  function markDone(): void {
    if (isPayable(reminder)) replaceSheet(CompletionSheet, { reminder });
    else closeAndReport(completeOccurrence({ date: today, amountMinor: null }));
  }

  return (
    <Sheet
      title={reminder.title}
      subtitle={getAppearance(reminder).label}
      footer={<Button icon="check" label="Mark done" onPress={markDone} />}
    >
      <ReminderSummary reminder={reminder} />
      <RowGroup>
        {canReschedule && (
          <SettingsRow
            icon="calendar-arrow-right"
            title="Reschedule"
            onPress={() => replaceSheet(RescheduleSheet, { reminder })}
          />
        )}
        <SettingsRow
          icon="skip-next"
          title="Skip this one"
          onPress={() => closeAndReport(skipOccurrence())}
        />
        <SettingsRow
          icon="pencil"
          title="Edit"
          onPress={() => replaceSheet(ReminderEditor, { initial: { id: reminder.id } })}
        />
        <SettingsRow
          icon="trash-can"
          tone="negative"
          title="Delete"
          onPress={() => deleteReminder(reminder)}
        />
      </RowGroup>
    </Sheet>
  );
}
