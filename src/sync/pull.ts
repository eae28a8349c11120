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

type TablePage = PackedPage & { table: TableName };

async function fetchTable(
  api: SyncApi,
  table: TableName,
  since: Instant | null,
): Promise<TablePage[]> {
  const pages: TablePage[] = [];
  let cursor: string | null = null;
  do {
    const page = await api.fetchPage(table, since, cursor);
    pages.push({ ...page, table });
    cursor = page.cursor;
  } while (cursor !== null);
  return pages;
}

async function fetchChangedPages(api: SyncApi, cursors: Cursors): Promise<TablePage[]> {
  const stamps = await api.fetchChanges();
  const changed = TABLE_NAMES.filter((table) => (stamps[table] ?? '') > (cursors[table] ?? ''));
  const pages = changed.map((table) => fetchTable(api, table, cursors[table] ?? null));
  return (await Promise.all(pages)).flat();
}

async function applyPages(state: PullState, pages: readonly TablePage[]): Promise<PullState> {
  const draft = new LedgerDraft(state.confirmed);
  const cursors = { ...state.cursors };
  for (const { table, packedRows, tombstones, since } of pages) {
    const rows = [...unpackRows(table, packedRows), ...tombstones];
    for (const chunk of splitIntoChunks(rows, ROWS_PER_STEP)) {
      for (const row of chunk) draft.putRow(table, row);
      if (chunk.length === ROWS_PER_STEP) await yieldIfBusy();
    }
    cursors[table] = since;
  }
  return { confirmed: draft.toLedger(), cursors };
}

/** Returns `state` with the server's changes applied, or `state` itself if there are none. */
export async function pullChanges(api: SyncApi, state: PullState): Promise<PullState> {
  const pages = await fetchChangedPages(api, state.cursors);
  if (pages.length === 0) return state;
  const pulled = await applyPages(state, pages);

  // A currency change may have committed during this pull, leaving amounts of two scales. It
  // restamps the user's row and every row that it scales, so a further pull replaces them all.
  const digitsSeen = new Set(pages.map((page) => page.minorDigits));
  if (state.cursors.users) digitsSeen.add(getUser(state.confirmed).minorDigits);
  return digitsSeen.size > 1 ? pullChanges(api, pulled) : pulled;
}
