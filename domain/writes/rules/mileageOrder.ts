import type { Day } from '../../calendar/day';
import { formatDay } from '../../calendar/format';
import { getOrInsert, groupBy } from '../../collections/maps';
import type { MileageLog } from '../../records/schema';
import { RecordError } from '../../records/validation';
import { compareStrings, formatInteger } from '../../text/text';
import type { RecordSet } from '../write';
import { type AppliedWrite, selectWrites } from './appliedWrite';

/** The readings that limit those of one day. */
interface DayBounds {
  highestEarlier?: MileageLog;
  /** Among the day's readings that this action did not write. */
  highestSameDay?: MileageLog;
  lowestLater?: MileageLog;
}

function pickHigher(left?: MileageLog, right?: MileageLog): MileageLog | undefined {
  if (!left || !right) return left ?? right;
  return left.reading > right.reading ? left : right;
}

function pickLower(left?: MileageLog, right?: MileageLog): MileageLog | undefined {
  if (!left || !right) return left ?? right;
  return left.reading < right.reading ? left : right;
}

/** Computed once a vehicle, so that an action of thousands of readings is not quadratic. */
function getBoundsByDay(logs: MileageLog[], writtenIds: ReadonlySet<string>): Map<Day, DayBounds> {
  logs.sort((left, right) => compareStrings(left.date, right.date) || left.reading - right.reading);
  const days = [...groupBy(logs, (log) => log.date)];
  const boundsByDay = new Map<Day, DayBounds>();

  let highestEarlier: MileageLog | undefined;
  for (const [day, dayLogs] of days) {
    const highestSameDay = dayLogs.findLast((log) => !writtenIds.has(log.id));
    boundsByDay.set(day, { highestEarlier, highestSameDay });
    highestEarlier = pickHigher(highestEarlier, dayLogs.at(-1));
  }
  let lowestLater: MileageLog | undefined;
  for (const [day, dayLogs] of days.reverse()) {
    boundsByDay.set(day, { ...boundsByDay.get(day), lowestLater });
    lowestLater = pickLower(lowestLater, dayLogs.at(0));
  }
  return boundsByDay;
}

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
  const boundsByVehicle = new Map<string, Map<Day, DayBounds>>();

  for (const { current, previous } of writes) {
    if (!current) continue;
    const { vehicleId, date, reading } = current;
    const boundsByDay = getOrInsert(boundsByVehicle, vehicleId, () =>
      getBoundsByDay(records.findRows('mileage-logs', 'vehicleId', vehicleId), writtenIds),
    );
    const { highestEarlier, highestSameDay, lowestLater } = boundsByDay.get(date) ?? {};
    const isNewToDay = previous?.date !== date;
    const lowerBound = isNewToDay ? pickHigher(highestEarlier, highestSameDay) : highestEarlier;
    if (lowerBound && reading < lowerBound.reading) throw createOrderError('lower', lowerBound);
    if (lowestLater && reading > lowestLater.reading) throw createOrderError('higher', lowestLater);
  }
}
