import type { Day } from '@waypurse/domain/calendar/day';
import { type Instant, toInstant } from '@waypurse/domain/calendar/instant';
import type { Field } from '@waypurse/domain/records/fields';
import { isPlainObject, RowParser } from '@waypurse/domain/records/validation';

import { createFieldError } from '../http/ApiError';

const MAX_UTC_OFFSET_MS = 14 * 3_600_000;

/** Its `today` is that of the easternmost time zone, so it accepts whatever a phone accepted. */
export class RequestRowParser extends RowParser {
  constructor(now: Instant, minorDigits: number) {
    const today = toInstant(Date.parse(now) + MAX_UTC_OFFSET_MS).slice(0, 10) as Day;
    super({ today, minorDigits });
  }

  override parseField<Value>(name: string, schema: Field<Value>, value: unknown): Value {
    // No field holds an object, and yup throws a TypeError on one that has `__isYupRef`.
    if (isPlainObject(value)) throw createFieldError(name, 'Must not be an object');
    return super.parseField(name, schema, value);
  }
}
