import type { Expense } from '@waypurse/domain/records/schema';
import { getCostType } from '@waypurse/domain/vehicles/costs';
import { describeFuel } from '@waypurse/domain/vehicles/fuelQuantity';
import { findCostReading, formatDistance } from '@waypurse/domain/vehicles/readings';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/IconTile';
import { joinFacts } from '@/components/joinFacts';
import { useLedger, useRow } from '@/data/ledger';
import { ExpenseRow } from '@/screens/expenses/ExpenseRow';

import { COST_APPEARANCES } from '../costTypes';

interface CostRowProps {
  expense: Expense;
  /** Leads the second line. */
  detail?: string;
}

/** An expense described by its cost type and odometer, in place of its category. */
export function CostRow({ expense, detail }: CostRowProps): ReactNode {
  const vehicle = useRow('vehicles', expense.vehicleId);
  const log = findCostReading(useLedger(), expense);
  const { label, icon, hue } = COST_APPEARANCES[getCostType(expense)];
  const odometer = vehicle && log && formatDistance(log.reading, vehicle.odometerUnit);
  return (
    <ExpenseRow
      expense={expense}
      title={joinFacts(expense.note ?? label, describeFuel(expense))}
      subtitle={joinFacts(detail, odometer, expense.note === null ? expense.merchant : label)}
      leading={<IconTile icon={icon} hue={hue} />}
    />
  );
}
