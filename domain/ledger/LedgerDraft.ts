import { getOrInsert } from '../collections/maps';
import { getFieldValue, isTombstone } from '../records/rows';
import type { Row, StoredRow, Tombstone } from '../records/schema';
import { mapTables, type TableName } from '../records/tableNames';
import type { RecordSet } from '../writes/write';
import {
  findShardRows,
  getShardKey,
  getTombstoneShardKey,
  type Ledger,
  type Shard,
  type ShardedTable,
} from './ledger';

// By then, searching every shard for each id has cost about as much as building an index does.
const LOOKUPS_BEFORE_INDEXING = 1000;

/** A copy-on-write view of one sharded table. */
class TableDraft<Value> {
  shards: ShardedTable<Value>;
  readonly copiedShards = new Map<string, Map<string, Value>>();
  private valuesById: Map<string, Value> | null = null;
  private lookupCount = 0;

  constructor(shards: ShardedTable<Value>) {
    this.shards = shards;
  }

  setValue(shardKey: string, id: string, value: Value): void {
    this.getWritableShard(shardKey).set(id, value);
    this.valuesById?.set(id, value);
  }

  deleteValue(shardKey: string, id: string): void {
    this.getWritableShard(shardKey).delete(id);
    this.valuesById?.delete(id);
  }

  findValue(id: string): Value | undefined {
    if (++this.lookupCount > LOOKUPS_BEFORE_INDEXING) {
      this.valuesById ??= this.buildIndex();
      return this.valuesById.get(id);
    }
    for (const shard of this.shards.values()) {
      const value = shard.get(id);
      if (value) return value;
    }
    return undefined;
  }

  /** After this, a write copies its shard again, so the returned table never changes. */
  takeSnapshot(): ShardedTable<Value> {
    if (this.copiedShards.size > 0) {
      this.shards = new Map([...this.shards].filter(([, shard]) => shard.size > 0));
      this.copiedShards.clear();
    }
    return this.shards;
  }

  private getWritableShard(shardKey: string): Map<string, Value> {
    return getOrInsert(this.copiedShards, shardKey, () => {
      const copy = new Map(this.shards.get(shardKey));
      this.shards = new Map<string, Shard<Value>>(this.shards).set(shardKey, copy);
      return copy;
    });
  }

  private buildIndex(): Map<string, Value> {
    const valuesById = new Map<string, Value>();
    for (const shard of this.shards.values())
      shard.forEach((value, id) => valuesById.set(id, value));
    return valuesById;
  }
}

function getStoredShardKey(table: TableName, row: StoredRow): string {
  return isTombstone(row) ? getTombstoneShardKey(row.id) : getShardKey(table, row);
}

/** Derives a new ledger from an old one, sharing every shard that it does not write to. */
export class LedgerDraft implements RecordSet {
  private readonly tables: Record<TableName, TableDraft<Row>>;
  private readonly tombstones: Record<TableName, TableDraft<Tombstone>>;

  constructor(private readonly base: Ledger) {
    this.tables = mapTables((table) => new TableDraft<Row>(base.tables[table]));
    this.tombstones = mapTables((table) => new TableDraft(base.tombstones[table]));
  }

  getRow<Table extends TableName>(table: Table, id: string): StoredRow<Table> | undefined {
    return (
      this.tombstones[table].shards.get(getTombstoneShardKey(id))?.get(id) ??
      (this.tables[table].findValue(id) as Row<Table> | undefined)
    );
  }

  findRows<Table extends TableName>(table: Table, field: string, value: string): Row<Table>[] {
    const { shards, copiedShards } = this.tables[table];
    return [...shards].flatMap(([shardKey, shard]) =>
      // A copied shard is still changing, so it must not be given a cached index.
      copiedShards.has(shardKey)
        ? [...shard.values()].filter((row) => getFieldValue(row, field) === value)
        : findShardRows(shard, field, value),
    ) as Row<Table>[];
  }

  putRow(table: TableName, row: StoredRow): void {
    const draft = this.getDraftFor(table, row);
    const shardKey = getStoredShardKey(table, row);
    // An edited row usually stays in its shard, which spares a search of the others.
    const previous = draft.shards.get(shardKey)?.get(row.id) ?? this.getRow(table, row.id);
    if (previous)
      this.getDraftFor(table, previous).deleteValue(getStoredShardKey(table, previous), row.id);
    draft.setValue(shardKey, row.id, row);
  }

  toLedger(): Ledger {
    return {
      ...this.base,
      tables: mapTables((table) => this.tables[table].takeSnapshot()) as Ledger['tables'],
      tombstones: mapTables((table) => this.tombstones[table].takeSnapshot()),
    };
  }

  private getDraftFor(table: TableName, row: StoredRow): TableDraft<StoredRow> {
    return isTombstone(row) ? this.tombstones[table] : this.tables[table];
  }
}
