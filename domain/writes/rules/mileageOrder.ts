import { formatDay } from '../../calendar/format';
import { getOrInsert } from '../../collections/maps';
import type { MileageLog } from '../../records/schema';
import { RecordError } from '../../records/validation';
import { formatInteger } from '../../text/text';
import type { RecordSet } from '../write';
import { type AppliedWrite, selectWrites } from './appliedWrite';

function createOrderError(comparison: 'lower' | 'higher', other: MileageLog): RecordError {
  return new RecordError('invalid_field', {
    reading: `Can’t be ${comparison} than ${formatInteger(other.reading)}, the reading on ${formatDay(other.date)}`,
  });
}

/**
 * A reading is at least every one on or before its day, and at most every later one. Readings of
 * one day have no stored order, so that day's others bind only a reading that is new to the day,
 * and not those that arrive in the same action.
 */
export function assertMileageOrder(
  records: RecordSet,
  appliedWrites: readonly AppliedWrite[],
): void {
  const writes = selectWrites(records, appliedWrites, 'mileage-logs');
  const writtenIds = new Set(writes.map(({ write }) => write.row.id));
  const logsByVehicle = new Map<string, MileageLog[]>();

  for (const { current, previous } of writes) {
    if (!current) continue;
    const { vehicleId, date, reading } = current;
    const logs = getOrInsert(logsByVehicle, vehicleId, () =>
      records
        .findRows('mileage-logs', 'vehicleId', vehicleId)
        .sort((left, right) => left.reading - right.reading),
    );
    const isEarlier = (other: MileageLog): boolean =>
      other.date < date ||
      (other.date === date && previous?.date !== date && !writtenIds.has(other.id));

    const highestEarlier = logs.findLast(isEarlier);
    if (highestEarlier && reading < highestEarlier.reading) {
      throw createOrderError('lower', highestEarlier);
    }
    const lowestLater = logs.find((other) => other.date > date);
    if (lowestLater && reading > lowestLater.reading) throw createOrderError('higher', lowestLater);
  }
}
