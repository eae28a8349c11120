import { getCalendarMonth, type Month } from '../calendar/month';
import { getOrInsert, groupBy, memoizeByIdentity } from '../collections/maps';
import { getFieldValue } from '../records/rows';
import type { Expense, Row, Tombstone, User } from '../records/schema';
import { mapTables, type TableName } from '../records/tableNames';

/** Rows by id. A shard is immutable, so its identity is a cache key for what derives from it. */
export type Shard<Value> = ReadonlyMap<string, Value>;
export type ShardedTable<Value> = ReadonlyMap<string, Shard<Value>>;

/** Everyday spending by category id. */
export type CategoryTotals = ReadonlyMap<string, number>;

/**
 * An immutable snapshot of one account. A change replaces only the shards and tables that it
 * touches. Expenses have a shard for each calendar month, and every other table has one shard.
 */
export interface Ledger {
  readonly tables: { readonly [Table in TableName]: ShardedTable<Row<Table>> };
  readonly tombstones: Readonly<Record<TableName, ShardedTable<Tombstone>>>;
  /**
   * Set only during start-up, while the expenses before `firstLoadedMonth` are still being read.
   * `storedTotals` then answers for each period that starts before that month.
   */
  readonly partial?: {
    firstLoadedMonth: Month;
    storedTotals: ReadonlyMap<Month, CategoryTotals>;
  };
}

export const EMPTY_LEDGER: Ledger = {
  tables: mapTables(() => new Map()),
  tombstones: mapTables(() => new Map()),
};

export function getShardKey(table: TableName, row: Row): string {
  return table === 'expenses' ? getCalendarMonth((row as Expense).date) : 'all';
}

export function getTombstoneShardKey(id: string): string {
  return id.charAt(0);
}

/** Guards against a figure from part of the history. Without `month`, every month is needed. */
export function assertExpensesLoaded(ledger: Ledger, month?: Month): void {
  const firstLoadedMonth = ledger.partial?.firstLoadedMonth;
  if (firstLoadedMonth && (month === undefined || month < firstLoadedMonth)) {
    throw new Error(`Expenses before ${firstLoadedMonth} are not loaded; check ledger.partial`);
  }
}

export function findRow<Table extends TableName>(
  ledger: Ledger,
  table: Table,
  id: string | null | undefined,
): Row<Table> | undefined {
  if (!id) return undefined;
  for (const shard of ledger.tables[table].values()) {
    const row = shard.get(id);
    if (row) return row;
  }
  return undefined;
}

const flattenShards = memoizeByIdentity((shards: ShardedTable<Row>): readonly Row[] =>
  [...shards.values()].flatMap((shard) => [...shard.values()]),
);

/** Every live row, in no particular order. The array keeps its identity until the table changes. */
export function listRows<Table extends TableName>(
  ledger: Ledger,
  table: Table,
): readonly Row<Table>[] {
  if (table === 'expenses') assertExpensesLoaded(ledger);
  return flattenShards(ledger.tables[table]) as readonly Row<Table>[];
}

const getFieldIndexes = memoizeByIdentity<Shard<Row>, Map<string, Map<unknown, Row[]>>>(
  () => new Map(),
);

/** The rows of an immutable shard whose `field` is `value`, from an index built on first use. */
export function findShardRows(shard: Shard<Row>, field: string, value: string): readonly Row[] {
  const index = getOrInsert(getFieldIndexes(shard), field, () =>
    groupBy(shard.values(), (row) => getFieldValue(row, field)),
  );
  return index.get(value) ?? [];
}

/** The live rows whose `field` is `value`, such as a vehicle's expenses, in no particular order. */
export function findRows<Table extends TableName>(
  ledger: Ledger,
  table: Table,
  field: keyof Row<Table> & string,
  value: string,
): Row<Table>[] {
  if (table === 'expenses') assertExpensesLoaded(ledger);
  const shards: Shard<Row>[] = [...ledger.tables[table].values()];
  return shards.flatMap((shard) => findShardRows(shard, field, value)) as Row<Table>[];
}

export function getUser(ledger: Ledger): User {
  const [user] = listRows(ledger, 'users');
  if (!user) throw new Error('The ledger has no row in the users table');
  return user;
}
