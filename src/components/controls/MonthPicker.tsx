import { getYear } from '@waypurse/domain/calendar/day';
import { formatDayRange, formatMonth } from '@waypurse/domain/calendar/format';
import { addMonths, getMonthRange, listMonths, type Month } from '@waypurse/domain/calendar/month';
import type { ReactNode } from 'react';

import { useUser } from '@/data/ledger';

import { Section } from '../layout/Section';
import { MonthSheet } from '../overlays/MonthSheet';
import { openSheet } from '../overlays/overlayStore';
import { Chip } from './Chip';
import { MonthChips } from './MonthChips';

const NEIGHBOR_COUNT = 2;

interface MonthPickerProps {
  value: Month;
  onChange(month: Month): void;
}

/** The selected month between its neighbours, and a year button that reaches any other month. */
export function MonthPicker({ value, onChange }: MonthPickerProps): ReactNode {
  const { monthStartDay } = useUser();
  const range = getMonthRange(value, monthStartDay);
  const months = listMonths(addMonths(value, -NEIGHBOR_COUNT), addMonths(value, NEIGHBOR_COUNT));
  return (
    <Section
      title={formatMonth(value, range.start)}
      caption={monthStartDay === 1 ? undefined : formatDayRange(range, range.end)}
      action={
        <Chip
          label={String(getYear(value))}
          accessibleName={`Year: ${getYear(value)}`}
          hasMenu
          onPress={() => openSheet(MonthSheet, { value, onSelect: onChange })}
        />
      }
    >
      <MonthChips months={months} value={value} onChange={onChange} />
    </Section>
  );
}
