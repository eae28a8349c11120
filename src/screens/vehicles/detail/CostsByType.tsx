import { useNavigation } from '@react-navigation/native';
import { sumExpenses } from '@waypurse/domain/expenses/amounts';
import { formatMoney } from '@waypurse/domain/money/format';
import {
  type CostPeriod,
  filterCosts,
  listCosts,
  sumCostsByType,
} from '@waypurse/domain/vehicles/costs';
import { type ReactNode, useState } from 'react';

import { DonutChart } from '@/components/charts/DonutChart';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { IconTile } from '@/components/IconTile';
import { Card } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { Money } from '@/components/Money';
import { ListRow } from '@/components/rows/ListRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { useToday } from '@/data/clock';
import { useLedger, useUser } from '@/data/ledger';

import { COST_APPEARANCES } from '../costTypes';
import { PERIOD_OPTIONS } from '../parts/costFilterOptions';

export function CostsByType({ vehicleId }: { vehicleId: string }): ReactNode {
  const navigation = useNavigation();
  const ledger = useLedger();
  const user = useUser();
  const today = useToday();
  const [period, setPeriod] = useState<CostPeriod>('lifetime');
  if (listCosts(ledger, vehicleId).length === 0) return null;

  const costs = filterCosts(ledger, vehicleId, { period }, today);
  const totals = sumCostsByType(costs).map((total) => ({
    ...total,
    ...COST_APPEARANCES[total.type],
  }));

  return (
    <Section title="Costs by type">
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        value={period}
        onChange={setPeriod}
      />
      <Card>
        <DonutChart
          label="Running cost"
          value={formatMoney(sumExpenses(costs), user)}
          slices={totals.map(({ label, totalMinor, hue }) => ({
            name: label,
            value: totalMinor,
            hue,
          }))}
        />
      </Card>
      <RowGroup>
        {totals.map(({ type, label, icon, hue, totalMinor }) => (
          <ListRow
            key={type}
            title={label}
            leading={<IconTile icon={icon} hue={hue} size="sm" />}
            trailing={<Money amountMinor={totalMinor} />}
            hasChevron
            onPress={() =>
              navigation.navigate('VehicleCosts', { id: vehicleId, period, group: type })
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
