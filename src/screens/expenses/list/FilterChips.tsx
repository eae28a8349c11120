import type { ExpenseFilter } from '@waypurse/domain/expenses/filters';
import type { LifeEvent } from '@waypurse/domain/records/schema';
import { compareStrings } from '@waypurse/domain/text/text';
import type { ReactNode } from 'react';

import { ChipRow } from '@/components/controls/ChipRow';
import { FilterChip } from '@/components/controls/FilterChip';
import { type Option, toCategoryOption } from '@/components/controls/option';
import { useCategories, useRows } from '@/data/ledger';

import { PeriodChip } from '../PeriodChip';
import { DrillDownChips } from './DrillDownChips';

const EVERYDAY_ONLY = 'everyday';
const EVENT_ONLY = 'any-event';

function listEventOptions(events: readonly LifeEvent[]): Option<string | null>[] {
  return [
    { value: null, label: 'All spending', icon: 'wallet' },
    { value: EVERYDAY_ONLY, label: 'Everyday', caption: 'Not linked to an event', icon: 'coffee' },
    {
      value: EVENT_ONLY,
      label: 'All events',
      caption: 'Linked to any event',
      icon: 'calendar-multiple',
    },
    ...[...events]
      .sort((left, right) => compareStrings(right.startDate, left.startDate))
      .map(({ id, name }): Option<string> => ({ value: id, label: name, icon: 'calendar-star' })),
  ];
}

function getEventChoice(filter: ExpenseFilter): string | null {
  if (filter.isEverydayOnly) return EVERYDAY_ONLY;
  return filter.isEventOnly ? EVENT_ONLY : (filter.eventId ?? null);
}

function toEventCriteria(choice: string | null): ExpenseFilter {
  const isEverydayOnly = choice === EVERYDAY_ONLY;
  const isEventOnly = choice === EVENT_ONLY;
  const isOneEvent = choice !== null && !isEverydayOnly && !isEventOnly;
  return { isEverydayOnly, isEventOnly, eventId: isOneEvent ? choice : undefined };
}

interface FilterChipsProps {
  filter: ExpenseFilter;
  /** Receives only the criteria that change. */
  onChange(change: ExpenseFilter): void;
}

export function FilterChips({ filter, onChange }: FilterChipsProps): ReactNode {
  const categories = useCategories();
  const events = useRows('events');
  return (
    <ChipRow>
      <DrillDownChips filter={filter} onChange={onChange} />
      <PeriodChip filter={filter} onChange={onChange} />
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
        value={getEventChoice(filter)}
        onChange={(choice) => onChange(toEventCriteria(choice))}
      />
    </ChipRow>
  );
}
