/** Runs a backup or a restore for one account, yielding to the screen as it goes. */
import { BackupError } from '@waypurse/domain/backup/BackupError';
import { MAX_BACKUP_BYTES, type ProgressCallback } from '@waypurse/domain/backup/format';
import { type Backup, readBackup } from '@waypurse/domain/backup/readBackup';
import {
  assertAccountEmpty,
  buildRestoreChanges,
  listCurrencyChanges,
} from '@waypurse/domain/backup/restore';
import { writeBackup } from '@waypurse/domain/backup/writeBackup';
import { getLocalDay } from '@waypurse/domain/calendar/day';
import { toInstant } from '@waypurse/domain/calendar/instant';
import type { FileRecord } from '@waypurse/domain/files/fileRecord';
import { listAllFiles } from '@waypurse/domain/files/queries';
import { getUser, type Ledger } from '@waypurse/domain/ledger/ledger';

import { NetworkError } from '@/api/errors';
import { createAccountApi } from '@/api/httpBackend';
import type { Files, PickedFile } from '@/device/files';
import type { Account } from '@/sync/account';
import { yieldIfBusy } from '@/sync/scheduling';

import { readFileContent } from './localCopies';
import type { UploadQueue } from './UploadQueue';

export interface BackupParts {
  account: Account;
  files: Files;
  queue: UploadQueue;
}

type ProgressListener = (fraction: number) => void;

function createProgressCallback(
  onProgress: ProgressListener,
  signal?: AbortSignal,
): ProgressCallback {
  return (fraction) => {
    if (signal?.aborted) throw new Error('The operation was aborted');
    onProgress(fraction);
    return yieldIfBusy();
  };
}

function getLedger({ store }: Account): Ledger {
  const ledger = store.getState()?.visible;
  if (!ledger) throw new Error('The first pull has not completed');
  return ledger;
}

async function fetchLedger(account: Account): Promise<Ledger> {
  if (!(await account.synchronizer.requestSync())) throw new NetworkError('The sync failed');
  return getLedger(account);
}

/** Works offline if every file has a local copy. */
export async function shareBackup(
  { account, files, queue }: BackupParts,
  onProgress: ProgressListener,
  signal?: AbortSignal,
): Promise<void> {
  await account.synchronizer.requestSync();
  const ledger = getLedger(account);
  const createdAt = toInstant(Date.now());
  const source = {
    ledger,
    createdAt,
    files: listAllFiles(ledger, queue.listUploads()),
    readFile: (record: FileRecord) => readFileContent(files, account, record),
  };
  await files.shareFile({
    name: `waypurse-backup-${getLocalDay(createdAt)}.zip`,
    mimeType: 'application/zip',
    chunks: writeBackup(source, createProgressCallback(onProgress, signal)),
  });
}

/** Validates the whole file, and writes nothing. */
export async function openBackup(file: PickedFile, onProgress: ProgressListener): Promise<Backup> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) throw new BackupError('too_large');
  const zip = await file.readBytes();
  return readBackup(zip, getLocalDay(Date.now()), createProgressCallback(onProgress));
}

async function queueFiles(queue: UploadQueue, backup: Backup): Promise<void> {
  // Newer than any tombstone, in case this account once held the same rows.
  const updatedAt = toInstant(Date.now());
  for (const batch of backup.readFileBatches()) {
    await queue.addFiles(
      batch.map(([{ table, row }, content]) => ({
        record: { table, row: { ...row, updatedAt } } as FileRecord,
        content,
      })),
    );
    await yieldIfBusy();
  }
}

/** Needs a connection to start. Resolves once everything is on this phone and queued for sync. */
export async function restoreBackup(
  { account, queue }: BackupParts,
  backup: Backup,
  onProgress: ProgressListener,
): Promise<void> {
  const ledger = await fetchLedger(account);
  assertAccountEmpty(ledger);
  const currencies = listCurrencyChanges(getUser(ledger), backup.user);
  for (const currency of currencies) await createAccountApi(account.send).changeCurrency(currency);
  if (currencies.length > 0) await fetchLedger(account);

  // The files go first. If the job is never stored they are dropped, and the account is still empty.
  const resumeCleanup = queue.suspendCleanup();
  try {
    await queueFiles(queue, backup);
    await account.writer.commitJob(
      'Restore a backup',
      (current) => buildRestoreChanges(current, backup),
      onProgress,
    );
  } finally {
    resumeCleanup();
  }
}
