import type { BatchResponse, WireWrite } from '@waypurse/domain/api/contract';
import { toInstant } from '@waypurse/domain/calendar/instant';
import { getCurrency } from '@waypurse/domain/money/currency';
import type { User } from '@waypurse/domain/records/schema';
import { RecordError } from '@waypurse/domain/records/validation';
import { MAX_BATCH_WRITES } from '@waypurse/domain/writes/write';

import { ApiError } from '../http/ApiError';
import type { AppParts } from '../parts';
import type { SyncedRow } from '../store/store';
import { GroupQueue } from './GroupQueue';
import { type Batch, parseBatch } from './parseBatch';
import { RecordWriter } from './RecordWriter';
import { toWireRow, type WireRow } from './wireRow';
import { type BatchOutcome, writeBatches, type WrittenBatch } from './writeBatches';

export class WriteService {
  /** An account's concurrent requests share a transaction instead of each waiting for its lock. */
  private readonly queue = new GroupQueue<Batch, BatchOutcome>({
    runGroup: (userId, batches) =>
      this.parts.store.records.runTransaction(userId, (transaction) =>
        writeBatches(transaction, batches, toInstant(this.parts.clock.now())),
      ),
    getJobSize: (batch) => batch.writeCount,
    maxGroupSize: MAX_BATCH_WRITES,
  });

  constructor(private readonly parts: Pick<AppParts, 'store' | 'clock'>) {}

  /** Applies an untrusted `BatchRequest`. A refused action is a result, not an exception. */
  async applyBatch(
    userId: string,
    request: unknown,
    { includeRows = true } = {},
  ): Promise<BatchResponse> {
    const batch = parseBatch(request, { needsReceipt: !includeRows });
    const { actions, receipt } = await this.runBatch(userId, batch);
    const results = actions.map((outcome) =>
      outcome instanceof RecordError
        ? ApiError.fromRecordError(outcome).toResponse()
        : { rows: includeRows ? outcome.map((synced) => toWireRow(userId, synced)) : [] },
    );
    return { results, receipt };
  }

  /**
   * Applies one write of an untrusted row, and returns the stored row.
   * @throws RecordError if it is refused.
   */
  async applyWrite(
    userId: string,
    write: Omit<WireWrite, 'expect'>,
    minorDigits?: number,
  ): Promise<WireRow> {
    const batch = parseBatch({ actions: [[write]], minorDigits });
    const [outcome] = (await this.runBatch(userId, batch)).actions.flat();
    if (outcome instanceof RecordError) throw outcome;
    // An accepted write without `expect` always leaves a row or a tombstone.
    return toWireRow(userId, outcome as SyncedRow);
  }

  /** Keeps every amount's value. `minorDigits` never falls, so nothing is rounded. */
  changeCurrency(userId: string, currency: string): Promise<User> {
    return this.parts.store.records.runTransaction(userId, async (transaction) => {
      const writer = new RecordWriter(transaction, toInstant(this.parts.clock.now()));
      const previousDigits = transaction.syncState.minorDigits;
      const minorDigits = Math.max(previousDigits, getCurrency(currency).digits);
      if (minorDigits > previousDigits)
        await transaction.scaleAmounts(minorDigits, writer.syncedAt);

      await writer.preloadRows([{ table: 'users', row: { id: userId } }]);
      return writer.writeChanges((records) => {
        // `updatedAt` stays, so that a settings edit that is queued on another phone still wins.
        const user = { ...(records.getRow('users', userId) as User), currency, minorDigits };
        records.putRow('users', user);
        return user;
      });
    });
  }

  private async runBatch(userId: string, batch: Batch): Promise<WrittenBatch> {
    const outcome = await this.queue.runJob(userId, batch);
    if (outcome instanceof RecordError) throw outcome;
    return outcome;
  }
}
