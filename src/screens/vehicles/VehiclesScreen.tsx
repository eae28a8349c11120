import { useNavigation } from '@react-navigation/native';
import { formatMoney } from '@waypurse/domain/money/format';
import { isSold, listVehicles } from '@waypurse/domain/vehicles/queries';
import { sumCostTotals, summarizeVehicle } from '@waypurse/domain/vehicles/summary';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { HeadlineTile } from '@/components/layout/HeadlineTile';
import { PanelScreen } from '@/components/layout/PanelScreen';
import { StatRow, StatTile } from '@/components/layout/StatTile';
import { openSheet } from '@/components/overlays/overlayStore';
import { useToday } from '@/data/clock';
import { useLedger, useUser } from '@/data/ledger';

import { VehicleGroup } from './parts/VehicleGroup';
import { VehicleEditor } from './VehicleEditor';

export function VehiclesScreen(): ReactNode {
  const { navigate } = useNavigation();
  const ledger = useLedger();
  const user = useUser();
  const today = useToday();
  const summaries = listVehicles(ledger).map((vehicle) => summarizeVehicle(ledger, vehicle, today));
  const totals = sumCostTotals(summaries);

  function addVehicle(): void {
    openSheet(VehicleEditor, { onSaved: (id) => navigate('Vehicle', { id }) });
  }

  return (
    <PanelScreen
      title="Vehicles"
      actions={<IconButton icon="plus" label="Add vehicle" onPress={addVehicle} />}
      panel={
        <>
          <HeadlineTile
            label="Running cost this year"
            value={formatMoney(totals.yearMinor, user)}
          />
          {summaries.length > 0 && (
            <StatRow>
              <StatTile label="This month" value={formatMoney(totals.monthMinor, user)} />
              <StatTile label="Lifetime" value={formatMoney(totals.lifetimeMinor, user)} />
            </StatRow>
          )}
        </>
      }
    >
      {summaries.length === 0 && (
        <EmptyState
          icon="car"
          title="No vehicles yet"
          message="See what a car really costs, and keep its services and papers in one place."
          action={{ label: 'Add your first vehicle', onPress: addVehicle }}
        />
      )}
      <VehicleGroup
        title="In use"
        summaries={summaries.filter(({ vehicle }) => !isSold(vehicle))}
      />
      <VehicleGroup title="Sold" summaries={summaries.filter(({ vehicle }) => isSold(vehicle))} />
    </PanelScreen>
  );
}
