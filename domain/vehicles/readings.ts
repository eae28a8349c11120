import { countDaysBetween, type Day } from '../calendar/day';
import { formatDay } from '../calendar/format';
import { groupBy, memoizeByIdentity } from '../collections/maps';
import { findRow, type Ledger, listRows } from '../ledger/ledger';
import type { MileageLog, Vehicle } from '../records/schema';
import { compareStrings, formatInteger } from '../text/text';

export type OdometerUnit = Vehicle['odometerUnit'];

// Generous for any driver, yet below what one extra digit adds to a typical reading.
const PLAUSIBLE_BASE_DISTANCE = 5000;
const PLAUSIBLE_DAILY_DISTANCE = 300;

const groupReadingsByVehicle = memoizeByIdentity((logs: readonly MileageLog[]) =>
  groupBy(
    [...logs].sort(
      (left, right) => compareStrings(right.date, left.date) || right.reading - left.reading,
    ),
    (log) => log.vehicleId,
  ),
);

/** Newest first. The mileage write rule makes that highest first too. */
export function listReadings(ledger: Ledger, vehicleId: string): readonly MileageLog[] {
  return groupReadingsByVehicle(listRows(ledger, 'mileage-logs')).get(vehicleId) ?? [];
}

/** The highest of `logs` minus the lowest, given them in the order of `listReadings`. */
export function getDistance(logs: readonly MileageLog[]): number {
  const highest = logs.at(0);
  const lowest = logs.at(-1);
  return highest && lowest ? highest.reading - lowest.reading : 0;
}

/** The reading that was saved with a cost. It has the cost's id, so either finds the other. */
export function findCostReading(
  ledger: Ledger,
  cost: { id: string | null; vehicleId: string | null },
): MileageLog | undefined {
  const log = findRow(ledger, 'mileage-logs', cost.id);
  return log?.vehicleId === cost.vehicleId ? log : undefined;
}

/** `12,000 mi`. */
export function formatDistance(distance: number, unit: OdometerUnit): string {
  return `${formatInteger(distance)} ${unit}`;
}

/** A question for the user if `reading` is implausibly far above the previous one, or else null. */
export function describeUnlikelyJump(
  ledger: Ledger,
  vehicle: Vehicle,
  date: Day,
  reading: number,
): string | null {
  const previous = listReadings(ledger, vehicle.id).find((log) => log.date <= date);
  if (!previous) return null;
  const distance = reading - previous.reading;
  const dayCount = countDaysBetween(previous.date, date);
  if (distance <= PLAUSIBLE_BASE_DISTANCE + PLAUSIBLE_DAILY_DISTANCE * dayCount) return null;
  return `That’s ${formatDistance(distance, vehicle.odometerUnit)} more than on ${formatDay(previous.date)}. Is it right?`;
}
