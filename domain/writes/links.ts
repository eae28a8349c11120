import { advanceInstant, type Instant } from '../calendar/instant';
import { createTombstone, getFieldValue, isLiveRow } from '../records/rows';
import { type Row, type StoredRow, TABLE_METADATA } from '../records/schema';
import type { Link } from '../records/tableDefinition';
import { mapTables, TABLE_NAMES, type TableName } from '../records/tableNames';
import { RecordError } from '../records/validation';
import type { RecordReader, RecordSet } from './write';

const LINKS_BY_PARENT = mapTables((parent) =>
  TABLE_NAMES.flatMap((child) =>
    TABLE_METADATA[child].links
      .filter((link) => link.parent === parent)
      .map((link) => ({ child, ...link })),
  ),
);

/** Keeps `updatedAt`, so that losing a parent never beats a real edit from another phone. */
function detachRow(row: Row, link: Link & { field: string }): Row {
  return { ...row, [link.field]: link.onDelete === 'reassign' ? link.fallbackId : null };
}

/** Replaces a row with a tombstone, and applies `onDelete` to each row that links to it. */
export function deleteWithCascade(
  records: RecordSet,
  table: TableName,
  id: string,
  deletedAt: Instant,
): void {
  const previousUpdatedAt = records.getRow(table, id)?.updatedAt;
  records.putRow(table, createTombstone(id, advanceInstant(deletedAt, previousUpdatedAt)));
  for (const link of LINKS_BY_PARENT[table]) {
    for (const child of records.findRows(link.child, link.field, id)) {
      if (link.onDelete === 'cascade') deleteWithCascade(records, link.child, child.id, deletedAt);
      else records.putRow(link.child, detachRow(child, link));
    }
  }
}

/**
 * Returns `row` as it would be had it arrived before its missing parents were deleted.
 * @throws RecordError if it cannot exist without a parent that this account never had.
 */
export function resolveLinks(records: RecordReader, table: TableName, row: Row): StoredRow {
  let resolved = row;
  for (const link of TABLE_METADATA[table].links) {
    const parentId = getFieldValue(row, link.field);
    if (typeof parentId !== 'string') continue;
    const parent = records.getRow(link.parent, parentId);
    if (isLiveRow(parent)) continue;
    if (link.onDelete !== 'cascade') resolved = detachRow(resolved, link);
    else if (parent) return createTombstone(row.id, row.updatedAt);
    else throw new RecordError('not_found', { [link.field]: 'Doesn’t exist' });
  }
  return resolved;
}
