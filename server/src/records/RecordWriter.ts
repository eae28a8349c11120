import { advanceInstant, type Instant } from '@waypurse/domain/calendar/instant';
import { getFieldValue, isTombstone } from '@waypurse/domain/records/rows';
import { type StoredRow, TABLE_METADATA } from '@waypurse/domain/records/schema';
import type { TableName } from '@waypurse/domain/records/tableNames';
import { RecordOverlay } from '@waypurse/domain/writes/RecordOverlay';
import type { RecordSet, Write } from '@waypurse/domain/writes/write';

import type { RecordTransaction, SyncedRow } from '../store/store';
import { LoadingReader } from './LoadingReader';

/** Runs synchronous write rules in one transaction, and stores what they change. Single use. */
export class RecordWriter {
  /** Later than every stamp of the account. The account's lock makes stamps commit in order. */
  readonly syncedAt: Instant;
  /** What `writeChanges` stored. */
  changedRows: RecordOverlay['changedRows'] = new Map();
  private readonly reader: LoadingReader;

  constructor(
    private readonly transaction: RecordTransaction,
    now: Instant,
  ) {
    const newestStamp = Object.values(transaction.syncState.tableStamps).sort().at(-1);
    this.syncedAt = advanceInstant(now, newestStamp);
    this.reader = new LoadingReader(transaction);
  }

  /** Loads the stored version and the link parents of each row. */
  async preloadRows(writes: { table: TableName; row: Pick<Write['row'], 'id'> }[]): Promise<void> {
    for (const { table, row } of writes) {
      this.reader.getRow(table, row.id);
      for (const { field, parent } of TABLE_METADATA[table].links) {
        const parentId = getFieldValue(row, field);
        if (typeof parentId === 'string') this.reader.getRow(parent, parentId);
      }
    }
    await this.reader.loadMisses();
  }

  /** Reruns `applyRules` until it reads only loaded rows, then stores that run's changes. */
  async writeChanges<Result>(applyRules: (records: RecordSet) => Result): Promise<Result> {
    let overlay: RecordOverlay;
    let result: Result;
    do {
      overlay = new RecordOverlay(this.reader);
      result = applyRules(overlay);
    } while (await this.reader.loadMisses());

    this.changedRows = overlay.changedRows;
    for (const [table, rowsById] of this.changedRows) {
      const rows = [...rowsById.values()];
      await this.transaction.putRows(table, rows, this.syncedAt);
      await this.deleteOrphanedFiles(table, rows);
    }
    return result;
  }

  /** Pairs `row` with the stamp that it has once the transaction commits. */
  attachStamp(table: TableName, row: StoredRow): SyncedRow {
    return { row, syncedAt: this.reader.getSyncedAt(table, row) ?? this.syncedAt };
  }

  private async deleteOrphanedFiles(table: TableName, changedRows: StoredRow[]): Promise<void> {
    const storageKeys = changedRows.filter(isTombstone).flatMap(({ id }) => {
      const previous = this.reader.getRow(table, id);
      return previous && 'storageKey' in previous ? [previous.storageKey] : [];
    });
    if (storageKeys.length > 0) await this.transaction.files.deleteFiles(storageKeys);
  }
}
