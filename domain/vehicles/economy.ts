import type { Ledger } from '../ledger/ledger';
import type { Expense, Vehicle } from '../records/schema';
import {
  type Consumption,
  listEconomyIntervals,
  LITRES_PER_UK_GALLON,
  LITRES_PER_US_GALLON,
} from './economyIntervals';
import { type FuelUnit, listFills } from './fills';
import type { OdometerUnit } from './readings';

const KILOMETRES_PER_MILE = 1.609344;

export const ECONOMY_UNIT_LABELS = {
  uk_mpg: 'UK mpg',
  us_mpg: 'US mpg',
  litres_per_100km: 'L/100 km',
  mi_per_kwh: 'mi/kWh',
  km_per_kwh: 'km/kWh',
};

export type EconomyUnit = keyof typeof ECONOMY_UNIT_LABELS;

export interface Economy {
  unit: EconomyUnit;
  /** From the total distance and the total fuel, so that a long interval weighs more. */
  average: number;
  /** The distance that `average` covers, in the vehicle's odometer unit. */
  distance: number;
  /** One for each full tank that closes an interval, oldest first. */
  points: { cost: Expense; distance: number; value: number }[];
}

function calculateEconomy(
  { distance, quantity }: Consumption,
  odometerUnit: OdometerUnit,
  unit: EconomyUnit,
): number {
  const miles = odometerUnit === 'mi' ? distance : distance / KILOMETRES_PER_MILE;
  switch (unit) {
    case 'uk_mpg':
      return miles / (quantity / LITRES_PER_UK_GALLON);
    case 'us_mpg':
      return miles / (quantity / LITRES_PER_US_GALLON);
    case 'litres_per_100km':
      return (100 * quantity) / (miles * KILOMETRES_PER_MILE);
    case 'mi_per_kwh':
    case 'km_per_kwh':
      return distance / quantity;
  }
}

/** `volumeUnit` is that of the last liquid fill. A vehicle that has had none is electric. */
function getEconomyUnit(vehicle: Vehicle, volumeUnit: FuelUnit | null): EconomyUnit {
  if (volumeUnit === null) return `${vehicle.odometerUnit}_per_kwh`;
  if (vehicle.economyUnit) return vehicle.economyUnit;
  if (vehicle.odometerUnit === 'km') return 'litres_per_100km';
  return volumeUnit === 'us_gallon' ? 'us_mpg' : 'uk_mpg';
}

/** Null until one interval is complete. A plug-in hybrid is measured by its liquid fuel alone. */
export function getEconomy(ledger: Ledger, vehicle: Vehicle): Economy | null {
  const fills = listFills(ledger, vehicle.id);
  const liquidFills = fills.filter(({ cost }) => cost.fuelUnit !== 'kwh');
  const lastMeasuredFill = liquidFills.findLast(({ cost }) => cost.fuelQuantityMilli !== null);
  const volumeUnit = lastMeasuredFill?.cost.fuelUnit ?? null;
  const isElectric = volumeUnit === null;
  const intervals = listEconomyIntervals(isElectric ? fills : liquidFills);
  if (intervals.length === 0) return null;

  const unit = getEconomyUnit(vehicle, volumeUnit);
  const distance = intervals.reduce((total, interval) => total + interval.distance, 0);
  const quantity = intervals.reduce((total, interval) => total + interval.quantity, 0);
  return {
    unit,
    distance,
    average: calculateEconomy({ distance, quantity }, vehicle.odometerUnit, unit),
    points: intervals.map((interval) => ({
      cost: interval.closingCost,
      distance: interval.distance,
      value: calculateEconomy(interval, vehicle.odometerUnit, unit),
    })),
  };
}

/** `45.5 UK mpg`. */
export function formatEconomy(value: number, unit: EconomyUnit): string {
  return `${value.toFixed(1)} ${ECONOMY_UNIT_LABELS[unit]}`;
}
