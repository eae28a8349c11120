import type { Day } from '@waypurse/domain/calendar/day';
import type { ReactNode } from 'react';

import { FieldRow } from '../forms/FieldRow';
import { useFieldState } from '../forms/FormContext';
import { DayField } from './DayField';

/** `startDate` and an optional `endDate`. `endPlaceholder` says what a blank end means. */
export function DayRangeFields({ endPlaceholder }: { endPlaceholder: string }): ReactNode {
  const { value: startDate } = useFieldState<Day | null>('startDate');
  return (
    <FieldRow>
      <DayField name="startDate" label="Start" />
      <DayField
        name="endDate"
        label="End"
        isOptional
        placeholder={endPlaceholder}
        suggestedDay={startDate}
      />
    </FieldRow>
  );
}
