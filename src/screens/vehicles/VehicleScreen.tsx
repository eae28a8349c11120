import type { Vehicle } from '@waypurse/domain/records/schema';
import { isSold } from '@waypurse/domain/vehicles/queries';
import { summarizeVehicle } from '@waypurse/domain/vehicles/summary';
import { type ReactNode, useDeferredValue } from 'react';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { PanelScreen } from '@/components/layout/PanelScreen';
import { RecordScreen } from '@/components/layout/RecordScreen';
import { Inline } from '@/components/layout/Stack';
import { openSheet } from '@/components/overlays/overlayStore';
import { useToday } from '@/data/clock';
import { useLedger } from '@/data/ledger';
import type { ScreenProps } from '@/navigation/params';
import { VehicleDocuments } from '@/screens/documents/VehicleDocuments';

import { CostsByType } from './detail/CostsByType';
import { DistanceRows } from './detail/DistanceRows';
import { FuelEconomy } from './detail/FuelEconomy';
import { LatestCosts } from './detail/LatestCosts';
import { UpcomingMaintenance } from './detail/UpcomingMaintenance';
import { VehicleTotals } from './detail/VehicleTotals';
import { addCost, addReading } from './parts/editors';
import { VehicleEditor } from './VehicleEditor';

export function VehicleScreen({ params }: ScreenProps<'Vehicle'>): ReactNode {
  return (
    <RecordScreen table="vehicles" id={params.id} noun="vehicle">
      {(vehicle) => <VehicleDetail vehicle={vehicle} />}
    </RecordScreen>
  );
}

function VehicleDetail({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const ledger = useLedger();
  const today = useToday();
  // The sections below the first viewport mount in a second, interruptible render.
  const isFirstRenderDone = useDeferredValue(true, false);

  const { id } = vehicle;
  const summary = summarizeVehicle(ledger, vehicle, today);
  return (
    <PanelScreen
      title={vehicle.name}
      subtitle={vehicle.registration ?? undefined}
      actions={
        <IconButton
          icon="pencil"
          label="Edit vehicle"
          onPress={() => openSheet(VehicleEditor, { initial: { id } })}
        />
      }
      panel={<VehicleTotals summary={summary} />}
    >
      {!isSold(vehicle) && (
        <Inline gap="sm" wrap>
          <Button fill isCompact label="Add a cost" onPress={() => addCost(ledger, id)} />
          <Button
            fill
            isCompact
            variant="secondary"
            label="Log mileage"
            onPress={() => addReading(id)}
          />
        </Inline>
      )}
      <DistanceRows summary={summary} />
      <UpcomingMaintenance vehicle={vehicle} />
      {isFirstRenderDone && (
        <>
          <LatestCosts
            title="Latest costs"
            vehicleId={id}
            emptyMessage="Fuel, parking, insurance and every other cost will be listed here."
          />
          <CostsByType vehicleId={id} />
          <FuelEconomy vehicle={vehicle} />
          <LatestCosts
            title="Service history"
            vehicleId={id}
            group="service_history"
            emptyMessage="Add a service, repair, MOT or maintenance cost to start the history."
          />
          <VehicleDocuments vehicleId={id} />
        </>
      )}
    </PanelScreen>
  );
}
