import { useNavigation } from '@react-navigation/native';
import {
  EVENT_PHASES,
  type EventPhase,
  getEventPhase,
  listEvents,
  listEventsInPhase,
} from '@waypurse/domain/events/schedule';
import { type ReactNode, useState } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { EmptyState } from '@/components/feedback/EmptyState';
import { PanelList } from '@/components/layout/PanelList';
import { openSheet } from '@/components/overlays/overlayStore';
import { useToday } from '@/data/clock';
import { useLedger } from '@/data/ledger';

import { EventEditor } from './EventEditor';
import { EventRow } from './EventRow';
import { EventTotals } from './parts/EventTotals';

const PHASE_LABELS: Record<EventPhase, string> = {
  current: 'Current',
  upcoming: 'Upcoming',
  past: 'Past',
};
const PHASE_OPTIONS = EVENT_PHASES.map((value) => ({ value, label: PHASE_LABELS[value] }));

export function EventsScreen(): ReactNode {
  const { navigate } = useNavigation();
  const ledger = useLedger();
  const today = useToday();
  const [selectedPhase, setSelectedPhase] = useState<EventPhase | null>(null);
  const [nearestEvent] = listEvents(ledger, today);
  const phase = selectedPhase ?? (nearestEvent ? getEventPhase(nearestEvent, today) : 'upcoming');
  const events = listEventsInPhase(ledger, phase, today);

  function addEvent(): void {
    openSheet(EventEditor, { onSaved: (id) => navigate('Event', { id }) });
  }

  return (
    <PanelList
      title="Events"
      actions={<IconButton icon="plus" label="Add event" onPress={addEvent} />}
      panel={<EventTotals phase={phase} events={events} />}
      items={events}
      gap="md"
      getKey={({ id }) => id}
      renderItem={(event) => <EventRow event={event} />}
      empty={
        <EmptyState
          icon="calendar-star"
          title={`No ${phase} events`}
          message="Give a trip, wedding or party its own budget. Its costs stay out of your everyday spending."
          action={{ label: 'Plan an event', onPress: addEvent }}
        />
      }
    >
      <SegmentedControl
        label="Show"
        options={PHASE_OPTIONS}
        value={phase}
        onChange={setSelectedPhase}
      />
    </PanelList>
  );
}
