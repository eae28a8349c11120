import { listRecentSources } from '@waypurse/domain/incomes/incomes';
import type { IncomeSchedule } from '@waypurse/domain/incomes/repeating';
import { type ReactNode, useState } from 'react';

import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import type { Option } from '@/components/controls/option';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { RecentDayField } from '@/components/fields/RecentDayField';
import { TextField } from '@/components/fields/TextField';
import { CollapsibleFields } from '@/components/forms/CollapsibleFields';
import { useFormContext } from '@/components/forms/FormContext';
import { KeypadAmountField } from '@/components/keypad/KeypadAmountField';
import { useLedger, useUser } from '@/data/ledger';

import type { IncomeValues } from './useIncomeEditor';

const COMMON_SOURCES = ['Salary', 'Freelance', 'Benefits', 'Interest', 'Gift'];

const SCHEDULE_OPTIONS: Option<IncomeSchedule | null>[] = [
  { value: null, label: 'Never' },
  { value: 'monthly', label: 'Monthly' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'fortnightly', label: 'Every 2 weeks' },
  { value: 'fourWeekly', label: 'Every 4 weeks' },
  { value: 'yearly', label: 'Yearly' },
];

interface IncomeFieldsProps {
  /** Only a new income can start a series. */
  isNew: boolean;
  onKeypadNeeded(isNeeded: boolean): void;
}

export function IncomeFields({ isNew, onKeypadNeeded }: IncomeFieldsProps): ReactNode {
  const ledger = useLedger();
  const user = useUser();
  const { values, setValues, setActiveField } = useFormContext<IncomeValues>();
  const [sources] = useState(() => [...new Set([...listRecentSources(ledger), ...COMMON_SOURCES])]);

  return (
    <>
      <KeypadAmountField
        name="amountMinor"
        label="Amount"
        unit={user}
        isInflow
        onActivate={() => onKeypadNeeded(true)}
      />
      <TextField
        name="source"
        label="Source"
        placeholder="Where is it from?"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => setActiveField(null)}
      >
        <ChipRow>
          {sources.map((source) => (
            <Chip
              key={source}
              label={source}
              isSelected={source === values.source}
              onPress={() => setValues({ source })}
            />
          ))}
        </ChipRow>
      </TextField>
      {isNew && (
        <ChoiceField
          name="schedule"
          label="Repeat"
          options={SCHEDULE_OPTIONS}
          hint={values.schedule === null ? undefined : 'Each later one is logged for you.'}
        />
      )}
      <RecentDayField name="date" label="Date" isLabelHidden />
      <CollapsibleFields
        label="More details"
        summary={values.note ?? 'Add a note'}
        fieldNames={['note']}
        onToggle={(isExpanded) => onKeypadNeeded(!isExpanded)}
      >
        <TextField name="note" label="Note" multiline />
      </CollapsibleFields>
    </>
  );
}
