import { formatDayRange } from '@waypurse/domain/calendar/format';
import { getEventRange, listEvents } from '@waypurse/domain/events/schedule';
import type { ReactNode } from 'react';

import { NONE_OPTION, type Option } from '@/components/controls/option';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { useToday } from '@/data/clock';
import { useLedger } from '@/data/ledger';

import { EVENT_APPEARANCES } from './eventTypes';

/** Sets the enclosing form's `eventId`. It is absent while the account has no event. */
export function EventField(): ReactNode {
  const today = useToday();
  const options = listEvents(useLedger(), today).map((event): Option<string | null> => ({
    ...EVENT_APPEARANCES[event.type],
    value: event.id,
    label: event.name,
    caption: formatDayRange(getEventRange(event), today),
  }));
  if (options.length === 0) return null;
  return (
    <ChoiceField
      name="eventId"
      label="Event"
      variant="sheet"
      hint="Event spending stays out of your everyday budgets."
      options={[{ ...NONE_OPTION, caption: 'Everyday spending', icon: 'coffee' }, ...options]}
    />
  );
}
