import { addDays, type Day } from '@waypurse/domain/calendar/day';
import { formatDay, formatRelativeDay } from '@waypurse/domain/calendar/format';
import type { ReactNode } from 'react';

import { useToday } from '@/data/clock';

import { Chip } from '../controls/Chip';
import { Field, type FieldProps } from '../forms/Field';
import { useFieldState } from '../forms/FormContext';
import { Inline } from '../layout/Stack';
import { DaySheet } from '../overlays/DaySheet';
import { openSheet } from '../overlays/overlayStore';

/** The `Day` on which something happened. Today and yesterday take one tap. */
export function RecentDayField(field: FieldProps): ReactNode {
  const today = useToday();
  const { value, setValue } = useFieldState<Day>(field.name);
  const recentDays = [today, addDays(today, -1)];
  const isOtherDay = !recentDays.includes(value);
  const otherDayLabel = isOtherDay ? formatDay(value, today) : 'Pick a date';
  return (
    <Field {...field}>
      <Inline gap="sm" wrap>
        {recentDays.map((day) => (
          <Chip
            key={day}
            role="radio"
            label={formatRelativeDay(day, today)}
            isSelected={day === value}
            onPress={() => setValue(day)}
          />
        ))}
        <Chip
          icon="calendar-blank"
          label={otherDayLabel}
          accessibleName={`${field.label}: ${otherDayLabel}`}
          isSelected={isOtherDay}
          onPress={() => openSheet(DaySheet, { title: field.label, value, onSelect: setValue })}
        />
      </Inline>
    </Field>
  );
}
