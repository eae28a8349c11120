import type { Instant } from '@waypurse/domain/calendar/instant';
import type { Month } from '@waypurse/domain/calendar/month';
import { splitIntoChunks } from '@waypurse/domain/collections/arrays';
import { getTotalsByMonth, prepareTotalsByMonth } from '@waypurse/domain/expenses/totals';
import type { Ledger, Shard } from '@waypurse/domain/ledger/ledger';
import type { StoredRow } from '@waypurse/domain/records/schema';
import type { TableName } from '@waypurse/domain/records/tableNames';

import type { EncryptedStorage } from './EncryptedStorage';
import { runInSlices, yieldIfBusy } from './scheduling';
import {
  assembleLedger,
  decodeShard,
  type EncodedShard,
  encodeShard,
  listShards,
  type ShardAddress,
} from './shardFormat';

/** For each table, the `since` of its next pull. */
export type Cursors = Partial<Record<TableName, Instant | null>>;

export interface CacheState {
  confirmed: Ledger;
  cursors: Cursors;
  /** Queue entries whose effect is in `confirmed`. A crash may have left them on disk. */
  confirmedEntryIds: string[];
}

type StoredShard = ShardAddress & { name: string };

interface Manifest extends Omit<CacheState, 'confirmed'> {
  shards: StoredShard[];
  totalsByMonth: [Month, [categoryId: string, amountMinor: number][]][];
}

const MANIFEST_NAME = 'manifest';
const SHARD_PREFIX = 'shard/';
const SHARDS_PER_READ = 6;
const SHARDS_PER_WRITE = 12;

/**
 * The confirmed rows on disk. A changed shard is written under a new name, and the manifest, which
 * lists the shards and holds the cursors, is written last. A crash leaves the old state or the new.
 */
export class LedgerCache {
  private manifest: Manifest | null = null;
  private loadedShards = new Map<string, Shard<StoredRow>>();

  constructor(
    private readonly storage: EncryptedStorage,
    private readonly createId: () => string,
  ) {}

  /** Returns null if there is no usable cache. */
  async readManifest(): Promise<Omit<CacheState, 'confirmed'> | null> {
    this.manifest = await this.storage.readValue<Manifest>(MANIFEST_NAME);
    return this.manifest;
  }

  /**
   * Reads the ledger, or with `firstLoadedMonth` only what the first screen needs. Returns null if
   * there is no cache or a shard is damaged.
   */
  async readLedger(firstLoadedMonth?: Month): Promise<Ledger | null> {
    if (!this.manifest) return null;
    const { shards, totalsByMonth } = this.manifest;
    const needed = shards.filter(
      ({ section, table, shardKey }) =>
        !firstLoadedMonth ||
        (section === 'tables' && (table !== 'expenses' || shardKey >= firstLoadedMonth)),
    );
    const unread = needed.filter(({ name }) => !this.loadedShards.has(name));
    // Nothing is on screen during the first read, so it has no input to yield to.
    for (const chunk of firstLoadedMonth ? [unread] : splitIntoChunks(unread, SHARDS_PER_READ)) {
      if (!firstLoadedMonth) await yieldIfBusy();
      await Promise.all(chunk.map((shard) => this.loadShard(shard)));
    }

    const loaded = needed.flatMap((address) => {
      const shard = this.loadedShards.get(address.name);
      return shard ? [{ ...address, shard }] : [];
    });
    if (loaded.length < needed.length) return null;
    const ledger = assembleLedger(loaded);
    if (!firstLoadedMonth) await runInSlices(prepareTotalsByMonth(ledger));
    if (!firstLoadedMonth || needed.length === shards.length) return ledger;

    const storedTotals = new Map(
      totalsByMonth
        .filter(([month]) => month < firstLoadedMonth)
        .map(([month, totals]) => [month, new Map(totals)]),
    );
    return { ...ledger, partial: { firstLoadedMonth, storedTotals } };
  }

  /** Writes the shards that changed since the last read or write, then the manifest. */
  async writeState({ confirmed, ...progress }: CacheState): Promise<void> {
    const storedNames = new Map([...this.loadedShards].map(([name, shard]) => [shard, name]));
    const named = listShards(confirmed).map((located) => ({
      ...located,
      name: storedNames.get(located.shard) ?? SHARD_PREFIX + this.createId(),
    }));
    const changed = named.filter(({ shard }) => !storedNames.has(shard));
    for (const chunk of splitIntoChunks(changed, SHARDS_PER_WRITE)) {
      const values: [string, EncodedShard][] = [];
      for (const item of chunk) {
        await yieldIfBusy();
        values.push([item.name, encodeShard(item)]);
      }
      await this.storage.writeValues(values);
    }
    await runInSlices(prepareTotalsByMonth(confirmed));

    const manifest: Manifest = {
      ...progress,
      shards: named.map(({ section, table, shardKey, name }) => ({
        section,
        table,
        shardKey,
        name,
      })),
      totalsByMonth: [...getTotalsByMonth(confirmed)].map(([month, totals]) => [
        month,
        [...totals],
      ]),
    };
    await this.storage.writeValue(MANIFEST_NAME, manifest);
    this.manifest = manifest;
    this.loadedShards = new Map(named.map(({ name, shard }) => [name, shard]));
  }

  /** Removes replaced shards, and those that a failed or interrupted write left behind. */
  async removeUnlistedShards(): Promise<void> {
    const listedNames = new Set(this.manifest?.shards.map(({ name }) => name));
    await this.storage.removeValues(
      this.storage.listNames(SHARD_PREFIX).filter((name) => !listedNames.has(name)),
    );
  }

  private async loadShard(stored: StoredShard): Promise<void> {
    const data = await this.storage.readValue<EncodedShard>(stored.name);
    if (data) this.loadedShards.set(stored.name, decodeShard(stored, data));
  }
}
