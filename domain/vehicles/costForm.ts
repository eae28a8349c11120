/** What the expense editor needs to save a vehicle's cost and its odometer reading together. */
import { findRow, getUser, type Ledger } from '../ledger/ledger';
import type { Expense } from '../records/schema';
import { type Change, deleteRow, upsertRow } from '../writes/changes';
import { getCostType, isServiceCost, listCosts } from './costs';
import { type FuelUnit, isFuelPurchase } from './fills';
import { findCostReading } from './readings';

type CostDraft = { [Name in keyof Expense]: Expense[Name] | null };
type VehicleColumns = Pick<
  Expense,
  'vehicleCostType' | 'fuelQuantityMilli' | 'fuelUnit' | 'fuelFill'
>;

export interface VehicleExtraValues extends Pick<Expense, 'fuelUnit' | 'fuelFill'> {
  /** Named as in `mileage-logs`, so that the mileage rule's error appears beside its field. */
  reading: number | null;
}

export type CostFormValues = CostDraft & VehicleExtraValues;

/** The unit of the vehicle's last fill, or else the one in which the user's pumps sell. */
export function getDefaultFuelUnit(ledger: Ledger, vehicleId: string | null): FuelUnit {
  const costs = vehicleId === null ? [] : listCosts(ledger, vehicleId);
  const lastUnit = costs.find((cost) => cost.fuelUnit !== null)?.fuelUnit;
  return lastUnit ?? (getUser(ledger).currency === 'USD' ? 'us_gallon' : 'litre');
}

export function getVehicleExtraValues(ledger: Ledger, cost: CostDraft): VehicleExtraValues {
  return {
    reading: findCostReading(ledger, cost)?.reading ?? null,
    fuelUnit: cost.fuelUnit ?? getDefaultFuelUnit(ledger, cost.vehicleId),
    fuelFill: cost.fuelFill ?? 'full',
  };
}

export function acceptsReading(cost: CostDraft): boolean {
  return cost.vehicleId !== null && (isFuelPurchase(cost) || isServiceCost(cost));
}

/** Clears the values of fields that the form no longer shows. */
export function normalizeVehicleValues(values: CostFormValues): VehicleColumns {
  const hasVehicle = values.vehicleId !== null;
  const isFill = hasVehicle && isFuelPurchase(values);
  return {
    vehicleCostType: hasVehicle ? getCostType(values) : null,
    fuelQuantityMilli: isFill ? values.fuelQuantityMilli : null,
    fuelUnit: isFill ? values.fuelUnit : null,
    fuelFill: isFill ? values.fuelFill : null,
  };
}

/** Creates, moves or deletes the reading of the cost `costId`, so that it matches the form. */
export function buildReadingChanges(
  ledger: Ledger,
  costId: string,
  values: CostFormValues,
): Change[] {
  const stored = findRow(ledger, 'mileage-logs', costId);
  const { vehicleId, date, reading } = values;
  if (vehicleId === null || date === null || reading === null || !acceptsReading(values)) {
    return stored ? [deleteRow('mileage-logs', costId)] : [];
  }
  const isUnchanged =
    stored?.vehicleId === vehicleId && stored.date === date && stored.reading === reading;
  return isUnchanged ? [] : [upsertRow('mileage-logs', costId, { vehicleId, date, reading })];
}
