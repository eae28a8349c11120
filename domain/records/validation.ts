import { ValidationError } from 'yup';

import { getOrInsert } from '../collections/maps';
import { id as idField } from './fields';
import { type Field, isAcceptedUnchanged, type ValidationContext } from './fieldSchema';
import { type FieldValues, type Row, TABLE_METADATA } from './schema';
import type { TableName } from './tableNames';

/** Messages for the user, by field name. */
export type FieldErrors = Record<string, string>;

export type RecordErrorCode = 'invalid_field' | 'not_found' | 'not_allowed';

/** A row or write that the rules refuse. `message` names each field; forms show `fieldErrors`. */
export class RecordError extends Error {
  constructor(
    readonly code: RecordErrorCode,
    readonly fieldErrors: FieldErrors,
  ) {
    super(
      Object.entries(fieldErrors)
        .map(([field, message]) => `${field}: ${message}`)
        .join('; '),
    );
    this.name = 'RecordError';
  }
}

export function isPlainObject(value: unknown): value is FieldValues {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/**
 * Validates untrusted rows. Use one parser for a whole batch: dates, categories and merchants
 * repeat, and it validates each distinct value of a field once.
 */
export class RowParser {
  private readonly parsedValues = new Map<Field<unknown>, Map<unknown, unknown>>();

  constructor(private readonly context: ValidationContext) {}

  /**
   * Returns the row with defaults filled in, and without unknown fields and `skippedFields`.
   * @throws RecordError with a message for each invalid field.
   */
  parseRow<Table extends TableName>(
    table: Table,
    input: unknown,
    skippedFields: readonly string[] = [],
  ): Row<Table> {
    if (!isPlainObject(input)) throw new RecordError('invalid_field', { row: 'Must be an object' });
    const { fields, defaults, checks } = TABLE_METADATA[table];
    const row: Record<string, unknown> = { ...defaults };
    const errors: FieldErrors = {};

    for (const [name, schema] of fields) {
      const value = name === 'createdAt' ? (input.createdAt ?? row.updatedAt) : input[name];
      const isDefault = value === undefined || value === defaults[name];
      if ((isDefault && defaults[name] !== undefined) || skippedFields.includes(name)) continue;
      try {
        row[name] = this.parseField(name, schema, value);
      } catch (error) {
        if (!(error instanceof RecordError)) throw error;
        Object.assign(errors, error.fieldErrors);
      }
    }
    // An omitted `createdAt` copies `updatedAt`, whose error is already reported.
    if (input.createdAt == null) delete errors.createdAt;
    if (Object.keys(errors).length > 0) throw new RecordError('invalid_field', errors);

    const failed = checks.find((check) => !check.isValid(row));
    if (failed) throw new RecordError('invalid_field', { [failed.field]: failed.message });
    return row as Row<Table>;
  }

  /** @throws RecordError that reports the schema's message under `name`. */
  parseField<Value>(name: string, schema: Field<Value>, value: unknown): Value {
    // Every row has a new id, so caching one would be wasted.
    if (Object.is(schema, idField)) return this.validateField(name, schema, value);
    const parsedValues = getOrInsert(this.parsedValues, schema, () => new Map());
    return getOrInsert(parsedValues, value, () => this.validateField(name, schema, value)) as Value;
  }

  private validateField<Value>(name: string, schema: Field<Value>, value: unknown): Value {
    if (isAcceptedUnchanged(schema, value, this.context)) return value;
    // No field holds an object, and yup mistakes some objects for its own references.
    if (typeof value === 'object' && value !== null) {
      throw new RecordError('invalid_field', { [name]: 'Must not be an object or an array' });
    }
    try {
      return schema.validateSync(value, {
        context: this.context,
        disableStackTrace: true,
      }) as Value;
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      throw new RecordError('invalid_field', { [name]: error.message });
    }
  }
}
