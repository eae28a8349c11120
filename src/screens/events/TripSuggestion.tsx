import { findCurrentTrip } from '@waypurse/domain/events/schedule';
import type { ReactNode } from 'react';

import { Chip } from '@/components/controls/Chip';
import { useFormContext } from '@/components/forms/FormContext';
import type { RowDraft } from '@/components/forms/rowDraft';
import { Inline } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { useLedger } from '@/data/ledger';

/** Offers the trip that includes the expense's date. Only a tap links the expense to it. */
export function TripSuggestion(): ReactNode {
  const ledger = useLedger();
  const { values, setValues } = useFormContext<RowDraft<'expenses'>>();
  const trip = values.date && findCurrentTrip(ledger, values.date);
  if (!trip) return null;
  const isLinked = values.eventId === trip.id;
  if (values.eventId !== null && !isLinked) return null;
  return (
    <Inline gap="sm" justify="space-between" wrap>
      <Text variant="chip" color="secondaryText">
        {isLinked ? 'Part of your trip' : 'Part of your trip?'}
      </Text>
      <Chip
        role="checkbox"
        icon={isLinked ? 'check' : 'plus'}
        label={trip.name}
        accessibleName={`Part of ${trip.name}`}
        isSelected={isLinked}
        onPress={() => setValues({ eventId: isLinked ? null : trip.id })}
      />
    </Inline>
  );
}
