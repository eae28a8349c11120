import type { Day } from '../calendar/day';
import { deriveId } from '../records/ids';
import type { Vehicle } from '../records/schema';
import { RecordError } from '../records/validation';
import { type Change, createRow } from '../writes/changes';

interface VehicleFormValues extends Pick<Vehicle, 'saleDate' | 'salePriceMinor'> {
  /** The first odometer reading of a new vehicle. */
  reading: number | null;
}

/**
 * The action that saves a vehicle, with its first reading if one was given.
 * @throws RecordError if `salePriceMinor` is set without `saleDate`.
 */
export function buildVehicleChanges(
  save: Change,
  { saleDate, salePriceMinor, reading }: VehicleFormValues,
  today: Day,
): Change[] {
  if (salePriceMinor !== null && saleDate === null) {
    throw new RecordError('invalid_field', { saleDate: 'Pick the date, or clear the sale price' });
  }
  if (reading === null) return [save];
  const readingId = deriveId('first-reading', save.id);
  return [save, createRow('mileage-logs', readingId, { vehicleId: save.id, date: today, reading })];
}
