import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Instant } from '@waypurse/domain/calendar/instant';
import { getFieldValue, scaleMoneyFields } from '@waypurse/domain/records/rows';
import { type StoredRow, TABLE_METADATA, type User } from '@waypurse/domain/records/schema';
import { mapTables, TABLE_NAMES, type TableName } from '@waypurse/domain/records/tableNames';
import { compareStrings } from '@waypurse/domain/text/text';
import type {
  PagePosition,
  RecordTransaction,
  ResetCode,
  Session,
  StoredFile,
  StoredPage,
  SyncedRow,
  SyncState,
} from '@waypurse/server/src/store/store';

function comparePosition({ row, syncedAt }: SyncedRow, position: PagePosition): number {
  return compareStrings(syncedAt, position.syncedAt) || compareStrings(row.id, position.id);
}

/** One account's data: rows in memory, and file contents in `fileDirectory`. */
export class MemoryAccount {
  readonly sessions = new Map<string, Session>();
  resetCode: ResetCode | undefined;
  private readonly tables = mapTables(() => new Map<string, SyncedRow>());
  private readonly tableStamps: SyncState['tableStamps'] = {};
  private readonly fileMetadata = new Map<string, Omit<StoredFile, 'ciphertext'>>();

  constructor(
    private readonly userId: string,
    public passwordHash: string,
    private readonly fileDirectory: string,
  ) {}

  get user(): User {
    return this.tables.users.get(this.userId)?.row as User;
  }

  getSyncState(): SyncState {
    return { minorDigits: this.user.minorDigits, tableStamps: { ...this.tableStamps } };
  }

  readPage(table: TableName, after: PagePosition, limit: number): StoredPage {
    const rows = [...this.tables[table].values()]
      .filter((synced) => comparePosition(synced, after) > 0)
      .sort((left, { row, syncedAt }) => comparePosition(left, { id: row.id, syncedAt }));
    return { ...this.getSyncState(), rows: rows.slice(0, limit) };
  }

  putRows(table: TableName, rows: StoredRow[], syncedAt: Instant): void {
    for (const row of rows) {
      this.tables[table].set(row.id, { row, syncedAt });
      this.tableStamps[table] = syncedAt;
    }
  }

  readFile(storageKey: string): StoredFile | undefined {
    const metadata = this.fileMetadata.get(storageKey);
    return (
      metadata && { ...metadata, ciphertext: readFileSync(join(this.fileDirectory, storageKey)) }
    );
  }

  deleteFiles(storageKeys = [...this.fileMetadata.keys()]): void {
    for (const storageKey of storageKeys) {
      this.fileMetadata.delete(storageKey);
      rmSync(join(this.fileDirectory, storageKey));
    }
  }

  /** Defers every write until `work` has succeeded. The caller holds the lock. */
  async runTransaction<Result>(
    work: (transaction: RecordTransaction) => Promise<Result>,
  ): Promise<Result> {
    const deferredWrites: (() => void)[] = [];
    const deferWrite = async (write: () => void): Promise<void> => {
      deferredWrites.push(write);
    };
    const result = await work({
      syncState: this.getSyncState(),
      getRows: async (table, ids) => ids.flatMap((id) => this.tables[table].get(id) ?? []),
      findRows: async (table, field, ids) => this.findRows(table, field, new Set(ids)),
      putRows: (table, rows, syncedAt) => deferWrite(() => this.putRows(table, rows, syncedAt)),
      scaleAmounts: (toDigits, syncedAt) => deferWrite(() => this.scaleAmounts(toDigits, syncedAt)),
      files: {
        putFile: (storageKey, file) => deferWrite(() => this.putFile(storageKey, file)),
        deleteFiles: (storageKeys) => deferWrite(() => this.deleteFiles(storageKeys)),
        getUsedBytes: async () =>
          [...this.fileMetadata.values()].reduce((total, file) => total + file.sizeBytes, 0),
      },
    });
    for (const write of deferredWrites) write();
    return result;
  }

  private findRows(table: TableName, field: string, ids: Set<unknown>): SyncedRow[] {
    return [...this.tables[table].values()].filter(({ row }) => ids.has(getFieldValue(row, field)));
  }

  private scaleAmounts(toDigits: number, syncedAt: Instant): void {
    for (const table of TABLE_NAMES) {
      const { moneyFields } = TABLE_METADATA[table];
      const rows = [...this.tables[table].values()]
        .filter(({ row }) => moneyFields.some((field) => getFieldValue(row, field) != null))
        .map(({ row }) => scaleMoneyFields(table, row, this.user.minorDigits, toDigits));
      this.putRows(table, rows, syncedAt);
    }
  }

  private putFile(storageKey: string, { ciphertext, ...metadata }: StoredFile): void {
    mkdirSync(this.fileDirectory, { recursive: true });
    writeFileSync(join(this.fileDirectory, storageKey), ciphertext);
    this.fileMetadata.set(storageKey, metadata);
  }
}
