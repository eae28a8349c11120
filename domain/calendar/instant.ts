import dayjs from 'dayjs';
import type { Brand } from 'ts-brand';

import { type Day, isDay } from './day';

/** A moment in UTC, always `YYYY-MM-DDTHH:mm:ss.sssZ`, so that instants compare with `<`. */
export type Instant = Brand<string, 'Instant'>;

const ISO_INSTANT_PATTERN =
  /^\d{4}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-]([01]\d|2[0-3]):[0-5]\d)$/;

export function toInstant(time: Date | number): Instant {
  return new Date(time).toISOString() as Instant;
}

/** Normalizes an ISO 8601 date-time that states its offset. Returns null for any other text. */
export function parseInstant(text: string): Instant | null {
  if (!ISO_INSTANT_PATTERN.test(text) || !isDay(text.slice(0, 10))) return null;
  if (/\.\d{3}Z$/.test(text)) return text as Instant;
  const instant = toInstant(Date.parse(text));
  return isDay(instant.slice(0, 10)) ? instant : null;
}

/** The later of `candidate` and `previous` plus 1 ms. */
export function advanceInstant(candidate: Instant, previous: Instant | undefined): Instant {
  return previous === undefined || candidate > previous
    ? candidate
    : toInstant(Date.parse(previous) + 1);
}

/** The wall-clock time of `time` in the device's time zone, as `HH:mm`. */
export function getLocalTime(time: Date | number | Instant): string {
  return dayjs(time).format('HH:mm');
}

/** The instant at which the device's wall clock shows `time` (`HH:mm`) on `day`. */
export function combineDayAndTime(day: Day, time: string): Instant {
  return toInstant(dayjs(`${day}T${time}`).valueOf());
}
