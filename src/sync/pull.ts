import type { PackedPage } from '@waypurse/domain/api/contract';
import type { Instant } from '@waypurse/domain/calendar/instant';
import { splitIntoChunks } from '@waypurse/domain/collections/arrays';
import { getUser, type Ledger } from '@waypurse/domain/ledger/ledger';
import { LedgerDraft } from '@waypurse/domain/ledger/LedgerDraft';
import { unpackRows } from '@waypurse/domain/records/packing';
import { TABLE_NAMES, type TableName } from '@waypurse/domain/records/tableNames';

import type { SyncApi } from '@/api/backend';

import type { Cursors } from './LedgerCache';
import { yieldIfBusy } from './scheduling';

const ROWS_PER_STEP = 500;

export interface PullState {
  confirmed: Ledger;
  cursors: Cursors;
}

interface TablePull {
  table: TableName;
  since: Instant | null;
  /** The `minorDigits` of each page. */
  pageDigits: number[];
}

async function applyPage(draft: LedgerDraft, table: TableName, page: PackedPage): Promise<void> {
  const rows = [...unpackRows(table, page.packedRows), ...page.tombstones];
  for (const chunk of splitIntoChunks(rows, ROWS_PER_STEP)) {
    await yieldIfBusy();
    for (const row of chunk) draft.putRow(table, row);
  }
}

/** Applies each page to `draft` while the server reads the next. */
async function pullTable(
  api: SyncApi,
  draft: LedgerDraft,
  table: TableName,
  since: Instant | null,
): Promise<TablePull> {
  let page = await api.fetchPage(table, since, null);
  const pageDigits = [page.minorDigits];
  while (page.cursor !== null) {
    [page] = await Promise.all([
      api.fetchPage(table, since, page.cursor),
      applyPage(draft, table, page),
    ]);
    pageDigits.push(page.minorDigits);
  }
  await applyPage(draft, table, page);
  return { table, since: page.since, pageDigits };
}

/** Returns `state` with the server's changes applied, or `state` itself if there are none. */
export async function pullChanges(api: SyncApi, state: PullState): Promise<PullState> {
  const cursors = { ...state.cursors };
  const stamps = await api.fetchChanges();
  const changed = TABLE_NAMES.filter((table) => (stamps[table] ?? '') > (cursors[table] ?? ''));
  if (changed.length === 0) return state;

  const draft = new LedgerDraft(state.confirmed);
  const tablePulls = await Promise.all(
    changed.map((table) => pullTable(api, draft, table, cursors[table] ?? null)),
  );
  for (const { table, since } of tablePulls) cursors[table] = since;
  const pulled = { confirmed: draft.toLedger(), cursors };

  // A currency change may have committed during this pull, leaving amounts of two scales. It
  // restamps the user's row and every row that it scales, so a further pull replaces them all.
  const digitsSeen = new Set(tablePulls.flatMap(({ pageDigits }) => pageDigits));
  if (state.cursors.users) digitsSeen.add(getUser(state.confirmed).minorDigits);
  return digitsSeen.size > 1 ? pullChanges(api, pulled) : pulled;
}
