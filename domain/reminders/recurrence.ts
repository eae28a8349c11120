import { addDays, addMonthsToDay, ALL_TIME, type Day, getLocalDay } from '../calendar/day';
import { combineDayAndTime, getLocalTime } from '../calendar/instant';
import type { Reminder } from '../records/schema';
import { deriveNextOccurrenceId, getSeriesId } from './series';

type Anchor = Pick<Reminder, 'anchorDate' | 'anchorTime' | 'anchorIndex'>;

export interface OdometerReadings {
  /** The vehicle's highest recorded reading. */
  latest: number | null;
  /** The reading at which the service was done, if the user gave it. */
  atService?: number | null;
}

export const PENDING_VALUES = {
  status: 'pending',
  completedAt: null,
  completedAutomatically: false,
} as const satisfies Partial<Reminder>;

/** The stored anchor, with its null parts taken from this occurrence. */
export function getAnchor(reminder: Reminder): Anchor {
  const { dueAt, anchorDate, anchorTime, anchorIndex, occurrenceIndex } = reminder;
  return {
    anchorDate: anchorDate ?? (dueAt && getLocalDay(dueAt)),
    anchorTime: anchorTime ?? (dueAt && getLocalTime(dueAt)),
    anchorIndex: anchorDate === null ? occurrenceIndex : anchorIndex,
  };
}

function isWithinCount({ repeatCount }: Reminder, occurrenceIndex: number): boolean {
  return repeatCount === null || occurrenceIndex < repeatCount;
}

/** The days of the occurrences after `reminder`, until its series ends. */
export function* iterateLaterDays(reminder: Reminder): Generator<Day, undefined> {
  const { dueAt, repeat, repeatInterval, repeatUntil } = reminder;
  if (repeat === 'none' || dueAt === null) return;
  const anchorDate = reminder.anchorDate ?? getLocalDay(dueAt);
  const anchorIndex = reminder.anchorDate ? reminder.anchorIndex : reminder.occurrenceIndex;
  for (let index = reminder.occurrenceIndex + 1; isWithinCount(reminder, index); index++) {
    const periodCount = (index - anchorIndex) * repeatInterval;
    const day =
      repeat === 'weekly'
        ? addDays(anchorDate, periodCount * 7)
        : addMonthsToDay(anchorDate, repeat === 'yearly' ? periodCount * 12 : periodCount);
    if (day > (repeatUntil ?? ALL_TIME.end) || day < ALL_TIME.start) return;
    yield day;
  }
}

function getNextMileage(reminder: Reminder, readings: OdometerReadings): number | null {
  const { repeatDistance, dueMileage, vehicleId } = reminder;
  if (repeatDistance === null || vehicleId === null) return null;
  const latest = readings.latest ?? 0;
  const nextMileage = (readings.atService ?? Math.max(dueMileage ?? 0, latest)) + repeatDistance;
  return nextMileage > latest ? nextMileage : latest + repeatDistance;
}

/** Whether finishing `reminder` creates another occurrence. */
export function hasNextOccurrence(reminder: Reminder): boolean {
  const { repeat, dueAt, repeatDistance, vehicleId, occurrenceIndex } = reminder;
  if (repeat !== 'none' && dueAt !== null) return !iterateLaterDays(reminder).next().done;
  return (
    repeatDistance !== null && vehicleId !== null && isWithinCount(reminder, occurrenceIndex + 1)
  );
}

/** The occurrence that follows `reminder`, or null if its series ends with it. */
export function getNextOccurrence(reminder: Reminder, readings: OdometerReadings): Reminder | null {
  if (!hasNextOccurrence(reminder)) return null;
  const day = iterateLaterDays(reminder).next().value;
  const anchor = getAnchor(reminder);
  return {
    ...reminder,
    ...anchor,
    ...PENDING_VALUES,
    id: deriveNextOccurrenceId(reminder),
    seriesId: getSeriesId(reminder),
    occurrenceIndex: reminder.occurrenceIndex + 1,
    dueAt: day && anchor.anchorTime ? combineDayAndTime(day, anchor.anchorTime) : null,
    dueMileage: getNextMileage(reminder, readings),
    deadlineDate: null,
    pushSent: false,
  };
}
