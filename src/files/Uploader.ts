import type { FileRecord } from '@waypurse/domain/files/fileRecord';
import { hasParent } from '@waypurse/domain/files/queries';
import { isTombstone } from '@waypurse/domain/records/rows';
import { deleteRow } from '@waypurse/domain/writes/changes';
import { createStore } from 'zustand';

import { isRefusal, NetworkError } from '@/api/errors';
import { describeRequestError } from '@/auth/describeRequestError';
import type { FileStorage } from '@/device/files';
import type { Account } from '@/sync/account';
import { getRetryDelayMs } from '@/sync/backoff';
import { Mutex } from '@/sync/Mutex';

import { uploadFile } from './fileApi';
import { getLocalPath } from './localCopies';
import { type Upload, UploadQueue } from './UploadQueue';

const MISSING_COPY_MESSAGE = 'This phone no longer has the file. Delete it and add it again.';

/** The state of an upload's latest attempt. */
export type Transfer =
  { status: 'sending'; fraction: number } | { status: 'failed'; message: string };

function describeUploadError(error: unknown): string {
  return error instanceof NetworkError
    ? 'No connection. It’s safe on this phone.'
    : describeRequestError(error).message;
}

/** Sends queued files one at a time, independently of the write queue. */
export class Uploader {
  readonly queue: UploadQueue;
  /** By the id of the upload's row. */
  readonly transfers = createStore<Record<string, Transfer | undefined>>(() => ({}));
  private readonly mutex = new Mutex();
  /** Stored by the server. They stay queued, and so visible, until a pull delivers them. */
  private readonly acceptedRows = new WeakSet<Upload['row']>();
  /** Null while stopped. */
  private runController: AbortController | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private onRejected: ((upload: Upload) => void) | undefined;

  constructor(
    private readonly account: Account,
    private readonly storage: FileStorage,
  ) {
    this.queue = new UploadQueue(account, storage);
  }

  /** Processes the queue whenever it or the ledger changes. Returns a function that stops it. */
  start(onRejected?: (upload: Upload) => void): () => void {
    const { localValues, queryClient } = this.account;
    const controller = new AbortController();
    this.runController = controller;
    this.onRejected = onRejected;
    const unsubscribeFromQueue = localValues.state.subscribe(this.processQueue);
    const unsubscribeFromLedger = queryClient.getQueryCache().subscribe(({ type }) => {
      if (type === 'updated') void this.processQueue();
    });
    void this.processQueue();
    return () => {
      unsubscribeFromQueue();
      unsubscribeFromLedger();
      this.cancelRetry();
      this.runController = null;
      controller.abort();
    };
  }

  /** Resolves when every upload that is ready has been sent, or one has failed. */
  readonly processQueue = async (): Promise<void> => {
    await this.queue.runCleanup();
    await this.mutex.runExclusive(() => this.sendReadyUploads());
  };

  /** Processes the queue without waiting for the backoff to elapse. */
  readonly resumeUploads = (): Promise<void> => {
    this.cancelRetry();
    return this.processQueue();
  };

  async retryUpload(id: string): Promise<void> {
    await this.queue.setRejection(id, undefined);
    await this.resumeUploads();
  }

  /** Deletes a file, whether or not it has been uploaded. */
  async deleteFile(record: FileRecord): Promise<void> {
    const { table, row } = record;
    // The server may hold an upload whose reply was lost, and a tombstone also beats one in flight.
    await this.account.writer.commit(`Delete ${row.title}`, (ledger) =>
      hasParent(ledger, record) ? [deleteRow(table, row.id)] : [],
    );
    await this.queue.removeUploads([row.id]);
  }

  private findNextUpload(): Upload | undefined {
    const confirmed = this.account.store.getState()?.confirmed;
    if (!confirmed) return undefined;
    const ready = this.queue
      .listUploads()
      .filter((upload) => upload.rejection === undefined && !this.acceptedRows.has(upload.row))
      .filter((upload) => hasParent(confirmed, upload));
    // Each failure moves on to another file, so that one which always fails blocks no other.
    return ready[this.failureCount % ready.length];
  }

  private async sendReadyUploads(): Promise<void> {
    while (this.runController && this.retryTimer === undefined) {
      const upload = this.findNextUpload();
      if (!upload) return;
      try {
        await this.sendUpload(upload, this.runController.signal);
        this.failureCount = 0;
      } catch (error) {
        this.setTransfer(upload, {
          status: 'failed',
          message: describeUploadError(error),
        });
        this.scheduleRetry();
      }
    }
  }

  /** Rejects only for a failure that a later attempt may not meet. */
  private async sendUpload(upload: Upload, signal: AbortSignal): Promise<void> {
    const { send, synchronizer, userId } = this.account;
    const { row } = upload;
    const path = getLocalPath(userId, row);
    if (!(await this.storage.hasFile(path))) return this.rejectUpload(upload, MISSING_COPY_MESSAGE);
    this.setTransfer(upload, { status: 'sending', fraction: 0 });
    const file = await this.storage.getFormDataFile(path, row.mimeType);
    const onProgress = (fraction: number): void => this.reportProgress(upload, fraction);
    try {
      const stored = await uploadFile(send, upload, file, { signal, onProgress });
      if (isTombstone(stored)) await this.queue.removeUploads([row.id]);
      this.acceptedRows.add(row);
      this.reportProgress(upload, 1);
      void synchronizer.requestSync();
    } catch (error) {
      if (!isRefusal(error)) throw error;
      await this.rejectUpload(upload, error.detail.fields?.file ?? error.message);
    }
  }

  private async rejectUpload(upload: Upload, rejection: string): Promise<void> {
    await this.queue.setRejection(upload.row.id, rejection);
    this.setTransfer(upload, undefined);
    this.onRejected?.({ ...upload, rejection });
  }

  /** axios throttles progress events, so one can arrive after its request has failed. */
  private reportProgress(upload: Upload, fraction: number): void {
    if (this.transfers.getState()[upload.row.id]?.status !== 'sending') return;
    this.setTransfer(upload, { status: 'sending', fraction });
  }

  private setTransfer({ row }: Upload, transfer: Transfer | undefined): void {
    this.transfers.setState({ [row.id]: transfer });
  }

  private scheduleRetry(): void {
    if (!this.runController) return;
    this.failureCount += 1;
    const delayMs = getRetryDelayMs(this.failureCount, Math.random());
    this.retryTimer = setTimeout(this.resumeUploads, delayMs);
  }

  private cancelRetry(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
  }
}
