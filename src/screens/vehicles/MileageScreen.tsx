import { formatDay } from '@waypurse/domain/calendar/format';
import type { Vehicle } from '@waypurse/domain/records/schema';
import { formatDistance, getDistance, listReadings } from '@waypurse/domain/vehicles/readings';
import { type ReactNode } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { HeadlineTile } from '@/components/layout/HeadlineTile';
import { PanelList } from '@/components/layout/PanelList';
import { RecordScreen } from '@/components/layout/RecordScreen';
import { usePageLimit } from '@/components/layout/usePageLimit';
import { useLedger } from '@/data/ledger';
import type { ScreenProps } from '@/navigation/params';

import { addReading } from './parts/editors';
import { ReadingRow } from './parts/ReadingRow';

export function MileageScreen({ params }: ScreenProps<'VehicleMileage'>): ReactNode {
  return (
    <RecordScreen table="vehicles" id={params.id} noun="vehicle">
      {(vehicle) => <ReadingList vehicle={vehicle} />}
    </RecordScreen>
  );
}

function ReadingList({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const readings = listReadings(useLedger(), vehicle.id);
  const [limit, extendLimit] = usePageLimit();
  const items = readings
    .slice(0, limit)
    .map((log, index) => ({ log, previous: readings[index + 1] }));

  const unit = vehicle.odometerUnit;
  const latest = readings.at(0);
  const first = readings.at(-1);
  const logMileage = (): void => addReading(vehicle.id);

  return (
    <PanelList
      title="Mileage"
      subtitle={vehicle.name}
      actions={<IconButton icon="plus" label="Log mileage" onPress={logMileage} />}
      panel={
        <HeadlineTile
          label="Latest reading"
          value={latest ? formatDistance(latest.reading, unit) : '—'}
          caption={
            first && `${formatDistance(getDistance(readings), unit)} since ${formatDay(first.date)}`
          }
        />
      }
      items={items}
      getKey={({ log }) => log.id}
      renderItem={(item) => <ReadingRow {...item} unit={unit} />}
      onEndReached={() => extendLimit(items.length)}
      empty={
        <EmptyState
          icon="counter"
          title="No readings yet"
          message="Readings show how far you drive, and tell you when a service is due."
          action={{ label: 'Log the first reading', onPress: logMileage }}
        />
      }
    />
  );
}
