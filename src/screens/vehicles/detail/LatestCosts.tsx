import { useNavigation } from '@react-navigation/native';
import { formatDay } from '@waypurse/domain/calendar/format';
import { type CostGroup, filterCosts } from '@waypurse/domain/vehicles/costs';
import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { Section } from '@/components/layout/Section';
import { SectionHint } from '@/components/layout/SectionHint';
import { RowGroup } from '@/components/rows/RowGroup';
import { useToday } from '@/data/clock';
import { useLedger } from '@/data/ledger';

import { CostRow } from '../parts/CostRow';

const ROW_COUNT = 3;

interface LatestCostsProps {
  title: string;
  vehicleId: string;
  group?: CostGroup;
  emptyMessage: string;
}

export function LatestCosts({
  title,
  vehicleId,
  group,
  emptyMessage,
}: LatestCostsProps): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const costs = filterCosts(useLedger(), vehicleId, { period: 'lifetime', group }, today);
  if (costs.length === 0) {
    return (
      <Section title={title}>
        <SectionHint>{emptyMessage}</SectionHint>
      </Section>
    );
  }

  return (
    <Section
      title={title}
      action={
        <Button
          variant="text"
          label="See all"
          accessibleName={`${title}: see all`}
          onPress={() => navigation.navigate('VehicleCosts', { id: vehicleId, group })}
        />
      }
    >
      <RowGroup>
        {costs.slice(0, ROW_COUNT).map((cost) => (
          <CostRow key={cost.id} expense={cost} detail={formatDay(cost.date, today)} />
        ))}
      </RowGroup>
    </Section>
  );
}
