import { getUser, type Ledger } from '@waypurse/domain/ledger/ledger';
import { LedgerDraft } from '@waypurse/domain/ledger/LedgerDraft';
import { RecordError } from '@waypurse/domain/records/validation';
import { applyAction } from '@waypurse/domain/writes/applyAction';

import { getEntryAction, isRejected, type QueueEntry } from './queueEntry';
import { yieldIfBusy } from './scheduling';

/** The ledger as the server will hold it once it has applied the pending entries. */
export async function overlayQueue(
  confirmed: Ledger,
  entries: readonly QueueEntry[],
): Promise<Ledger> {
  const pending = entries.filter((entry) => !isRejected(entry));
  if (pending.length === 0) return confirmed;
  const { minorDigits } = getUser(confirmed);
  const draft = new LedgerDraft(confirmed);
  for (const entry of pending) {
    await yieldIfBusy();
    try {
      applyAction(draft, getEntryAction(entry, minorDigits));
    } catch (error) {
      // A pull has made the entry invalid. The server will refuse it too, which tells the user.
      if (!(error instanceof RecordError)) throw error;
    }
  }
  return draft.toLedger();
}
