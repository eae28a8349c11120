import { isOpenEndedKind } from '@waypurse/domain/timeline/items';
import type { ReactNode } from 'react';

import { ChoiceField } from '@/components/fields/ChoiceField';
import { DayRangeFields } from '@/components/fields/DayRangeFields';
import { TextField } from '@/components/fields/TextField';
import { FormSheet } from '@/components/forms/FormSheet';
import { type EditorProps, useRecordEditor } from '@/components/forms/useRecordEditor';
import { useToday } from '@/data/clock';

import { KIND_OPTIONS } from './timelineKinds';

export function TimelineEntryEditor(props: EditorProps<'timeline-entries'>): ReactNode {
  const today = useToday();
  const { form, sheetProps } = useRecordEditor('timeline-entries', props, {
    noun: 'entry',
    getName: (entry) => entry.title,
    defaults: { kind: 'travel', startDate: today },
    describeDeletion: () => 'Any attachments go with it. Your expenses stay as they are.',
  });

  return (
    <FormSheet {...sheetProps}>
      <TextField name="title" label="Title" placeholder="Such as Moved to Leeds" />
      <ChoiceField name="kind" label="Kind" variant="wrappedChips" options={KIND_OPTIONS} />
      <DayRangeFields endPlaceholder={isOpenEndedKind(form.values.kind) ? 'Ongoing' : 'Same day'} />
      <TextField name="note" label="Note" isOptional multiline />
    </FormSheet>
  );
}
