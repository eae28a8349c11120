import { scaleMoneyFields } from '../records/rows';
import type { FieldValues, Row, StoredRow } from '../records/schema';
import type { RowIdentity } from '../records/tableDefinition';
import type { TableName } from '../records/tableNames';

export const MAX_BATCH_WRITES = 5000;
export const MAX_BATCH_BYTES = 8 * 1024 * 1024;

export interface WriteOptions {
  /**
   * Alternatives, of which the stored row must match one field for field. If the row is missing,
   * deleted or matches none, no write of the action applies.
   */
  expect?: FieldValues[];
  /** On deleting a reminder: also delete the pending occurrence that has replaced it. */
  scope?: 'series';
}

export type Write = WriteOptions &
  (
    | { op: 'create' | 'update'; table: TableName; row: Row }
    | { op: 'delete'; table: TableName; row: RowIdentity }
  );

/** Writes that apply in order, all or none. */
export type Action = readonly Write[];

/** One account's records, as the write rules read them. */
export interface RecordReader {
  getRow<Table extends TableName>(table: Table, id: string): StoredRow<Table> | undefined;
  /** The live rows whose `field` holds the id `value`. */
  findRows<Table extends TableName>(table: Table, field: string, value: string): Row<Table>[];
}

export interface RecordSet extends RecordReader {
  putRow(table: TableName, row: StoredRow): void;
}

/** Restates an action's amounts from `fromDigits` decimals to `toDigits`. */
export function scaleAction(action: Action, fromDigits: number, toDigits: number): Action {
  if (fromDigits === toDigits) return action;
  return action.map((write) => {
    const scaleValues = <Values extends object>(values: Values): Values =>
      scaleMoneyFields(write.table, values, fromDigits, toDigits);
    return {
      ...write,
      row: scaleValues(write.row),
      expect: write.expect?.map(scaleValues),
    } as Write;
  });
}
