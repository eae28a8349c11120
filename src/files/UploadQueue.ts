import { FILE_TABLES, type FileRecord, getParentLink } from '@waypurse/domain/files/fileRecord';
import { hasParent } from '@waypurse/domain/files/queries';
import { findRow, type Ledger, listRows } from '@waypurse/domain/ledger/ledger';

import type { FileStorage } from '@/device/files';
import type { Account } from '@/sync/account';
import type { LocalValue } from '@/sync/LocalValues';
import { Mutex } from '@/sync/Mutex';
import { queueQuery } from '@/sync/queries';

import { getLocalPath, removeCopiesExcept } from './localCopies';

export type Upload = FileRecord & {
  /** Why it was refused, in the user's words. It is then sent again only on request. */
  rejection?: string;
};

export const UPLOADS: LocalValue<readonly Upload[]> = { name: 'uploads', defaultValue: [] };

/** The durable list of files that the server has not confirmed, and their local copies. */
export class UploadQueue {
  private readonly mutex = new Mutex();
  private cleanupSuspensionCount = 0;
  /** The ids of the files that may have a local copy. Null until the directory has been listed. */
  private knownFileIds: Set<string> | null = null;

  constructor(
    private readonly account: Account,
    private readonly storage: FileStorage,
  ) {}

  listUploads(): readonly Upload[] {
    return this.account.localValues.getValue(UPLOADS);
  }

  /** Resolves once the files are on disk. Each replaces any queued upload with the same id. */
  addFiles(files: readonly { record: FileRecord; content: Uint8Array }[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      for (const { record, content } of files) {
        this.knownFileIds?.add(record.row.id);
        await this.storage.writeFile(getLocalPath(this.account.userId, record.row), content);
      }
      const addedIds = new Set(files.map(({ record }) => record.row.id));
      await this.account.localValues.updateValue(UPLOADS, (uploads) => [
        ...uploads.filter(({ row }) => !addedIds.has(row.id)),
        ...files.map(({ record }) => record),
      ]);
    });
  }

  setRejection(id: string, rejection: string | undefined): Promise<void> {
    return this.account.localValues.updateValue(UPLOADS, (uploads) =>
      uploads.map((upload) => (upload.row.id === id ? { ...upload, rejection } : upload)),
    );
  }

  removeUploads(ids: readonly string[]): Promise<void> {
    return this.account.localValues.updateValue(UPLOADS, (uploads) =>
      uploads.filter(({ row }) => !ids.includes(row.id)),
    );
  }

  /**
   * Retains uploads whose parent does not exist yet, while a form or a restore is about to create
   * it. Returns a function that ends the suspension.
   */
  suspendCleanup(): () => void {
    this.cleanupSuspensionCount += 1;
    return () => {
      this.cleanupSuspensionCount -= 1;
      void this.runCleanup();
    };
  }

  /** Drops confirmed and orphaned uploads, then the local copies that no row refers to. */
  async runCleanup(): Promise<void> {
    try {
      await this.mutex.runExclusive(() => this.removeObsoleteFiles());
    } catch {
      // A failed removal loses nothing, and the next cleanup repeats it.
    }
  }

  private async removeObsoleteFiles(): Promise<void> {
    const confirmed = this.account.store.getState()?.confirmed;
    if (!confirmed || confirmed.partial) return;

    const obsoleteIds = [
      ...this.listUploads().filter(({ table, row }) => findRow(confirmed, table, row.id)),
      ...this.listOrphans(confirmed),
    ].map(({ row }) => row.id);
    if (obsoleteIds.length > 0) await this.removeUploads(obsoleteIds);
    await this.removeUnreferencedCopies(confirmed);
  }

  /** A cleanup follows every save, so it lists the directory only if a file's row has gone. */
  private async removeUnreferencedCopies(confirmed: Ledger): Promise<void> {
    const rows = [
      ...FILE_TABLES.flatMap((table) => listRows(confirmed, table)),
      ...this.listUploads().map(({ row }) => row),
    ];
    const ids = new Set(rows.map(({ id }) => id));
    if (!this.knownFileIds || [...this.knownFileIds].some((id) => !ids.has(id))) {
      await removeCopiesExcept(this.storage, this.account.userId, rows);
    }
    this.knownFileIds = ids;
  }

  /** A parent with a pending or refused write may yet exist, so its uploads are not orphans. */
  private listOrphans(confirmed: Ledger): Upload[] {
    if (this.cleanupSuspensionCount > 0) return [];
    const candidates = this.listUploads().filter((upload) => !hasParent(confirmed, upload));
    if (candidates.length === 0) return [];
    // Published together with `confirmed`. The store's own list drops an entry slightly earlier.
    const entries = this.account.queryClient.getQueryData(queueQuery.queryKey) ?? [];
    const queuedRowIds = new Set(entries.flatMap(({ writes }) => writes.map(({ row }) => row.id)));
    return candidates.filter(({ table, row }) => !queuedRowIds.has(getParentLink(table, row).id));
  }
}
