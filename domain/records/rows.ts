import type { Instant } from '../calendar/instant';
import { scaleAmount } from '../money/amount';
import {
  type FieldValues,
  type Row,
  type StoredRow,
  TABLE_METADATA,
  type Tombstone,
} from './schema';
import type { TableName } from './tableNames';

export function isTombstone(row: StoredRow): row is Tombstone {
  return (row as Partial<Tombstone>).deletedAt != null;
}

export function isLiveRow<Table extends TableName>(
  row: StoredRow<Table> | undefined,
): row is Row<Table> {
  return row !== undefined && !isTombstone(row);
}

export function createTombstone(id: string, updatedAt: Instant): Tombstone {
  return { id, updatedAt, deletedAt: updatedAt };
}

export function getFieldValue(row: object, field: string): unknown {
  return (row as FieldValues)[field];
}

/** Completes `values` with the table's defaults, without validating them. */
export function fillDefaults<Table extends TableName>(
  table: Table,
  values: Partial<Row<Table>>,
): Row<Table> {
  return { ...TABLE_METADATA[table].defaults, ...values } as Row<Table>;
}

/** The inverse of `fillDefaults`: the shortest object that still states the whole row. */
export function omitDefaults(table: TableName, row: object): FieldValues {
  const { defaults } = TABLE_METADATA[table];
  const values: Record<string, unknown> = {};
  for (const field in defaults) {
    const value = getFieldValue(row, field);
    if (value !== defaults[field]) values[field] = value;
  }
  return values;
}

/** Restates each amount that `values` holds from `fromDigits` decimals to `toDigits`. */
export function scaleMoneyFields<Values extends object>(
  table: TableName,
  values: Values,
  fromDigits: number,
  toDigits: number,
): Values {
  if (fromDigits === toDigits) return values;
  const scaled: Record<string, number> = {};
  for (const field of TABLE_METADATA[table].moneyFields) {
    const amount = getFieldValue(values, field);
    if (typeof amount === 'number') scaled[field] = scaleAmount(amount, fromDigits, toDigits);
  }
  return { ...values, ...scaled };
}
