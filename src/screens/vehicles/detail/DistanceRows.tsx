import { useNavigation } from '@react-navigation/native';
import { formatRelativeDay } from '@waypurse/domain/calendar/format';
import { formatCostPerDistance } from '@waypurse/domain/vehicles/costPerDistance';
import { formatDistance } from '@waypurse/domain/vehicles/readings';
import type { VehicleSummary } from '@waypurse/domain/vehicles/summary';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/rows/ListRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { Text } from '@/components/Text';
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
        title="Odometer"
        subtitle={latestReading ? formatRelativeDay(latestReading.date, today) : 'No readings yet'}
        leading={<IconTile icon="counter" />}
        trailing={
          <Text variant="rowAmount">
            {latestReading ? formatDistance(latestReading.reading, unit) : '—'}
          </Text>
        }
        hasChevron
        onPress={() => navigation.navigate('VehicleMileage', { id: vehicle.id })}
      />
      <ListRow
        title={`Cost per ${UNIT_NAMES[unit]}`}
        subtitle={
          rate
            ? `${rate} a ${UNIT_NAMES[unit]} over ${formatDistance(distance, unit)}`
            : 'Needs two different readings'
        }
        leading={<IconTile icon="road-variant" />}
        trailing={<Text variant="rowAmount">{rate ?? '—'}</Text>}
        isMultiline
      />
    </RowGroup>
  );
}
