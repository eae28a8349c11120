import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@waypurse/domain/text/text';
import { getVehicleReminders, isSold } from '@waypurse/domain/vehicles/queries';
import { formatDistance } from '@waypurse/domain/vehicles/readings';
import type { VehicleSummary } from '@waypurse/domain/vehicles/summary';
import type { ReactNode } from 'react';

import { Badge } from '@/components/Badge';
import { IconTile } from '@/components/IconTile';
import { joinFacts } from '@/components/joinFacts';
import { Section } from '@/components/layout/Section';
import { Inline, Stack } from '@/components/layout/Stack';
import { Money } from '@/components/Money';
import { CardRow } from '@/components/rows/CardRow';
import { PendingIcon } from '@/components/sync/PendingIcon';
import { Text } from '@/components/Text';
import { useToday } from '@/data/clock';
import { useLedger } from '@/data/ledger';

function VehicleRow({ summary }: { summary: VehicleSummary }): ReactNode {
  const navigation = useNavigation();
  const ledger = useLedger();
  const today = useToday();
  const { vehicle, latestReading } = summary;
  const { id, name, registration, odometerUnit } = vehicle;
  const dueCount = getVehicleReminders(ledger, id, today).due.length;

  return (
    <CardRow
      title={name}
      subtitle={joinFacts(
        registration,
        latestReading && formatDistance(latestReading.reading, odometerUnit),
      )}
      leading={<IconTile icon="car" hue={isSold(vehicle) ? 'slate' : 'indigo'} />}
      marker={<PendingIcon table="vehicles" id={id} />}
      trailing={
        <Stack gap="xxs" align="flex-end">
          <Money amountMinor={isSold(vehicle) ? summary.netMinor : summary.yearMinor} />
          <Text variant="caption">{isSold(vehicle) ? 'net cost' : 'this year'}</Text>
        </Stack>
      }
      onPress={() => navigation.navigate('Vehicle', { id })}
    >
      {dueCount > 0 && (
        <Inline>
          <Badge
            tone="warning"
            icon="bell-ring"
            label={`${formatCount(dueCount, 'reminder')} due`}
          />
        </Inline>
      )}
    </CardRow>
  );
}

interface VehicleGroupProps {
  title: string;
  summaries: readonly VehicleSummary[];
}

export function VehicleGroup({ title, summaries }: VehicleGroupProps): ReactNode {
  if (summaries.length === 0) return null;
  return (
    <Section title={title}>
      {summaries.map((summary) => (
        <VehicleRow key={summary.vehicle.id} summary={summary} />
      ))}
    </Section>
  );
}
