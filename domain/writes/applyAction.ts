/** The write rules. The server and the phone's overlay of its queue both run this code. */
import { advanceInstant } from '../calendar/instant';
import { OTHER_CATEGORY_ID } from '../records/defaultCategories';
import { getFieldValue, isLiveRow, isTombstone } from '../records/rows';
import { type Row, type StoredRow, TABLE_METADATA } from '../records/schema';
import type { TableName } from '../records/tableNames';
import { RecordError } from '../records/validation';
import { deleteWithCascade, resolveLinks } from './links';
import { RecordOverlay } from './RecordOverlay';
import type { AppliedWrite } from './rules/appliedWrite';
import { assertSavingsNotNegative } from './rules/goalSavings';
import { updateGoalStatuses } from './rules/goalStatus';
import { assertMileageOrder } from './rules/mileageOrder';
import { reconcileReminderSeries } from './rules/reminderSeries';
import { deleteLosingSplitParts } from './rules/splitParts';
import type { Action, RecordReader, RecordSet, Write } from './write';

/** A rule that spans several rows. It runs once, after an action that wrote to any of `tables`. */
interface ActionRule {
  tables: TableName[];
  applyRule(records: RecordSet, appliedWrites: readonly AppliedWrite[]): void;
}

const ACTION_RULES: ActionRule[] = [
  { tables: ['mileage-logs'], applyRule: assertMileageOrder },
  { tables: ['savings-goals', 'contributions'], applyRule: assertSavingsNotNegative },
  { tables: ['savings-goals', 'contributions'], applyRule: updateGoalStatuses },
  { tables: ['reminders'], applyRule: reconcileReminderSeries },
  { tables: ['expenses'], applyRule: deleteLosingSplitParts },
];

function meetsExpectation(records: RecordReader, { table, row, expect }: Write): boolean {
  if (!expect) return true;
  const stored = records.getRow(table, row.id);
  return (
    isLiveRow(stored) &&
    expect.some((expected) =>
      Object.entries(expected).every(([field, value]) => getFieldValue(stored, field) === value),
    )
  );
}

function assertAllowed({ op, table, row }: Write, stored: StoredRow | undefined): void {
  if (op === 'update' && !stored) throw new RecordError('not_found', { id: 'Doesn’t exist' });
  if (op === 'create' && !isLiveRow(stored) && TABLE_METADATA[table].serverFields.length > 0) {
    throw new RecordError('not_allowed', { table: `Rows of ${table} are made by their own route` });
  }
  const isPermanent = table === 'users' || (table === 'categories' && row.id === OTHER_CATEGORY_ID);
  if (op === 'delete' && isPermanent) {
    throw new RecordError('not_allowed', { id: 'Can’t be deleted' });
  }
}

function winsConflict({ op, table, row }: Write, stored: StoredRow | undefined): boolean {
  if (!stored) return true;
  const isNewer = row.updatedAt > stored.updatedAt;
  if (isTombstone(stored)) return op === 'create' && isNewer;
  switch (op) {
    case 'create':
      // Two phones that set the same month's limit both send a create with the same derived id.
      return table === 'budgets' && isNewer;
    case 'update':
      return isNewer;
    case 'delete':
      return row.updatedAt >= stored.updatedAt;
  }
}

/** The writes of an action with an expectation depend on each other, so if one wins, all do. */
function winsAsWhole(records: RecordReader, action: Action): boolean {
  return (
    action.some((write) => write.expect) &&
    action.some((write) => winsConflict(write, records.getRow(write.table, write.row.id)))
  );
}

function stampAfterStored(records: RecordReader, write: Write): Write {
  const { table, row } = write;
  const updatedAt = advanceInstant(row.updatedAt, records.getRow(table, row.id)?.updatedAt);
  return { ...write, row: { ...row, updatedAt } } as Write;
}

function keepServerFields(table: TableName, row: Row, previous: Row): Row {
  const { serverFields } = TABLE_METADATA[table];
  if (serverFields.length === 0) return row;
  const entries = serverFields.map((field) => [field, getFieldValue(previous, field)]);
  return { ...row, ...Object.fromEntries(entries) };
}

/** Returns null for a losing or repeated write, which changes nothing. */
function applyWrite(records: RecordSet, write: Write): AppliedWrite | null {
  const { table } = write;
  const stored = records.getRow(table, write.row.id);
  assertAllowed(write, stored);
  if (!winsConflict(write, stored)) return null;

  const previous = isLiveRow(stored) ? stored : undefined;
  if (write.op === 'delete') {
    deleteWithCascade(records, table, write.row.id, write.row.updatedAt);
  } else {
    const row = previous ? keepServerFields(table, write.row, previous) : write.row;
    records.putRow(table, resolveLinks(records, table, row));
  }
  return { write, previous };
}

/**
 * Applies validated writes to `records`, all or none. An action whose expectation fails changes
 * nothing and is not an error.
 * @throws RecordError if a rule refuses the action. `records` is then unchanged.
 */
export function applyAction(records: RecordSet, action: Action): void {
  if (!action.every((write) => meetsExpectation(records, write))) return;
  const transaction = new RecordOverlay(records);
  const isWinner = winsAsWhole(records, action);
  const appliedWrites = action.flatMap(
    (write) =>
      applyWrite(transaction, isWinner ? stampAfterStored(transaction, write) : write) ?? [],
  );
  for (const { tables, applyRule } of ACTION_RULES) {
    const isAffected = appliedWrites.some(({ write }) => tables.includes(write.table));
    if (isAffected) applyRule(transaction, appliedWrites);
  }
  transaction.commitTo(records);
}
