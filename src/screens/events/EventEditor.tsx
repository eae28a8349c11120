import { describeEventDeletion } from '@waypurse/domain/events/links';
import type { ReactNode } from 'react';

import { AmountField } from '@/components/fields/AmountField';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { DayRangeFields } from '@/components/fields/DayRangeFields';
import { TextField } from '@/components/fields/TextField';
import { FormSheet } from '@/components/forms/FormSheet';
import { type EditorProps, useRecordEditor } from '@/components/forms/useRecordEditor';
import { useToday } from '@/data/clock';

import { EVENT_TYPE_OPTIONS } from './eventTypes';

export function EventEditor(props: EditorProps<'events'>): ReactNode {
  const today = useToday();
  const { sheetProps } = useRecordEditor('events', props, {
    noun: 'event',
    getName: (event) => event.name,
    defaults: { type: 'holiday', startDate: today },
    // A stored budget of zero is a blank field.
    getExtraValues: ({ budgetMinor }) => ({ budgetMinor: budgetMinor || null }),
    toRow: ({ budgetMinor }) => ({ budgetMinor: budgetMinor ?? 0 }),
    describeDeletion: describeEventDeletion,
  });

  return (
    <FormSheet {...sheetProps}>
      <TextField name="name" label="Name" placeholder="Such as Summer in Crete" />
      <ChoiceField name="type" label="Type" variant="wrappedChips" options={EVENT_TYPE_OPTIONS} />
      <DayRangeFields endPlaceholder="Same day" />
      <AmountField name="budgetMinor" label="Budget" isOptional />
    </FormSheet>
  );
}
