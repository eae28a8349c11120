import type { Day } from '@waypurse/domain/calendar/day';
import { formatDay } from '@waypurse/domain/calendar/format';
import type { Vehicle } from '@waypurse/domain/records/schema';
import { ECONOMY_UNITS } from '@waypurse/domain/records/tables/vehicles';
import { ECONOMY_UNIT_LABELS, formatEconomy, getEconomy } from '@waypurse/domain/vehicles/economy';
import { isSold } from '@waypurse/domain/vehicles/queries';
import { formatDistance } from '@waypurse/domain/vehicles/readings';
import { updateRow } from '@waypurse/domain/writes/changes';
import type { ReactNode } from 'react';

import { LineChart } from '@/components/charts/LineChart';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { reportOutcome } from '@/components/feedback/failure';
import { Figure } from '@/components/Figure';
import { joinFacts } from '@/components/joinFacts';
import { Card } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { SectionHint } from '@/components/layout/SectionHint';
import { Stack } from '@/components/layout/Stack';
import { openSheet } from '@/components/overlays/overlayStore';
import { Text } from '@/components/Text';
import { useCommit, useLedger } from '@/data/ledger';
import { ExpenseEditor } from '@/screens/expenses/ExpenseEditor';

const MAX_POINT_COUNT = 12;
const UNIT_OPTIONS = ECONOMY_UNITS.map((value) => ({ value, label: ECONOMY_UNIT_LABELS[value] }));

function formatDayWithoutYear(day: Day): string {
  return formatDay(day, day);
}

export function FuelEconomy({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const commit = useCommit();
  const economy = getEconomy(useLedger(), vehicle);
  if (!economy) {
    if (isSold(vehicle)) return null;
    return (
      <Section title="Fuel economy">
        <SectionHint>
          Log two full tanks or charges in a row, each with its odometer and quantity.
        </SectionHint>
      </Section>
    );
  }

  function setUnit(economyUnit: Vehicle['economyUnit']): void {
    const change = updateRow('vehicles', vehicle.id, { economyUnit });
    void reportOutcome(commit(joinFacts('Economy unit', vehicle.name), [change]));
  }

  const { unit, average, distance, points } = economy;
  const unitOption = UNIT_OPTIONS.find(({ value }) => value === unit);
  const columns = points.slice(-MAX_POINT_COUNT).map((point) => ({
    name: joinFacts(
      formatDay(point.cost.date),
      formatDistance(point.distance, vehicle.odometerUnit),
    ),
    label: formatDayWithoutYear(point.cost.date),
    values: [point.value],
    onPress: () => openSheet(ExpenseEditor, { initial: { id: point.cost.id } }),
  }));

  return (
    <Section title="Fuel economy">
      {unitOption && (
        <SegmentedControl
          label="Economy unit"
          options={UNIT_OPTIONS}
          value={unitOption.value}
          onChange={setUnit}
        />
      )}
      <Card>
        <Stack gap="xxs">
          <Figure variant="figure">{formatEconomy(average, unit)}</Figure>
          <Text variant="caption">
            Average over {formatDistance(distance, vehicle.odometerUnit)}
          </Text>
        </Stack>
        {columns.length > 1 && (
          <LineChart
            series={[{ name: ECONOMY_UNIT_LABELS[unit], color: 'brand' }]}
            columns={columns}
            formatValue={(value) => value.toFixed(Number.isInteger(value) ? 0 : 1)}
          />
        )}
      </Card>
    </Section>
  );
}
