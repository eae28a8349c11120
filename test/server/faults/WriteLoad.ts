import { setTimeout as sleep } from 'node:timers/promises';

import type { BatchResponse } from '@waypurse/domain/api/contract';
import { addToTotal } from '@waypurse/domain/collections/maps';

import { buildWrite } from '../sampleRows';
import type { SessionClient } from '../SessionClient';

export interface WriteLoadReport {
  acknowledgedCount: number;
  failedRequestCount: number;
  /** Acknowledged actions whose rows are not stored. */
  lostCount: number;
  /** Actions of which only one row is stored. */
  partialCount: number;
  /** Replies that would make a phone discard its write. */
  refusedCount: number;
}

const WRITERS_PER_ACCOUNT = 3;
const POLL_INTERVAL_MS = 20;
const PROGRESS_TIMEOUT_MS = 30_000;

/** Writes actions of an expense and an income that share an id. It retries none. */
export class WriteLoad {
  private readonly acknowledgedIds: string[] = [];
  private readonly writers: Promise<void>[];
  private failedRequestCount = 0;
  private refusedCount = 0;
  private isRunning = true;

  /** Set `url` when the server restarts, and to undefined while there is none. */
  constructor(
    public url: string | undefined,
    private readonly accounts: SessionClient[],
  ) {
    this.writers = accounts.flatMap((account) =>
      Array.from({ length: WRITERS_PER_ACCOUNT }, () => this.runWriter(account)),
    );
  }

  async waitForAcknowledgements(count: number): Promise<void> {
    const expectedCount = this.acknowledgedIds.length + count;
    const deadline = Date.now() + PROGRESS_TIMEOUT_MS;
    while (this.acknowledgedIds.length < expectedCount) {
      if (Date.now() > deadline) throw new Error(`Timed out waiting for ${count} acknowledgements`);
      await sleep(POLL_INTERVAL_MS);
    }
  }

  async stop(): Promise<void> {
    this.isRunning = false;
    await Promise.all(this.writers);
  }

  /** Compares the acknowledgements with what the server at `url` holds. */
  async buildReport(url: string): Promise<WriteLoadReport> {
    const rowCountsById = new Map<string, number>();
    for (const account of this.accounts) {
      for (const table of ['expenses', 'incomes'] as const) {
        const { rows } = await account.connectTo(url).pullTable(table);
        for (const { id } of rows) addToTotal(rowCountsById, id, 1);
      }
    }
    return {
      acknowledgedCount: this.acknowledgedIds.length,
      failedRequestCount: this.failedRequestCount,
      lostCount: this.acknowledgedIds.filter((id) => !rowCountsById.has(id)).length,
      partialCount: [...rowCountsById.values()].filter((rowCount) => rowCount !== 2).length,
      refusedCount: this.refusedCount,
    };
  }

  private async runWriter(account: SessionClient): Promise<void> {
    while (this.isRunning) {
      if (this.url) await this.sendAction(account.connectTo(this.url));
      else await sleep(POLL_INTERVAL_MS);
    }
  }

  private async sendAction(account: SessionClient): Promise<void> {
    const expense = buildWrite('create', 'expenses');
    const actions = [[expense, buildWrite('create', 'incomes', { id: expense.row.id })]];
    const reply = await account
      .send<BatchResponse>('POST', '/batch', { actions })
      .catch(() => undefined);

    if (!reply || reply.status >= 500) this.failedRequestCount += 1;
    else if (reply.status === 200 && reply.body.results.every((result) => 'rows' in result)) {
      this.acknowledgedIds.push(expense.row.id);
    } else this.refusedCount += 1;
  }
}
