import type { ChangesResponse, PackedPage, PageMetadata } from '@waypurse/domain/api/contract';
import { type Instant, parseInstant, toInstant } from '@waypurse/domain/calendar/instant';
import * as field from '@waypurse/domain/records/fields';
import { packRows } from '@waypurse/domain/records/packing';
import { isLiveRow, isTombstone } from '@waypurse/domain/records/rows';
import { mapTables, type TableName } from '@waypurse/domain/records/tableNames';

import { createFieldError } from '../http/ApiError';
import type { AppParts } from '../parts';
import type { PagePosition, SyncedRow } from '../store/store';
import { toWireRow, type WireRow } from './wireRow';

export interface PageQuery {
  since?: Instant | null;
  /** Takes precedence over `since`. */
  cursor?: string | null;
}

const CURSOR_SEPARATOR = '_';
export const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

function formatCursor({ row, syncedAt }: SyncedRow): string {
  return `${syncedAt}${CURSOR_SEPARATOR}${row.id}`;
}

function parsePosition({ since, cursor }: PageQuery): PagePosition {
  if (!cursor) return { syncedAt: since ?? toInstant(0), id: MAX_UUID };
  const [stamp = '', id = ''] = cursor.split(CURSOR_SEPARATOR);
  const syncedAt = parseInstant(stamp);
  if (syncedAt && field.id.isValidSync(id)) return { syncedAt, id };
  throw createFieldError('cursor', 'Must be the cursor of the previous page');
}

export class PullService {
  constructor(private readonly parts: Pick<AppParts, 'store' | 'limits'>) {}

  async getChanges(userId: string): Promise<ChangesResponse> {
    const { tableStamps } = await this.parts.store.records.getSyncState(userId);
    return mapTables((table) => tableStamps[table] ?? null);
  }

  async getPage(
    userId: string,
    table: TableName,
    query: PageQuery,
  ): Promise<PageMetadata & { rows: WireRow[] }> {
    const { syncedRows, ...metadata } = await this.readPage(userId, table, query);
    return { rows: syncedRows.map((synced) => toWireRow(userId, synced)), ...metadata };
  }

  async getPackedPage(userId: string, table: TableName, query: PageQuery): Promise<PackedPage> {
    const { syncedRows, ...metadata } = await this.readPage(userId, table, query);
    const rows = syncedRows.map(({ row }) => row);
    const packedRows = packRows(table, rows.filter(isLiveRow));
    return { packedRows, tombstones: rows.filter(isTombstone), ...metadata };
  }

  private async readPage(
    userId: string,
    table: TableName,
    query: PageQuery,
  ): Promise<PageMetadata & { syncedRows: SyncedRow[] }> {
    const { store, limits } = this.parts;
    // The extra row shows whether another page follows.
    const page = await store.records.readPage(
      userId,
      table,
      parsePosition(query),
      limits.pageRowCount + 1,
    );
    const syncedRows = page.rows.slice(0, limits.pageRowCount);
    const lastRow = syncedRows.at(-1);
    const cursor = lastRow && page.rows.length > syncedRows.length ? formatCursor(lastRow) : null;
    const since = cursor ? null : (page.tableStamps[table] ?? null);
    return { syncedRows, cursor, since, minorDigits: page.minorDigits };
  }
}
