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
import { addCheck, defineField, type Field } from './fieldSchema';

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
  const schema = yup
    .mixed((value): value is Value => typeof value === 'string')
    .transform((value: unknown) => (typeof value === 'string' ? normalize(value) : value))
    .typeError('Must be text')
    .required(REQUIRED) as Field<Value>;
  const isNormalized = (value: unknown): boolean =>
    typeof value === 'string' && normalize(value) === value;
  return addCheck(defineField(schema, isNormalized), message, isValid);
}

function defineText(maxLength: number): Field<string> {
  return addCheck(
    defineString<string>(
      'Contains a character that can’t be saved',
      (value) => !UNSTORABLE_CHARACTERS.test(value),
    ),
    `Must be at most ${formatInteger(maxLength)} characters`,
    (value) => value.length <= maxLength,
  );
}

function defineNumber(typeMessage: string): Field<number> {
  return defineField(
    yup.number().strict().typeError(typeMessage).required(REQUIRED),
    Number.isFinite,
  );
}

export function defineInteger(min: number, max: number): Field<number> {
  const message = `Must be a whole number from ${formatInteger(min)} to ${formatInteger(max)}`;
  return addCheck(
    defineNumber(message),
    message,
    (value) => Number.isInteger(value) && value >= min && value <= max,
  );
}

export function defineEnum<const Value extends string>(values: readonly Value[]): Field<Value> {
  return defineString(`Must be one of ${values.join(', ')}`, (value) =>
    values.includes(value as Value),
  );
}

/** An amount in the account's currency. The `isMoney` mark makes a currency change scale it. */
function defineMoney(message: string, hasValidSign: (value: number) => boolean): Field<number> {
  const integer = addCheck(
    defineNumber('Must be a number'),
    'Must be a whole number of minor units',
    Number.isInteger,
  );
  return addCheck(
    addCheck(integer, message, hasValidSign),
    `Must be at most ${formatInteger(MAX_MAJOR_AMOUNT)}`,
    (value, { minorDigits }) => Math.abs(value) <= getMaxAmount(minorDigits),
  ).meta({ isMoney: true });
}

/** A field that may be null, and is null when it is left out. */
export function makeNullable<Value>(field: Field<Value>): Field<Value | null> {
  return field.nullable().default(null);
}

/** A field that is `value` when it is left out. */
export function setDefault<Value>(field: Field<Value>, value: NoInfer<Value>): Field<Value> {
  return field.default(value);
}

export const id = defineString<string>(
  'Must be a UUID',
  (value) => UUID_PATTERN.test(value),
  (value) => value.toLowerCase(),
);

export const shortText = defineText(MAX_NAME_LENGTH);
export const longText = defineText(MAX_NOTE_LENGTH);
export const name = addCheck(shortText, REQUIRED, (value) => value.trim() !== '');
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
export const recordedDay = addCheck(
  day,
  'Can’t be more than a year from today',
  (value, { today }) => value <= getMaxRecordedDay(today),
);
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
