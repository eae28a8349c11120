import { listCategories } from '@waypurse/domain/categories/queries';
import type { ExpenseFilter } from '@waypurse/domain/expenses/filters';
import type { LifeEvent } from '@waypurse/domain/records/schema';
import { compareStrings } from '@waypurse/domain/text/text';
import type { ReactNode } from 'react';

import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { FilterChip } from '@/components/controls/FilterChip';
import { type Option, toCategoryOption } from '@/components/controls/option';
import { MonthSheet } from '@/components/overlays/MonthSheet';
import { openSheet } from '@/components/overlays/overlayStore';
import { useToday } from '@/data/clock';
import { useLedger, useRows } from '@/data/ledger';

import { NO_PERIOD } from './filterParams';
import { formatPeriod } from './formatPeriod';

const EVERYDAY_ONLY = 'everyday';

function listEventOptions(events: readonly LifeEvent[]): Option<string | null>[] {
  return [
    { value: null, label: 'All spending', icon: 'wallet' },
    { value: EVERYDAY_ONLY, label: 'Everyday', caption: 'Not linked to an event', icon: 'coffee' },
    ...[...events]
      .sort((left, right) => compareStrings(right.startDate, left.startDate))
      .map(({ id, name }): Option<string> => ({ value: id, label: name, icon: 'calendar-star' })),
  ];
}

interface FilterChipsProps {
  filter: ExpenseFilter;
  /** Receives only the criteria that change. */
  onChange(change: ExpenseFilter): void;
}

export function FilterChips({ filter, onChange }: FilterChipsProps): ReactNode {
  const categories = listCategories(useLedger());
  const events = useRows('events');
  const period = formatPeriod(filter, useToday());

  function openMonthSheet(): void {
    openSheet(MonthSheet, {
      value: filter.month,
      onSelect: (month) => onChange({ ...NO_PERIOD, month }),
      alternative: { label: 'All time', onPress: () => onChange(NO_PERIOD) },
    });
  }

  return (
    <ChipRow>
      <Chip
        label={period}
        accessibleName={`Month: ${period}`}
        isSelected={(filter.month ?? filter.start ?? filter.end) !== undefined}
        hasMenu
        onPress={openMonthSheet}
      />
      <FilterChip
        label="Category"
        options={[
          { value: null, label: 'All categories', icon: 'tag-multiple' },
          ...categories.map(toCategoryOption),
        ]}
        value={filter.categoryId ?? null}
        onChange={(categoryId) => onChange({ categoryId: categoryId ?? undefined })}
      />
      <FilterChip
        label="Event"
        options={listEventOptions(events)}
        value={filter.isEverydayOnly ? EVERYDAY_ONLY : (filter.eventId ?? null)}
        onChange={(value) => {
          const isEverydayOnly = value === EVERYDAY_ONLY;
          onChange({ isEverydayOnly, eventId: isEverydayOnly ? undefined : (value ?? undefined) });
        }}
      />
    </ChipRow>
  );
}
