import type { Instant } from '@waypurse/domain/calendar/instant';
import { splitIntoChunks } from '@waypurse/domain/collections/arrays';
import { getOrInsert } from '@waypurse/domain/collections/maps';
import {
  createTombstone,
  getFieldValue,
  isLiveRow,
  isTombstone,
} from '@waypurse/domain/records/rows';
import { type Row, type StoredRow, TABLE_METADATA } from '@waypurse/domain/records/schema';
import { mapTables, type TableName } from '@waypurse/domain/records/tableNames';
import type { SQL } from 'drizzle-orm';

import type { PagePosition, SyncedRow } from '../store/store';
import type { Connection } from './connection';
import * as queries from './recordQueries';
import { Statement } from './Statement';

/** The connection on which a query runs, and the account to which it is restricted. */
export interface AccountScope {
  connection: Connection;
  userId: string;
}

// The statements are pipelined, so PostgreSQL executes one while the next is serialized.
const ROWS_PER_UPSERT = 250;

/** A column of nulls is sent empty, because `unnest` pads a shorter array with nulls. */
function listColumnValues(rows: StoredRow[], field: string): unknown[] {
  const values = rows.map((row) => getFieldValue(row, field));
  return values.every((value) => value === null) ? [] : values;
}

/** Reads and writes the live rows and the tombstones of one synced table. */
class TableGateway {
  private readonly statements = new Map<string, Statement>();
  private readonly liveSource: queries.RowSource;
  private readonly tombstoneSource: queries.RowSource;

  constructor(private readonly table: TableName) {
    this.liveSource = queries.defineLiveSource(table);
    this.tombstoneSource = queries.defineTombstoneSource(table);
  }

  getRows(scope: AccountScope, ids: string[]): Promise<SyncedRow[]> {
    const statement = this.getStatement('get', () =>
      queries.buildUnion([
        queries.buildLookup(this.liveSource, 'id'),
        queries.buildLookup(this.tombstoneSource, 'id'),
      ]),
    );
    return this.selectRows(scope, statement, { ids });
  }

  findRows(scope: AccountScope, field: string, ids: string[]): Promise<SyncedRow[]> {
    const statement = this.getStatement(`find ${field}`, () =>
      queries.buildLookup(this.liveSource, field),
    );
    return this.selectRows(scope, statement, { ids });
  }

  readPage(scope: AccountScope, after: PagePosition, limit: number): Promise<SyncedRow[]> {
    const statement = this.getStatement('page', () =>
      queries.buildPageQuery([this.liveSource, this.tombstoneSource]),
    );
    return this.selectRows(scope, statement, { ...after, limit });
  }

  async putRows(scope: AccountScope, rows: StoredRow[], syncedAt: Instant): Promise<void> {
    await this.upsertRows(scope, this.liveSource, rows.filter(isLiveRow), syncedAt);
    await this.upsertRows(scope, this.tombstoneSource, rows.filter(isTombstone), syncedAt);
  }

  async scaleAmounts(
    { connection, userId }: AccountScope,
    factor: number,
    syncedAt: Instant,
  ): Promise<void> {
    if (TABLE_METADATA[this.table].moneyFields.length === 0) return;
    const statement = this.getStatement('scale', () => queries.buildScaleUpdate(this.table));
    await statement.execute(connection, { userId, factor, syncedAt });
  }

  private async upsertRows(
    { connection, userId }: AccountScope,
    target: queries.RowSource,
    rows: StoredRow[],
    syncedAt: Instant,
  ): Promise<void> {
    if (rows.length === 0) return;
    const isLive = target === this.liveSource;
    const statement = this.getStatement(isLive ? 'put' : 'delete', () =>
      queries.buildUpsert(this.table, target, isLive ? this.tombstoneSource : this.liveSource),
    );
    const upserts = splitIntoChunks(rows, ROWS_PER_UPSERT).map((chunk) => {
      const arrays = Object.fromEntries(
        target.fields.map((field) => [field, listColumnValues(chunk, field)]),
      );
      return statement.execute(connection, { userId, syncedAt, ids: arrays.id, ...arrays });
    });
    await Promise.all(upserts);
  }

  private async selectRows(
    { connection, userId }: AccountScope,
    statement: Statement,
    placeholders: Record<string, unknown>,
  ): Promise<SyncedRow[]> {
    const results = await statement.execute(connection, { userId, ...placeholders });
    return results.map((columnValues) => this.decodeRow(columnValues));
  }

  private decodeRow(columnValues: unknown[]): SyncedRow {
    const [syncedAt, isDeleted] = columnValues as [Instant, boolean];
    const fieldOffset = columnValues.length - this.liveSource.fields.length;
    const values: Record<string, unknown> = { ...TABLE_METADATA[this.table].defaults };
    this.liveSource.fields.forEach((field, index) => {
      values[field] = columnValues[fieldOffset + index];
    });
    const row = values as Row;
    return { row: isDeleted ? createTombstone(row.id, row.updatedAt) : row, syncedAt };
  }

  private getStatement(key: string, buildQuery: () => SQL): Statement {
    return getOrInsert(this.statements, key, () => new Statement(buildQuery()));
  }
}

export const TABLE_GATEWAYS = mapTables((table) => new TableGateway(table));
