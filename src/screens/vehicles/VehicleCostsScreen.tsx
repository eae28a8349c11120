import { sumExpenses } from '@waypurse/domain/expenses/amounts';
import { formatMoney } from '@waypurse/domain/money/format';
import { formatCount } from '@waypurse/domain/text/text';
import { filterCosts } from '@waypurse/domain/vehicles/costs';
import type { ReactNode } from 'react';

import { ChipGroup } from '@/components/controls/ChipGroup';
import { IconButton } from '@/components/controls/IconButton';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { EmptyState } from '@/components/feedback/EmptyState';
import { HeadlineTile } from '@/components/layout/HeadlineTile';
import { useToday } from '@/data/clock';
import { useLedger, useUser } from '@/data/ledger';
import type { ScreenProps } from '@/navigation/params';
import { useRouteRow } from '@/navigation/useRouteRow';
import { useStateFromParams } from '@/navigation/useStateFromParams';
import { ExpenseList } from '@/screens/expenses/ExpenseList';

import { GROUP_OPTIONS, PERIOD_OPTIONS, readCostFilter } from './parts/costFilterOptions';
import { CostRow } from './parts/CostRow';
import { addCost } from './parts/editors';
import { MissingVehicle } from './parts/MissingVehicle';

export function VehicleCostsScreen({ params }: ScreenProps<'VehicleCosts'>): ReactNode {
  const ledger = useLedger();
  const user = useUser();
  const today = useToday();
  const vehicle = useRouteRow('vehicles', params.id);
  const [filter, setFilter] = useStateFromParams(params, readCostFilter(params));
  if (!vehicle) return <MissingVehicle />;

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
