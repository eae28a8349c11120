import { PERIOD_NOUNS } from '@waypurse/domain/reminders/describe';
import type { ReactNode } from 'react';

import { ChoiceField } from '@/components/fields/ChoiceField';
import { DayField } from '@/components/fields/DayField';
import { IntegerField } from '@/components/fields/IntegerField';
import { FieldRow } from '@/components/forms/FieldRow';
import { useFormContext } from '@/components/forms/FormContext';
import { Text } from '@/components/Text';

import type { ReminderFormValues } from './formValues';

const REPEAT_OPTIONS = [
  { value: 'none', label: 'Once' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
  { value: 'yearly', label: 'Yearly' },
];
const ENDING_OPTIONS = [
  { value: 'never', label: 'Never' },
  { value: 'count', label: 'After a count', caption: 'Such as ten instalments' },
  { value: 'date', label: 'On a date', caption: 'Such as the end of a contract' },
];

export function RepeatFields(): ReactNode {
  const { repeat, repeatInterval, ending, dueDay, occurrenceIndex } =
    useFormContext<ReminderFormValues>().values;
  return (
    <>
      <ChoiceField name="repeat" label="Repeat" variant="segments" options={REPEAT_OPTIONS} />
      {repeat !== null && repeat !== 'none' && (
        <>
          <FieldRow>
            <IntegerField
              name="repeatInterval"
              label="Every"
              selectTextOnFocus
              trailing={
                <Text color="secondaryText">
                  {PERIOD_NOUNS[repeat] + (repeatInterval === 1 ? '' : 's')}
                </Text>
              }
            />
            <ChoiceField name="ending" label="Ends" variant="sheet" options={ENDING_OPTIONS} />
          </FieldRow>
          {ending === 'count' && (
            <IntegerField
              name="repeatCount"
              label="Times in all"
              hint={`This one is number ${(occurrenceIndex ?? 0) + 1}.`}
            />
          )}
          {ending === 'date' && (
            <DayField name="repeatUntil" label="Last date" suggestedDay={dueDay} />
          )}
        </>
      )}
    </>
  );
}
