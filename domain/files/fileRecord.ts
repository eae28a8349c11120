import { getFieldValue } from '../records/rows';
import { type Attachment, TABLE_METADATA, type VehicleDocument } from '../records/schema';
import type { TableName } from '../records/tableNames';

export const FILE_TABLES = ['vehicle-documents', 'attachments'] as const;
export type FileTable = (typeof FILE_TABLES)[number];

/** `storageKey` is absent until the server has stored the content. */
type FileRow<Row> = Omit<Row, 'storageKey'> & { storageKey?: string };

/** A row that has a file, with its table. */
export type FileRecord =
  | { table: 'vehicle-documents'; row: FileRow<VehicleDocument> }
  | { table: 'attachments'; row: FileRow<Attachment> };

export type AttachmentParent =
  { expenseId: string } | { eventId: string } | { timelineEntryId: string };

export function isFileTable(table: TableName): table is FileTable {
  return FILE_TABLES.includes(table as FileTable);
}

/** The one link that is set in `values`, which is a row of `table` or only its link fields. */
export function getParentLink(
  table: FileTable,
  values: object,
): { field: string; table: TableName; id: string } {
  for (const { field, parent } of TABLE_METADATA[table].links) {
    const id = getFieldValue(values, field);
    if (typeof id === 'string') return { field, table: parent, id };
  }
  throw new Error(`values must set one link of ${table}`);
}
