import { useNavigation } from '@react-navigation/native';
import { formatRelativeDay } from '@waypurse/domain/calendar/format';
import { formatCostPerDistance } from '@waypurse/domain/vehicles/costPerDistance';
import { formatDistance } from '@waypurse/domain/vehicles/readings';
import type { VehicleSummary } from '@waypurse/domain/vehicles/summary';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/IconTile';
import { joinFacts } from '@/components/joinFacts';
import { ListRow } from '@/components/rows/ListRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { useToday } from '@/data/clock';
import { useUser } from '@/data/ledger';

const UNIT_NAMES = { mi: 'mile', km: 'km' };

export function DistanceRows({ summary }: { summary: VehicleSummary }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const { vehicle, latestReading, runningMinor, distance } = summary;
  const unit = vehicle.odometerUnit;
  const rate = formatCostPerDistance(runningMinor, distance, useUser());

  return (
    <RowGroup>
      <ListRow
        title={latestReading ? formatDistance(latestReading.reading, unit) : 'No readings yet'}
        subtitle={joinFacts(
          'Odometer',
          latestReading && formatRelativeDay(latestReading.date, today),
        )}
        leading={<IconTile icon="counter" />}
        hasChevron
        isMultiline
        onPress={() => navigation.navigate('VehicleMileage', { id: vehicle.id })}
      />
      <ListRow
        title={rate ? `${rate} a ${UNIT_NAMES[unit]} over ${formatDistance(distance, unit)}` : '—'}
        subtitle={joinFacts(`Cost per ${UNIT_NAMES[unit]}`, !rate && 'Needs two readings')}
        leading={<IconTile icon="road-variant" />}
        isMultiline
      />
    </RowGroup>
  );
}
