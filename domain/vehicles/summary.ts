import type { Day } from '../calendar/day';
import { sumExpenses } from '../expenses/amounts';
import type { Ledger } from '../ledger/ledger';
import { sumAmounts } from '../money/amount';
import type { MileageLog, Vehicle } from '../records/schema';
import { type CostPeriod, filterCosts } from './costs';
import { getDistance, listReadings } from './readings';

export interface CostTotals {
  monthMinor: number;
  yearMinor: number;
  /** The purchase price plus every cost. */
  lifetimeMinor: number;
}

export interface VehicleSummary extends CostTotals {
  vehicle: Vehicle;
  /** Every cost, without the purchase price. */
  runningMinor: number;
  /** The lifetime cost minus the sale price. */
  netMinor: number;
  latestReading: MileageLog | undefined;
  /** From the lowest reading to the highest. It is 0 with fewer than two readings. */
  distance: number;
}

export function summarizeVehicle(ledger: Ledger, vehicle: Vehicle, today: Day): VehicleSummary {
  const sumPeriod = (period: CostPeriod): number =>
    sumExpenses(filterCosts(ledger, vehicle.id, { period }, today));
  const runningMinor = sumPeriod('lifetime');
  const lifetimeMinor = (vehicle.purchasePriceMinor ?? 0) + runningMinor;
  const readings = listReadings(ledger, vehicle.id);
  return {
    vehicle,
    monthMinor: sumPeriod('month'),
    yearMinor: sumPeriod('year'),
    runningMinor,
    lifetimeMinor,
    netMinor: lifetimeMinor - (vehicle.salePriceMinor ?? 0),
    latestReading: readings.at(0),
    distance: getDistance(readings),
  };
}

export function sumCostTotals(summaries: readonly CostTotals[]): CostTotals {
  return {
    monthMinor: sumAmounts(summaries, (summary) => summary.monthMinor),
    yearMinor: sumAmounts(summaries, (summary) => summary.yearMinor),
    lifetimeMinor: sumAmounts(summaries, (summary) => summary.lifetimeMinor),
  };
}
