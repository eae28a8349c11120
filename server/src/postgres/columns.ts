import type { Day } from '@waypurse/domain/calendar/day';
import { type Instant, toInstant } from '@waypurse/domain/calendar/instant';
import { TABLE_METADATA } from '@waypurse/domain/records/schema';
import type { TableName } from '@waypurse/domain/records/tableNames';
import { isNotNull } from 'drizzle-orm';
import {
  customType,
  type ExtraConfigColumn,
  index,
  type PgTableExtraConfigValue,
  primaryKey,
  uuid,
} from 'drizzle-orm/pg-core';

const UTC_SUFFIX = '+00';

/** Rearranges a UTC value, `2026-05-01 09:30:00.25+00`, because a `Date` for each is slow. */
export function parseTimestamp(text: string): Instant {
  if (!text.endsWith(UTC_SUFFIX)) return toInstant(Date.parse(text));
  const milliseconds = text.slice(20, -UTC_SUFFIX.length).padEnd(3, '0');
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z` as Instant;
}

export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: parseTimestamp,
});
export const day = customType<{ data: Day }>({ dataType: () => 'date' });
export const money = customType<{ data: number; driverData: string }>({
  dataType: () => 'bigint',
  fromDriver: Number,
});
export const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/**
 * The columns of every synced table. They have no foreign keys: the write rules maintain links
 * under the account's lock, and a check for each row would slow bulk writes.
 */
export const RECORD_COLUMNS = {
  userId: uuid().notNull(),
  id: uuid().notNull(),
  updatedAt: instant().notNull(),
  syncedAt: instant().notNull(),
};

type IndexColumns = Record<keyof typeof RECORD_COLUMNS, ExtraConfigColumn>;

/**
 * The primary key, the pull index, and an index for each link and each of `lookupFields`.
 * Secondary indexes are partial, so that stale statistics cannot make the planner choose one of
 * them for a lookup by id, and scan the whole account.
 */
export function defineIndexes(
  table: TableName,
  lookupFields: string[] = [],
): (columns: IndexColumns) => PgTableExtraConfigValue[] {
  const indexedFields = [...TABLE_METADATA[table].links.map(({ field }) => field), ...lookupFields];
  return (columns) => [
    primaryKey({ columns: [columns.userId, columns.id] }),
    index().on(columns.userId, columns.syncedAt, columns.id).where(isNotNull(columns.syncedAt)),
    ...Object.entries(columns)
      .filter(([field]) => indexedFields.includes(field))
      .map(([, column]) => index().on(columns.userId, column).where(isNotNull(column))),
  ];
}
