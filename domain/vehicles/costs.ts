import {
  ALL_TIME,
  type Day,
  type DayRange,
  getYear,
  getYearRange,
  isInRange,
} from '../calendar/day';
import { getMonthRangeOfDay } from '../calendar/month';
import { getOrInsert, groupBy, memoizeByIdentity } from '../collections/maps';
import { sumExpenses } from '../expenses/amounts';
import { compareNewestFirst } from '../expenses/queries';
import { findRows, getUser, type Ledger, type ShardedTable } from '../ledger/ledger';
import type { Expense } from '../records/schema';

export type CostType = NonNullable<Expense['vehicleCostType']>;
export type CostGroup = CostType | 'service_history';
export type CostPeriod = 'month' | 'year' | 'lifetime';

export interface CostFilter {
  period: CostPeriod;
  group?: CostGroup;
}

export interface CostTypeTotal {
  type: CostType;
  totalMinor: number;
}

const SERVICE_TYPES: readonly CostType[] = ['service', 'repair', 'mot', 'maintenance'];

const getCostsByVehicle = memoizeByIdentity<ShardedTable<Expense>, Map<string, Expense[]>>(
  () => new Map(),
);

/** A vehicle's expenses, newest first. The array keeps its identity until an expense changes. */
export function listCosts(ledger: Ledger, vehicleId: string): readonly Expense[] {
  return getOrInsert(getCostsByVehicle(ledger.tables.expenses), vehicleId, () =>
    findRows(ledger, 'expenses', 'vehicleId', vehicleId).sort(compareNewestFirst),
  );
}

export function getCostType(cost: Pick<Expense, 'vehicleCostType'>): CostType {
  return cost.vehicleCostType ?? 'other';
}

/** Whether the cost is work on the vehicle, which belongs in its service history. */
export function isServiceCost(cost: Pick<Expense, 'vehicleCostType'>): boolean {
  return SERVICE_TYPES.includes(getCostType(cost));
}

/** The month follows the user's month start day. The year is the calendar year. */
function getCostPeriodRange(ledger: Ledger, period: CostPeriod, today: Day): DayRange {
  const { monthStartDay } = getUser(ledger);
  switch (period) {
    case 'month':
      return getMonthRangeOfDay(today, monthStartDay);
    case 'year':
      return getYearRange(getYear(today));
    case 'lifetime':
      return ALL_TIME;
  }
}

function isInGroup(cost: Expense, group: CostGroup): boolean {
  return group === 'service_history' ? isServiceCost(cost) : getCostType(cost) === group;
}

/** Newest first. */
export function filterCosts(
  ledger: Ledger,
  vehicleId: string,
  { period, group }: CostFilter,
  today: Day,
): Expense[] {
  const range = getCostPeriodRange(ledger, period, today);
  return listCosts(ledger, vehicleId).filter(
    (cost) => isInRange(cost.date, range) && (!group || isInGroup(cost, group)),
  );
}

/** Largest first. */
export function sumCostsByType(costs: readonly Expense[]): CostTypeTotal[] {
  return [...groupBy(costs, getCostType)]
    .map(([type, typeCosts]) => ({ type, totalMinor: sumExpenses(typeCosts) }))
    .sort((left, right) => right.totalMinor - left.totalMinor);
}
