/**
 * A field is a yup schema that also carries its checks as one plain predicate. yup costs far more
 * than the checks do, so a bulk write runs it only to normalize a value or to report an error.
 */
import type { AnyObject, Flags, Schema } from 'yup';

import type { Day } from '../calendar/day';

export interface ValidationContext {
  today: Day;
  /** The number of decimals in which the row's amounts are stated. */
  minorDigits: number;
}

export type Field<Value> = Schema<Value, AnyObject, unknown, Flags>;

type Predicate<Value = unknown> = (value: Value, context: ValidationContext) => boolean;

/** @param isAccepted Holds only for a value that `schema` accepts and returns unchanged. */
export function defineField<Value>(schema: Field<Value>, isAccepted: Predicate): Field<Value> {
  return schema.meta({ isAccepted });
}

/** Use this instead of yup's own `test`, of which `isAcceptedUnchanged` would not know. */
export function addCheck<Value>(
  field: Field<Value>,
  message: string,
  isValid: Predicate<Value>,
): Field<Value> {
  const schema = field.test({
    name: message,
    message,
    skipAbsent: true,
    test: (value, { options }) => isValid(value as Value, options.context as ValidationContext),
  });
  return defineField(
    schema,
    (value, context) => isAcceptedUnchanged(field, value, context) && isValid(value, context),
  );
}

/** False means that only yup can tell, not that `value` is invalid. */
export function isAcceptedUnchanged<Value>(
  field: Field<Value>,
  value: unknown,
  context: ValidationContext,
): value is Value {
  return field.meta()?.isAccepted?.(value, context) ?? false;
}
