import { sumExpenses } from '@waypurse/domain/expenses/amounts';
import { formatMoney } from '@waypurse/domain/money/format';
import type { Vehicle } from '@waypurse/domain/records/schema';
import { formatCount } from '@waypurse/domain/text/text';
import { filterCosts } from '@waypurse/domain/vehicles/costs';
import type { ReactNode } from 'react';

import { ChipGroup } from '@/components/controls/ChipGroup';
import { IconButton } from '@/components/controls/IconButton';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { EmptyState } from '@/components/feedback/EmptyState';
import { HeadlineTile } from '@/components/layout/HeadlineTile';
import { RecordScreen } from '@/components/layout/RecordScreen';
import { useToday } from '@/data/clock';
import { useLedger, useUser } from '@/data/ledger';
import type { ScreenProps } from '@/navigation/params';
import { useStateFromParams } from '@/navigation/useStateFromParams';
import { ExpenseList } from '@/screens/expenses/ExpenseList';

import { GROUP_OPTIONS, PERIOD_OPTIONS, readCostFilter } from './parts/costFilterOptions';
import { CostRow } from './parts/CostRow';
import { addCost } from './parts/editors';

export function VehicleCostsScreen({ params }: ScreenProps<'VehicleCosts'>): ReactNode {
  return (
    <RecordScreen table="vehicles" id={params.id} noun="vehicle">
      {(vehicle) => <CostList vehicle={vehicle} params={params} />}
    </RecordScreen>
  );
}

function CostList({
  vehicle,
  params,
}: { vehicle: Vehicle } & ScreenProps<'VehicleCosts'>): ReactNode {
  const ledger = useLedger();
  const user = useUser();
  const today = useToday();
  const [filter, setFilter] = useStateFromParams(params, readCostFilter(params));

  const costs = filterCosts(ledger, vehicle.id, filter, today);
  const newCostType = filter.group === 'service_history' ? 'service' : filter.group;

  return (
    <ExpenseList
      title={filter.group === 'service_history' ? 'Service history' : 'Costs'}
      subtitle={vehicle.name}
      actions={
        <IconButton
          icon="plus"
          label="Add a cost"
          onPress={() => addCost(ledger, vehicle.id, newCostType)}
        />
      }
      panel={
        <>
          <SegmentedControl
            label="Period"
            options={PERIOD_OPTIONS}
            value={filter.period}
            onChange={(period) => setFilter({ ...filter, period })}
          />
          <HeadlineTile
            label="Total"
            value={formatMoney(sumExpenses(costs), user)}
            caption={formatCount(costs.length, 'cost')}
          />
        </>
      }
      expenses={costs}
      Row={CostRow}
      empty={
        <EmptyState
          icon="receipt-text"
          title="No costs here"
          message="Try another period or type, or add a cost."
        />
      }
    >
      <ChipGroup
        label="Type"
        options={GROUP_OPTIONS}
        value={filter.group}
        onChange={(group) => setFilter({ ...filter, group })}
      />
    </ExpenseList>
  );
}
