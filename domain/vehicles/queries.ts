import type { Day } from '../calendar/day';
import { type Ledger, listRows } from '../ledger/ledger';
import type { Reminder, Vehicle } from '../records/schema';
import { groupByDueState } from '../reminders/due';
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

/** A vehicle's pending reminders. `due` holds the overdue ones and today's, by date or mileage. */
export function getVehicleReminders(
  ledger: Ledger,
  vehicleId: string,
  today: Day,
): { due: Reminder[]; upcoming: Reminder[] } {
  const groups = groupByDueState(ledger, today);
  const isForVehicle = (reminder: Reminder): boolean => reminder.vehicleId === vehicleId;
  return {
    due: [...groups.overdue, ...groups.today].filter(isForVehicle),
    upcoming: groups.upcoming.filter(isForVehicle),
  };
}
