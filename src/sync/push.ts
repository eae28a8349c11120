import type { BatchReceipt, BatchResponse, ErrorDetail } from '@waypurse/domain/api/contract';
import { memoizeByIdentity } from '@waypurse/domain/collections/maps';
import { MAX_BATCH_WRITES } from '@waypurse/domain/writes/write';

import type { SyncApi } from '@/api/backend';
import { isRefusal, NetworkError } from '@/api/errors';

import type { QueueEntry } from './queueEntry';

// Far less than the server takes, because a request is serialized and sent in one task.
const MAX_BATCH_LENGTH = 400_000;

interface PushOutcome {
  entry: QueueEntry;
  /** Null if the server accepted the entry. */
  rejection: ErrorDetail | null;
}

export interface PushedBatch {
  /** One for each entry sent. */
  outcomes: PushOutcome[];
  receipt: BatchReceipt | undefined;
}

// Offline, each commit tries the whole queue again.
const getJsonLength = memoizeByIdentity((entry: QueueEntry) => JSON.stringify(entry.writes).length);

/** The longest prefix of `entries` that fits one request and states its amounts alike. */
function selectBatch(entries: readonly QueueEntry[]): QueueEntry[] {
  const batch: QueueEntry[] = [];
  let writeCount = 0;
  let length = 0;
  for (const entry of entries) {
    writeCount += entry.writes.length;
    length += getJsonLength(entry);
    const fits = writeCount <= MAX_BATCH_WRITES && length <= MAX_BATCH_LENGTH;
    if (batch[0] && !(fits && entry.minorDigits === batch[0].minorDigits)) break;
    batch.push(entry);
  }
  return batch;
}

/** Sends the head of `entries` in one request. Rejects if that should be repeated later. */
export async function pushNextBatch(
  api: SyncApi,
  entries: readonly QueueEntry[],
): Promise<PushedBatch> {
  const batch = selectBatch(entries);
  let response: BatchResponse;
  try {
    response = await api.pushActions({
      actions: batch.map(({ writes }) => writes),
      minorDigits: batch[0]?.minorDigits,
    });
  } catch (error) {
    if (!isRefusal(error)) throw error;
    // A refusal of the whole request does not say which entry is at fault, so send one alone.
    if (batch.length > 1) return pushNextBatch(api, batch.slice(0, 1));
    response = { results: [{ error: error.detail }] };
  }
  const outcomes = batch.map((entry, index) => {
    const result = response.results[index];
    if (!result) throw new NetworkError(`/batch has no result for action ${index}`);
    return { entry, rejection: 'error' in result ? result.error : null };
  });
  return { outcomes, receipt: response.receipt };
}
