import { formatDay } from '@waypurse/domain/calendar/format';
import type { MileageLog } from '@waypurse/domain/records/schema';
import { getCostType } from '@waypurse/domain/vehicles/costs';
import { formatDistance, getDistance, type OdometerUnit } from '@waypurse/domain/vehicles/readings';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/IconTile';
import { joinFacts } from '@/components/joinFacts';
import { openSheet } from '@/components/overlays/overlayStore';
import { CardRow } from '@/components/rows/CardRow';
import { PendingIcon } from '@/components/sync/PendingIcon';
import { Text } from '@/components/Text';
import { useRow } from '@/data/ledger';

import { COST_APPEARANCES } from '../costTypes';
import { ReadingEditor } from '../ReadingEditor';

interface ReadingRowProps {
  log: MileageLog;
  previous: MileageLog | undefined;
  unit: OdometerUnit;
}

export function ReadingRow({ log, previous, unit }: ReadingRowProps): ReactNode {
  const { id, vehicleId, date, reading } = log;
  const cost = useRow('expenses', id);
  const costType = cost && COST_APPEARANCES[getCostType(cost)];
  return (
    <CardRow
      title={formatDistance(reading, unit)}
      subtitle={joinFacts(formatDay(date), costType?.label)}
      leading={<IconTile icon={costType?.icon ?? 'counter'} />}
      marker={<PendingIcon table="mileage-logs" id={id} />}
      trailing={
        previous && (
          <Text variant="strongCaption">+{formatDistance(getDistance([log, previous]), unit)}</Text>
        )
      }
      onPress={() => openSheet(ReadingEditor, { initial: { id, vehicleId } })}
    />
  );
}
