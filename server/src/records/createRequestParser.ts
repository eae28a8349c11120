import type { Day } from '@waypurse/domain/calendar/day';
import { type Instant, toInstant } from '@waypurse/domain/calendar/instant';
import { RowParser } from '@waypurse/domain/records/validation';

const MAX_UTC_OFFSET_MS = 14 * 3_600_000;

/** Its `today` is that of the easternmost time zone, so it accepts whatever a phone accepted. */
export function createRequestParser(now: Instant, minorDigits: number): RowParser {
  const today = toInstant(Date.parse(now) + MAX_UTC_OFFSET_MS).slice(0, 10) as Day;
  return new RowParser({ today, minorDigits });
}
