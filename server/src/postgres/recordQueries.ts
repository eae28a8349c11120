/** The SQL of the synced tables. A selected row is `syncedAt`, `isDeleted`, then `getFields`. */
import { TABLE_METADATA } from '@waypurse/domain/records/schema';
import type { TableName } from '@waypurse/domain/records/tableNames';
import { type SQL, sql, type SQLChunk } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import { getColumn, RECORD_TABLES, type RecordTable } from './recordTables';
import { accounts, tombstones } from './schema/accounts';

/** Where one account's live rows, or its tombstones, of one table are stored. */
export interface RowSource {
  table: RecordTable;
  /** The fields that it stores for each row. */
  fields: string[];
  /** The values of the primary key's columns before `id`. */
  keyPrefix: Record<string, SQL>;
  selection: SQL;
}

const USER_ID = sql`${sql.placeholder('userId')}::uuid`;
const SYNCED_AT = sql`${sql.placeholder('syncedAt')}::timestamptz`;

function joinList(items: SQLChunk[]): SQL {
  return sql.join(items, sql`, `);
}

function getColumnName(field: string): SQLChunk {
  return sql.identifier(toSnakeCase(field));
}

function getColumnType(table: RecordTable, field: string): SQL {
  return sql.raw(getColumn(table, field).getSQLType());
}

function getFields(name: TableName): string[] {
  return Object.keys(TABLE_METADATA[name].defaults);
}

export function defineLiveSource(name: TableName): RowSource {
  const table = RECORD_TABLES[name];
  const fields = getFields(name);
  const columns = fields.map((field) => getColumn(table, field));
  const selection = sql`${table.syncedAt}, false, ${joinList(columns)}`;
  return { table, fields, keyPrefix: { userId: USER_ID }, selection };
}

export function defineTombstoneSource(name: TableName): RowSource {
  const fields = ['id', 'updatedAt'];
  const columns = getFields(name).map((field) =>
    fields.includes(field)
      ? getColumn(tombstones, field)
      : sql`null::${getColumnType(RECORD_TABLES[name], field)}`,
  );
  const selection = sql`${tombstones.syncedAt}, true, ${joinList(columns)}`;
  const keyPrefix = { userId: USER_ID, tableName: sql`${name}::text` };
  return { table: tombstones, fields, keyPrefix, selection };
}

function buildOwnerFilter({ table, keyPrefix }: RowSource): SQL {
  const conditions = Object.entries(keyPrefix).map(
    ([field, value]) => sql`${getColumn(table, field)} = ${value}`,
  );
  return sql.join(conditions, sql` and `);
}

/**
 * Selects the rows whose `field` is in the placeholder `ids`. `offset 0` forces one index probe
 * for each id. With `= any`, the planner can instead filter all of the account's rows.
 */
export function buildLookup(source: RowSource, field: string, selection = source.selection): SQL {
  return sql`
    select found.* from unnest(${sql.placeholder('ids')}::uuid[]) as requested(id), lateral (
      select ${selection} from ${source.table}
      where ${buildOwnerFilter(source)} and ${getColumn(source.table, field)} = requested.id
      offset 0
    ) as found`;
}

export function buildUnion(queries: SQL[]): SQL {
  return sql.join(
    queries.map((query) => sql`(${query})`),
    sql` union all `,
  );
}

/** Selects up to `limit` rows after the position that the placeholders `syncedAt` and `id` give. */
export function buildPageQuery(sources: RowSource[]): SQL {
  const orderAndLimit = sql`order by synced_at, id limit ${sql.placeholder('limit')}`;
  const branches = sources.map(
    (source) => sql`
      select ${source.selection} from ${source.table}
      where ${buildOwnerFilter(source)} and synced_at >= ${SYNCED_AT}
        and (synced_at, id) > (${SYNCED_AT}, ${sql.placeholder('id')}::uuid)
      ${orderAndLimit}`,
  );
  return sql`${buildUnion(branches)} ${orderAndLimit}`;
}

function buildStampUpdate(name: TableName): SQL {
  const stamp = sql`jsonb_build_object(${name}::text, ${sql.placeholder('syncedAt')}::text)`;
  return sql`update ${accounts} set table_stamps = table_stamps || ${stamp} where id = ${USER_ID}`;
}

/**
 * Upserts rows into `target`, deletes their `ids` from `opposite`, and stamps the table. Each
 * field's placeholder is an array with one value for each row.
 */
export function buildUpsert(name: TableName, target: RowSource, opposite: RowSource): SQL {
  const { table, fields, keyPrefix } = target;
  const prefixColumns = joinList(Object.keys(keyPrefix).map(getColumnName));
  const arrays = fields.map(
    (field) => sql`${sql.placeholder(field)}::${getColumnType(table, field)}[]`,
  );
  const assignments = ['syncedAt', ...fields]
    .filter((field) => field !== 'id')
    .map((field) => sql`${getColumnName(field)} = excluded.${getColumnName(field)}`);
  return sql`
    with stamped as (${buildStampUpdate(name)}), replaced as (
      delete from ${opposite.table} where ctid = any(array(${buildLookup(opposite, 'id', sql`ctid`)}))
    )
    insert into ${table} (${prefixColumns}, synced_at, ${joinList(fields.map(getColumnName))})
    select ${joinList(Object.values(keyPrefix))}, ${SYNCED_AT}, * from unnest(${joinList(arrays)})
    on conflict (${prefixColumns}, id) do update set ${joinList(assignments)}`;
}

/** Multiplies a table's amounts by the placeholder `factor`, and stamps what it changes. */
export function buildScaleUpdate(name: TableName): SQL {
  const columns = TABLE_METADATA[name].moneyFields.map(getColumnName);
  const assignments = columns.map(
    (column) => sql`${column} = ${column} * ${sql.placeholder('factor')}`,
  );
  return sql`
    with scaled as (
      update ${RECORD_TABLES[name]} set synced_at = ${SYNCED_AT}, ${joinList(assignments)}
      where user_id = ${USER_ID} and num_nonnulls(${joinList(columns)}) > 0
      returning 1
    )
    ${buildStampUpdate(name)} and exists (select from scaled)`;
}
