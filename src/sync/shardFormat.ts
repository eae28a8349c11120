import type { Instant } from '@waypurse/domain/calendar/instant';
import type { Ledger, Shard, ShardedTable } from '@waypurse/domain/ledger/ledger';
import { type PackedRows, packRows, unpackRows } from '@waypurse/domain/records/packing';
import { createTombstone } from '@waypurse/domain/records/rows';
import type { Row, StoredRow } from '@waypurse/domain/records/schema';
import { mapTables, TABLE_NAMES, type TableName } from '@waypurse/domain/records/tableNames';

const SECTIONS = ['tables', 'tombstones'] as const;

/** Where a shard belongs in a Ledger. */
export interface ShardAddress {
  section: (typeof SECTIONS)[number];
  table: TableName;
  shardKey: string;
}

export interface LocatedShard extends ShardAddress {
  shard: Shard<StoredRow>;
}

type EncodedTombstones = [id: string, updatedAt: Instant][];
export type EncodedShard = PackedRows | EncodedTombstones;

export function listShards(ledger: Ledger): LocatedShard[] {
  return SECTIONS.flatMap((section) =>
    TABLE_NAMES.flatMap((table) => {
      const shards: ShardedTable<StoredRow> = ledger[section][table];
      return [...shards].map(([shardKey, shard]) => ({ section, table, shardKey, shard }));
    }),
  );
}

export function assembleLedger(shards: readonly LocatedShard[]): Ledger {
  const ledger = { tables: mapTables(() => new Map()), tombstones: mapTables(() => new Map()) };
  for (const { section, table, shardKey, shard } of shards) {
    ledger[section][table].set(shardKey, shard);
  }
  return ledger;
}

export function encodeShard({ section, table, shard }: LocatedShard): EncodedShard {
  const rows = [...shard.values()];
  return section === 'tables'
    ? packRows(table, rows as Row[])
    : rows.map(({ id, updatedAt }) => [id, updatedAt]);
}

export function decodeShard(
  { section, table }: ShardAddress,
  data: EncodedShard,
): Shard<StoredRow> {
  const rows =
    section === 'tables'
      ? unpackRows(table, data as PackedRows)
      : (data as EncodedTombstones).map(([id, updatedAt]) => createTombstone(id, updatedAt));
  const shard = new Map<string, StoredRow>();
  for (const row of rows) shard.set(row.id, row);
  return shard;
}
