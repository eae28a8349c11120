import type { FieldValues } from '@waypurse/domain/records/schema';
import { type FieldErrors, isPlainObject, RecordError } from '@waypurse/domain/records/validation';
import { json } from 'express';
import { ValidationError } from 'yup';

import { createFieldError } from './ApiError';

/** The body parser of every JSON route except `/batch`. */
export const parseJsonBody = json({ limit: '100kb' });

export function requireObject(name: string, value: unknown): FieldValues {
  if (!isPlainObject(value)) throw createFieldError(name, 'Must be a JSON object');
  return value;
}

/**
 * Validates the text fields of a body or a query. Null counts as absent.
 * @throws RecordError with a message for each invalid field.
 */
export function parseTextFields<Values>(
  input: unknown,
  schemas: { [Name in keyof Values]: { validateSync(value: unknown): Values[Name] } },
): Values {
  const fields = requireObject('body', input);
  const values = {} as Values;
  const errors: FieldErrors = {};
  for (const name in schemas) {
    const value = fields[name] ?? undefined;
    // yup would cast any other type to text.
    if (value !== undefined && typeof value !== 'string') {
      errors[name] = 'Must be text';
      continue;
    }
    try {
      values[name] = schemas[name].validateSync(value);
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      errors[name] = error.message;
    }
  }
  if (Object.keys(errors).length > 0) throw new RecordError('invalid_field', errors);
  return values;
}

/** In a query or a multipart form, an empty value means that the field is absent. */
export function omitEmptyFields(fields: FieldValues): FieldValues {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== ''));
}
