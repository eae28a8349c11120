import type { ActionResult, ErrorDetail } from '@waypurse/domain/api/contract';
import { memoizeByIdentity } from '@waypurse/domain/collections/maps';
import { MAX_BATCH_BYTES } from '@waypurse/domain/writes/write';

import type { SyncApi } from '@/api/backend';
import { isRefusal, NetworkError } from '@/api/errors';

import type { QueueEntry } from './queueEntry';

// One UTF-16 code unit is at most three bytes of UTF-8.
const MAX_BATCH_LENGTH = MAX_BATCH_BYTES / 3;
// Fewer than the server takes, because a request is serialized in one task.
const WRITES_PER_REQUEST = 2500;

export interface PushOutcome {
  entry: QueueEntry;
  /** Null if the server accepted the entry. */
  rejection: ErrorDetail | null;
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
    const fits = writeCount <= WRITES_PER_REQUEST && length <= MAX_BATCH_LENGTH;
    if (batch[0] && !(fits && entry.minorDigits === batch[0].minorDigits)) break;
    batch.push(entry);
  }
  return batch;
}

/**
 * Sends the head of `entries` in one request, and returns an outcome for each entry sent.
 * Rejects if the request should be repeated later.
 */
export async function pushNextBatch(
  api: SyncApi,
  entries: readonly QueueEntry[],
): Promise<PushOutcome[]> {
  const batch = selectBatch(entries);
  let results: ActionResult[];
  try {
    results = await api.pushActions({
      actions: batch.map(({ writes }) => writes),
      minorDigits: batch[0]?.minorDigits,
    });
  } catch (error) {
    if (!isRefusal(error)) throw error;
    // A refusal of the whole request does not say which entry is at fault, so send one alone.
    if (batch.length > 1) return pushNextBatch(api, batch.slice(0, 1));
    results = [{ error: error.detail }];
  }
  return batch.map((entry, index) => {
    const result = results[index];
    if (!result) throw new NetworkError(`/batch has no result for action ${index}`);
    return { entry, rejection: 'error' in result ? result.error : null };
  });
}
