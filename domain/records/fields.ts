/**
 * The yup schemas from which tables are described. Messages read well beside a form field and
 * after a field's name in an API error.
 */
import * as yup from 'yup';

import { addMonthsToDay, type Day, isDay } from '../calendar/day';
import { type Instant, parseInstant } from '../calendar/instant';
import type { Month } from '../calendar/month';
import { getMaxAmount, MAX_MAJOR_AMOUNT } from '../money/amount';
import { isCurrencyCode } from '../money/currency';
import { formatInteger } from '../text/text';

export interface ValidationContext {
  today: Day;
  /** The number of decimals in which the row's amounts are stated. */
  minorDigits: number;
}

export type Field<Value> = yup.Schema<Value, yup.AnyObject, unknown, yup.Flags>;

export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 2000;
export const NOT_POSITIVE_MESSAGE = 'Must be more than 0';

const MAX_ODOMETER_READING = 9_999_999;
const REQUIRED = 'Required';
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
// With the `u` flag, the surrogate range matches only a surrogate that has lost its pair.
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/u;

function defineString<Value extends string>(
  message: string,
  isValid: (value: string) => boolean,
  normalize: (value: string) => string = (value) => value,
): Field<Value> {
  return yup
    .mixed((value): value is Value => typeof value === 'string')
    .transform((value: unknown) => (typeof value === 'string' ? normalize(value) : value))
    .typeError('Must be text')
    .required(REQUIRED)
    .test({ name: 'format', message, skipAbsent: true, test: isValid }) as Field<Value>;
}

function defineText(maxLength: number): Field<string> {
  return defineString<string>(
    'Contains a character that can’t be saved',
    (value) => !UNSTORABLE_CHARACTERS.test(value),
  ).test({
    name: 'length',
    message: `Must be at most ${formatInteger(maxLength)} characters`,
    skipAbsent: true,
    test: (value) => value.length <= maxLength,
  });
}

export function defineInteger(min: number, max: number): Field<number> {
  const message = `Must be a whole number from ${formatInteger(min)} to ${formatInteger(max)}`;
  return yup
    .number()
    .strict()
    .typeError(message)
    .required(REQUIRED)
    .integer(message)
    .min(min, message)
    .max(max, message);
}

export function defineEnum<const Value extends string>(values: readonly Value[]): Field<Value> {
  return defineString(`Must be one of ${values.join(', ')}`, (value) =>
    values.includes(value as Value),
  );
}

/** An amount in the account's currency. The `isMoney` mark makes a currency change scale it. */
function defineMoney(message: string, hasValidSign: (value: number) => boolean): Field<number> {
  return yup
    .number()
    .strict()
    .typeError('Must be a number')
    .required(REQUIRED)
    .integer('Must be a whole number of minor units')
    .test({ name: 'sign', message, skipAbsent: true, test: hasValidSign })
    .test({
      name: 'size',
      message: `Must be at most ${formatInteger(MAX_MAJOR_AMOUNT)}`,
      skipAbsent: true,
      test: (value, { options }) =>
        Math.abs(value) <= getMaxAmount((options.context as ValidationContext).minorDigits),
    })
    .meta({ isMoney: true });
}

/** A field that may be null, and is null when it is left out. */
export function makeNullable<Value>(field: Field<Value>): Field<Value | null> {
  return field.nullable().default(null);
}

/** A field that is `value` when it is left out. */
export function setDefault<Value>(field: Field<Value>, value: NoInfer<Value>): Field<Value> {
  return field.default(value);
}

/** Whether `value` is a UUID in lower case, which `id` accepts unchanged. */
export function isNormalizedId(value: unknown): boolean {
  return typeof value === 'string' && UUID_PATTERN.test(value);
}

export const id = defineString<string>('Must be a UUID', isNormalizedId, (value) =>
  value.toLowerCase(),
);

export const shortText = defineText(MAX_NAME_LENGTH);
export const longText = defineText(MAX_NOTE_LENGTH);
export const name = shortText.test({
  name: 'blank',
  message: REQUIRED,
  skipAbsent: true,
  test: (value) => value.trim() !== '',
});
export const note = makeNullable(longText);

export const flag: Field<boolean> = yup
  .boolean()
  .strict()
  .typeError('Must be true or false')
  .required(REQUIRED)
  .default(false);

export const day = defineString<Day>('Must be a real date, as YYYY-MM-DD', isDay);
export function getMaxRecordedDay(today: Day): Day {
  return addMonthsToDay(today, 12);
}

/** The day of something that happened. Plans and expiry dates use `day`. */
export const recordedDay = day.test({
  name: 'horizon',
  message: 'Can’t be more than a year from today',
  skipAbsent: true,
  test: (value, { options }) =>
    value <= getMaxRecordedDay((options.context as ValidationContext).today),
});
export const month = defineString<Month>('Must be a month, as YYYY-MM', (value) =>
  isDay(`${value}-01`),
);
export const timeOfDay = defineString<string>('Must be a time, as HH:mm', (value) =>
  /^([01]\d|2[0-3]):[0-5]\d$/.test(value),
);
export const instant = defineString<Instant>(
  'Must be an ISO 8601 date and time with an offset',
  (value) => parseInstant(value) !== null,
  (value) => parseInstant(value) ?? value,
);

export const positiveMoney = defineMoney(NOT_POSITIVE_MESSAGE, (value) => value > 0);
export const nonNegativeMoney = defineMoney('Can’t be below 0', (value) => value >= 0);
export const nonZeroMoney = defineMoney('Can’t be 0', (value) => value !== 0);
export const currencyCode = defineString<string>('Must be an ISO 4217 code', isCurrencyCode);
/** Units of the account's currency for one foreign unit, as decimal text so that it is exact. */
export const exchangeRate = defineString<string>(
  'Must be a number above 0',
  (value) => /^\d{1,10}(\.\d{1,12})?$/.test(value) && Number(value) > 0,
);

export const odometerReading = defineInteger(0, MAX_ODOMETER_READING);
