import type { Steps } from '@waypurse/domain/collections/steps';
import { LedgerDraft } from '@waypurse/domain/ledger/LedgerDraft';
import type { Row } from '@waypurse/domain/records/schema';
import { TABLE_NAMES } from '@waypurse/domain/records/tableNames';

import type { PullState } from './pull';
import type { PushedBatch } from './push';
import { getEntryAction } from './queueEntry';

/**
 * Spares the pull of what this phone has just sent. A batch with a receipt is the only change
 * between two stamps, so if the cursors are at the first, its rows bring them to the second.
 * Returns `state` itself if that holds for no batch.
 */
export function* applyReceipts(
  state: PullState,
  batches: readonly PushedBatch[],
): Steps<PullState> {
  const cursors = { ...state.cursors };
  let draft: LedgerDraft | undefined;
  for (const { outcomes, receipt } of batches) {
    if (!receipt) continue;
    const { previousStamps, syncedAt } = receipt;
    const tables = TABLE_NAMES.filter((table) => table in previousStamps);
    if (tables.some((table) => (cursors[table] ?? null) !== previousStamps[table])) continue;

    draft ??= new LedgerDraft(state.confirmed);
    for (const { entry } of outcomes) {
      // A batch with a delete gets no receipt, so each row is whole.
      for (const { table, row } of getEntryAction(entry, entry.minorDigits)) {
        draft.putRow(table, row as Row);
      }
      yield;
    }
    for (const table of tables) cursors[table] = syncedAt;
  }
  return draft ? { confirmed: draft.toLedger(), cursors } : state;
}
