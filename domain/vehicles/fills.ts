import { groupBy } from '../collections/maps';
import type { Ledger } from '../ledger/ledger';
import type { Expense } from '../records/schema';
import { listCosts } from './costs';
import { findCostReading } from './readings';

export type FuelUnit = NonNullable<Expense['fuelUnit']>;
export type FuelFill = NonNullable<Expense['fuelFill']>;

/** One visit to a pump or charger. */
export interface Fill {
  cost: Expense;
  reading: number | null;
}

export function isFuelPurchase(cost: {
  kind: Expense['kind'] | null;
  vehicleCostType: Expense['vehicleCostType'];
}): boolean {
  return cost.vehicleCostType === 'fuel' && cost.kind !== 'refund';
}

export function isFullTank({ cost }: Fill): boolean {
  return cost.fuelFill === 'full' || cost.fuelFill === 'full_after_missed';
}

function hasReading(fill: Fill): fill is Fill & { reading: number } {
  return fill.reading !== null;
}

/** By odometer if every fill has one. Otherwise they stay in the order of entry. */
function sortFillsOfDay(fills: Fill[]): Fill[] {
  return fills.every(hasReading)
    ? fills.sort((left, right) => left.reading - right.reading)
    : fills;
}

/** A vehicle's fills, oldest first. */
export function listFills(ledger: Ledger, vehicleId: string): Fill[] {
  const fills = listCosts(ledger, vehicleId)
    .filter(isFuelPurchase)
    .reverse()
    .map((cost) => ({ cost, reading: findCostReading(ledger, cost)?.reading ?? null }));
  const fillsByDay = groupBy(fills, ({ cost }) => cost.date);
  return [...fillsByDay.values()].flatMap(sortFillsOfDay);
}
