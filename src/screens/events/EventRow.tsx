import { useNavigation } from '@react-navigation/native';
import { formatDayRange } from '@waypurse/domain/calendar/format';
import { getEventProgress } from '@waypurse/domain/events/progress';
import {
  describeEventTiming,
  getEventPhase,
  getEventRange,
} from '@waypurse/domain/events/schedule';
import type { LifeEvent } from '@waypurse/domain/records/schema';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/IconTile';
import { joinFacts } from '@/components/joinFacts';
import { CardRow } from '@/components/rows/CardRow';
import { PendingIcon } from '@/components/sync/PendingIcon';
import { useToday } from '@/data/clock';
import { useLedger } from '@/data/ledger';

import { EVENT_APPEARANCES } from './eventTypes';
import { EventBar } from './parts/EventBar';

/** An event with its progress, which opens its screen. */
export function EventRow({ event }: { event: LifeEvent }): ReactNode {
  const { navigate } = useNavigation();
  const ledger = useLedger();
  const today = useToday();
  const { icon, hue, label } = EVENT_APPEARANCES[event.type];
  const isPast = getEventPhase(event, today) === 'past';
  return (
    <CardRow
      title={event.name}
      subtitle={joinFacts(
        formatDayRange(getEventRange(event), today),
        isPast ? label : describeEventTiming(event, today),
      )}
      leading={<IconTile icon={icon} hue={hue} />}
      marker={<PendingIcon table="events" id={event.id} />}
      onPress={() => navigate('Event', { id: event.id })}
    >
      <EventBar progress={getEventProgress(ledger, event)} />
    </CardRow>
  );
}
