import { addDays } from '@waypurse/domain/calendar/day';
import { combineDayAndTime } from '@waypurse/domain/calendar/instant';
import { DEFAULT_DUE_TIME } from '@waypurse/domain/records/tables/reminders';
import { buildReminderSave } from '@waypurse/domain/reminders/editing';
import type { ReactNode } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { AmountField } from '@/components/fields/AmountField';
import { DayField } from '@/components/fields/DayField';
import { SwitchField } from '@/components/fields/SwitchField';
import { TextField } from '@/components/fields/TextField';
import { TimeField } from '@/components/fields/TimeField';
import { FieldRow } from '@/components/forms/FieldRow';
import { FormSheet } from '@/components/forms/FormSheet';
import { type EditorProps, useRecordEditor } from '@/components/forms/useRecordEditor';
import { useToday } from '@/data/clock';
import { useRow } from '@/data/ledger';
import { useRequestNotifications } from '@/screens/notifications/useRequestNotifications';

import { useDeleteReminder } from './actions/useDeleteReminder';
import {
  assertDependentFields,
  supportsAutoPay,
  getDerivedValues,
  getScheduleValues,
  isService,
} from './editor/formValues';
import { MoreDetails } from './editor/MoreDetails';
import { RepeatFields } from './editor/RepeatFields';
import { ServiceFields } from './editor/ServiceFields';
import { TypeField } from './editor/TypeField';

/** Adds or edits a pending reminder, or a regular income if it has `isIncome`. */
export function ReminderEditor({ initial, onSaved }: EditorProps<'reminders'>): ReactNode {
  const today = useToday();
  const requestNotifications = useRequestNotifications();
  const deleteReminder = useDeleteReminder();
  const stored = useRow('reminders', initial?.id);
  const isIncome = (stored ?? initial)?.isIncome ?? false;
  // A service may be due by mileage alone, so it gets no date that the user did not choose.
  const defaultDueAt =
    initial?.type === 'vehicle_service'
      ? null
      : combineDayAndTime(addDays(today, 1), DEFAULT_DUE_TIME);

  function handleSaved(id: string): void {
    if (!isIncome) requestNotifications();
    onSaved?.(id);
  }

  const { form, isEditing, sheetProps } = useRecordEditor(
    'reminders',
    { initial, onSaved: handleSaved },
    {
      noun: isIncome ? 'regular income' : 'reminder',
      getName: (reminder) => reminder.title,
      defaults: isIncome
        ? { type: 'task', repeat: 'monthly', dueAt: defaultDueAt }
        : { type: 'bill', dueAt: defaultDueAt },
      getExtraValues: getScheduleValues,
      toRow: getDerivedValues,
      buildChanges(save, values, ledger) {
        assertDependentFields(values);
        return buildReminderSave(ledger, save.id, save.values ?? {}, today);
      },
    },
  );
  const { values } = form;
  const { dueDay } = values;
  const { autoPay } = getDerivedValues(values);

  return (
    <FormSheet {...sheetProps} onDelete={stored && (() => deleteReminder(stored))}>
      <TextField
        name="title"
        label={isIncome ? 'Source' : 'Title'}
        placeholder={isIncome ? 'Such as Salary' : 'What’s due?'}
      />
      {!isIncome && <TypeField isEditing={isEditing} />}
      {isService(values) && <ServiceFields />}
      <FieldRow>
        <DayField
          name="dueDay"
          label={isIncome ? 'Next payday' : 'Due date'}
          isOptional={isService(values)}
        />
        {dueDay !== null && <TimeField name="dueTime" label="Time" />}
      </FieldRow>
      {autoPay && dueDay !== null && dueDay < today && (
        <Banner
          tone="warning"
          message="That date has passed, so every payment since then will be logged."
        />
      )}
      <AmountField name="expectedAmountMinor" label="Amount" isOptional={!autoPay} />
      {dueDay !== null && <RepeatFields />}
      {!isIncome && supportsAutoPay(values) && (
        <SwitchField name="autoPay" label="Pays itself" hint="Logs the expense when it’s due" />
      )}
      {!isIncome && <MoreDetails />}
    </FormSheet>
  );
}
