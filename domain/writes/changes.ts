/** A change states what the user wants. `buildAction` stamps and validates changes into writes. */
import { advanceInstant, type Instant, toInstant } from '../calendar/instant';
import { createTombstone, isLiveRow } from '../records/rows';
import type { FieldValues, Row, StoredRow } from '../records/schema';
import type { RowIdentity } from '../records/tableDefinition';
import type { TableName } from '../records/tableNames';
import { RecordError, type RowParser } from '../records/validation';
import { RecordOverlay } from './RecordOverlay';
import type { Action, RecordReader, Write, WriteOptions } from './write';

/** The fields to set. The others keep their stored values, or take the table's defaults. */
export type RowValues<Table extends TableName> = Partial<Omit<Row<Table>, keyof RowIdentity>>;

export interface ChangeOptions extends WriteOptions {
  /** Stamps the write as early as is valid, so that any write by the user beats it. */
  isAutomatic?: boolean;
}

export interface Change extends ChangeOptions {
  op: Write['op'] | 'upsert';
  table: TableName;
  id: string;
  values?: FieldValues;
}

type ChangeFactory = <Table extends TableName>(
  table: Table,
  id: string,
  values: RowValues<Table>,
  options?: ChangeOptions,
) => Change;

function defineChangeFactory(op: Change['op']): ChangeFactory {
  return (table, id, values, options) => ({ op, table, id, values, ...options });
}

/** Creates the row. It changes nothing if the id is live. */
export const createRow = defineChangeFactory('create');
/** Merges `values` into a live row. */
export const updateRow = defineChangeFactory('update');
/** Updates the row if it is live, and creates it otherwise. This is what an editor saves. */
export const upsertRow = defineChangeFactory('upsert');

export function deleteRow(table: TableName, id: string, options?: ChangeOptions): Change {
  return { op: 'delete', table, id, ...options };
}

const EARLIEST_INSTANT = toInstant(0);

function buildWrite(
  { op, table, id, values, isAutomatic, ...options }: Change,
  stored: StoredRow | undefined,
  now: Instant,
  parser: RowParser,
): Write {
  const updatedAt = advanceInstant(isAutomatic ? EARLIEST_INSTANT : now, stored?.updatedAt);
  if (op === 'delete') return { op, table, row: { id, updatedAt }, ...options };

  const base = op !== 'create' && isLiveRow(stored) ? stored : undefined;
  if (op === 'update' && !base) throw new RecordError('not_found', { id: 'It has been deleted' });
  const row = parser.parseRow(table, { createdAt: now, ...base, ...values, id, updatedAt });
  return { op: base ? 'update' : 'create', table, row, ...options };
}

/**
 * Turns changes into whole, validated rows whose `updatedAt` follows that in `records`.
 * @throws RecordError if a row is invalid, or an update's row is not live.
 */
export function buildAction(
  records: RecordReader,
  changes: readonly Change[],
  now: Instant,
  parser: RowParser,
): Action {
  const overlay = new RecordOverlay(records);
  return changes.map((change) => {
    const write = buildWrite(change, overlay.getRow(change.table, change.id), now, parser);
    const { id, updatedAt } = write.row;
    overlay.putRow(write.table, write.op === 'delete' ? createTombstone(id, updatedAt) : write.row);
    return write;
  });
}
