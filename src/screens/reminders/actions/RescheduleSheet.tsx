import { getLocalDay } from '@waypurse/domain/calendar/day';
import { combineDayAndTime, getLocalTime } from '@waypurse/domain/calendar/instant';
import type { Reminder } from '@waypurse/domain/records/schema';
import { describeInstant } from '@waypurse/domain/reminders/describe';
import { getSnoozedInstant } from '@waypurse/domain/reminders/rescheduling';
import type { ReactNode } from 'react';

import { DayField } from '@/components/fields/DayField';
import { TimeField } from '@/components/fields/TimeField';
import { FieldRow } from '@/components/forms/FieldRow';
import { FormSheet } from '@/components/forms/FormSheet';
import { useForm } from '@/components/forms/useForm';
import { joinFacts } from '@/components/joinFacts';
import { RowGroup } from '@/components/rows/RowGroup';
import { SettingsRow } from '@/components/rows/SettingsRow';
import { useNow } from '@/data/clock';

import { useClosingAction } from './useClosingAction';
import { useReminderActions } from './useReminderActions';

const SNOOZES = [
  { title: 'Snooze 1 day', icon: 'alarm-snooze', dayCount: 1 },
  { title: 'Snooze 1 week', icon: 'calendar-week', dayCount: 7 },
] as const;

export function RescheduleSheet({ reminder }: { reminder: Reminder }): ReactNode {
  const now = useNow();
  const closeAndReport = useClosingAction();
  const { snoozeOccurrence, rescheduleOccurrence } = useReminderActions(reminder);
  const dueAt = reminder.dueAt ?? now;
  const form = useForm({
    initialValues: { day: getLocalDay(dueAt), time: getLocalTime(dueAt) },
    onSubmit: ({ day, time }) => rescheduleOccurrence(combineDayAndTime(day, time)),
  });

  return (
    <FormSheet
      form={form}
      title="Reschedule"
      subtitle={joinFacts(
        reminder.title,
        reminder.repeat !== 'none' && 'Later ones keep their dates',
      )}
      isSubmitDisabled={!form.isDirty}
    >
      <RowGroup>
        {SNOOZES.map(({ dayCount, ...row }) => (
          <SettingsRow
            key={dayCount}
            {...row}
            subtitle={describeInstant(getSnoozedInstant(reminder, dayCount, now), getLocalDay(now))}
            onPress={() => closeAndReport(snoozeOccurrence(dayCount))}
          />
        ))}
      </RowGroup>
      <FieldRow>
        <DayField name="day" label="New date" />
        <TimeField name="time" label="Time" />
      </FieldRow>
    </FormSheet>
  );
}
