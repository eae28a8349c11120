import type { Expense } from '../records/schema';
import { type Fill, type FuelUnit, isFullTank } from './fills';
import { MILLI_PER_UNIT } from './fuelQuantity';

export const LITRES_PER_UK_GALLON = 4.54609;
export const LITRES_PER_US_GALLON = 3.785411784;

const BASE_UNITS_PER_FUEL_UNIT: Record<FuelUnit, number> = {
  litre: 1,
  uk_gallon: LITRES_PER_UK_GALLON,
  us_gallon: LITRES_PER_US_GALLON,
  kwh: 1,
};

export interface Consumption {
  /** In the vehicle's odometer unit. */
  distance: number;
  /** In litres, or in kWh for an electric vehicle. */
  quantity: number;
}

/** The driving between two full tanks. */
export interface EconomyInterval extends Consumption {
  closingCost: Expense;
}

/** The fuel that `fills` added, or null if a quantity or a whole fill was not recorded. */
function sumQuantities(fills: readonly Fill[]): number | null {
  let total = 0;
  for (const { cost } of fills) {
    const { fuelQuantityMilli, fuelUnit, fuelFill } = cost;
    if (!fuelQuantityMilli || !fuelUnit || fuelFill === 'full_after_missed') return null;
    total += (fuelQuantityMilli / MILLI_PER_UNIT) * BASE_UNITS_PER_FUEL_UNIT[fuelUnit];
  }
  return total;
}

/**
 * The intervals whose distance and fuel are both known, given `fills` oldest first. A full tank
 * without a reading counts as a partial fill, because no interval can end there.
 */
export function listEconomyIntervals(fills: readonly Fill[]): EconomyInterval[] {
  const intervals: EconomyInterval[] = [];
  let start: { index: number; reading: number } | undefined;
  for (const [index, fill] of fills.entries()) {
    const { cost, reading } = fill;
    const next = fills[index + 1];
    const isToppedUp = next?.reading === reading && isFullTank(next);
    if (!isFullTank(fill) || reading === null || isToppedUp) continue;
    if (start && reading > start.reading) {
      const quantity = sumQuantities(fills.slice(start.index + 1, index + 1));
      const distance = reading - start.reading;
      if (quantity !== null) intervals.push({ closingCost: cost, distance, quantity });
    }
    start = { index, reading };
  }
  return intervals;
}
