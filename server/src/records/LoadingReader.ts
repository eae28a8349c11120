import type { Instant } from '@waypurse/domain/calendar/instant';
import { getOrInsert, groupBy } from '@waypurse/domain/collections/maps';
import { getFieldValue } from '@waypurse/domain/records/rows';
import type { Row, StoredRow } from '@waypurse/domain/records/schema';
import type { TableName } from '@waypurse/domain/records/tableNames';
import type { RecordReader } from '@waypurse/domain/writes/write';

import type { RecordTransaction, SyncedRow } from '../store/store';

/** The rows of one table that were looked up by one field. */
interface Lookup {
  rowsByValue: Map<string, readonly SyncedRow[]>;
  missedValues: Set<string>;
}

const NO_ROWS: readonly SyncedRow[] = [];

/**
 * Adapts the asynchronous store to the synchronous write rules. A read of what is not loaded
 * returns nothing and is recorded as a miss, for `loadMisses` to fetch in bulk.
 */
export class LoadingReader implements RecordReader {
  private readonly lookups = new Map<TableName, Map<string, Lookup>>();

  constructor(private readonly transaction: RecordTransaction) {}

  getRow<Table extends TableName>(table: Table, id: string): StoredRow<Table> | undefined {
    return this.readRows(table, 'id', id)[0]?.row as StoredRow<Table> | undefined;
  }

  findRows<Table extends TableName>(table: Table, field: string, value: string): Row<Table>[] {
    return this.readRows(table, field, value).map(({ row }) => row as Row<Table>);
  }

  /** Returns undefined unless `row` is the very object that was loaded. */
  getSyncedAt(table: TableName, row: StoredRow): Instant | undefined {
    const [loaded] = this.readRows(table, 'id', row.id);
    return loaded?.row === row ? loaded.syncedAt : undefined;
  }

  /** Runs one query for each table and field with a miss. Returns whether there was any. */
  async loadMisses(): Promise<boolean> {
    const loads = [...this.lookups].flatMap(([table, lookupsByField]) =>
      [...lookupsByField]
        .filter(([, lookup]) => lookup.missedValues.size > 0)
        .map(([field, lookup]) => this.loadLookup(table, field, lookup)),
    );
    await Promise.all(loads);
    return loads.length > 0;
  }

  private async loadLookup(table: TableName, field: string, lookup: Lookup): Promise<void> {
    const values = [...lookup.missedValues];
    lookup.missedValues.clear();
    const syncedRows =
      field === 'id'
        ? await this.transaction.getRows(table, values)
        : await this.transaction.findRows(table, field, values);

    const groups = groupBy(syncedRows, ({ row }) => getFieldValue(row, field));
    for (const value of values) lookup.rowsByValue.set(value, groups.get(value) ?? NO_ROWS);
    const rowsById = this.getLookup(table, 'id').rowsByValue;
    for (const synced of syncedRows) getOrInsert(rowsById, synced.row.id, () => [synced]);
  }

  private readRows(table: TableName, field: string, value: string): readonly SyncedRow[] {
    const { rowsByValue, missedValues } = this.getLookup(table, field);
    const rows = rowsByValue.get(value);
    if (!rows) missedValues.add(value);
    return rows ?? NO_ROWS;
  }

  private getLookup(table: TableName, field: string): Lookup {
    const lookupsByField = getOrInsert(this.lookups, table, () => new Map());
    return getOrInsert(lookupsByField, field, () => ({
      rowsByValue: new Map(),
      missedValues: new Set<string>(),
    }));
  }
}
