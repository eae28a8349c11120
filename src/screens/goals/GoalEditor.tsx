import { addMonthsToDay } from '@waypurse/domain/calendar/day';
import { describeGoalDeletion } from '@waypurse/domain/goals/contributions';
import type { ReactNode } from 'react';

import { AmountField } from '@/components/fields/AmountField';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { DayField } from '@/components/fields/DayField';
import { TextField } from '@/components/fields/TextField';
import { FieldRow } from '@/components/forms/FieldRow';
import { FormSheet } from '@/components/forms/FormSheet';
import { type EditorProps, useRecordEditor } from '@/components/forms/useRecordEditor';
import { useToday } from '@/data/clock';

import { GOAL_TYPE_OPTIONS } from './goalTypes';

export function GoalEditor(props: EditorProps<'savings-goals'>): ReactNode {
  const today = useToday();
  const { form, sheetProps } = useRecordEditor('savings-goals', props, {
    noun: 'goal',
    getName: (goal) => goal.name,
    defaults: { type: 'emergency', startDate: today },
    // A stored opening amount of zero is a blank field.
    getExtraValues: ({ openingMinor }) => ({ openingMinor: openingMinor || null }),
    toRow: ({ openingMinor }) => ({ openingMinor: openingMinor ?? 0 }),
    describeDeletion: describeGoalDeletion,
  });

  return (
    <FormSheet {...sheetProps}>
      <TextField name="name" label="Name" placeholder="Such as House deposit" />
      <ChoiceField name="type" label="Type" variant="wrappedChips" options={GOAL_TYPE_OPTIONS} />
      <FieldRow>
        <AmountField name="targetMinor" label="Target" />
        <AmountField name="openingMinor" label="Already saved" />
      </FieldRow>
      <DayField name="startDate" label="Start date" />
      <DayField
        name="targetDate"
        label="Target date"
        isOptional
        placeholder="Any time"
        suggestedDay={addMonthsToDay(form.values.startDate ?? today, 12)}
      />
    </FormSheet>
  );
}
