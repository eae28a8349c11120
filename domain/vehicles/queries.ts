import { type Ledger, listRows } from '../ledger/ledger';
import type { Vehicle } from '../records/schema';
import { compareNames } from '../text/text';

/** A sale date archives a vehicle. */
export function isSold(vehicle: Pick<Vehicle, 'saleDate'>): boolean {
  return vehicle.saleDate !== null;
}

/** By name, sold ones included. */
export function listVehicles(ledger: Ledger): Vehicle[] {
  return [...listRows(ledger, 'vehicles')].sort((left, right) =>
    compareNames(left.name, right.name),
  );
}
