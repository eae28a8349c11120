import { useNavigation } from '@react-navigation/native';
import { formatDay } from '@waypurse/domain/calendar/format';
import { formatMoney } from '@waypurse/domain/money/format';
import type { CostPeriod } from '@waypurse/domain/vehicles/costs';
import type { VehicleSummary } from '@waypurse/domain/vehicles/summary';
import type { ReactNode } from 'react';

import { Badge } from '@/components/Badge';
import { HeadlineTile } from '@/components/layout/HeadlineTile';
import { StatRow, StatTile } from '@/components/layout/StatTile';
import { useUser } from '@/data/ledger';

export function VehicleTotals({ summary }: { summary: VehicleSummary }): ReactNode {
  const navigation = useNavigation();
  const user = useUser();
  const { id, purchasePriceMinor, saleDate, salePriceMinor } = summary.vehicle;
  const openCosts = (period: CostPeriod): void =>
    navigation.navigate('VehicleCosts', { id, period });

  return (
    <>
      <HeadlineTile
        label="Lifetime cost"
        value={formatMoney(summary.lifetimeMinor, user)}
        caption={
          purchasePriceMinor === null
            ? 'Running costs only, with no purchase price'
            : `${formatMoney(purchasePriceMinor, user)} to buy and ${formatMoney(summary.runningMinor, user)} to run`
        }
        badge={saleDate && <Badge label={`Sold ${formatDay(saleDate)}`} />}
        onPress={() => openCosts('lifetime')}
      />
      {saleDate ? (
        <StatRow>
          <StatTile
            label="Sold for"
            value={salePriceMinor === null ? '—' : formatMoney(salePriceMinor, user)}
          />
          <StatTile label="Net cost" value={formatMoney(summary.netMinor, user)} />
        </StatRow>
      ) : (
        <StatRow>
          <StatTile
            label="This month"
            value={formatMoney(summary.monthMinor, user)}
            onPress={() => openCosts('month')}
          />
          <StatTile
            label="This year"
            value={formatMoney(summary.yearMinor, user)}
            onPress={() => openCosts('year')}
          />
        </StatRow>
      )}
    </>
  );
}
