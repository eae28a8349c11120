import { getOrInsert } from '../collections/maps';
import { getFieldValue, isLiveRow } from '../records/rows';
import type { Row, StoredRow } from '../records/schema';
import type { TableName } from '../records/tableNames';
import type { RecordReader, RecordSet } from './write';

/** Buffers changed rows over `base`, which it never modifies. Discarding it is a rollback. */
export class RecordOverlay implements RecordSet {
  readonly changedRows = new Map<TableName, Map<string, StoredRow>>();

  constructor(private readonly base: RecordReader) {}

  getRow<Table extends TableName>(table: Table, id: string): StoredRow<Table> | undefined {
    const changed = this.changedRows.get(table)?.get(id) as StoredRow<Table> | undefined;
    return changed ?? this.base.getRow(table, id);
  }

  findRows<Table extends TableName>(table: Table, field: string, value: string): Row<Table>[] {
    const baseRows = this.base.findRows(table, field, value);
    const changed = this.changedRows.get(table) as Map<string, StoredRow<Table>> | undefined;
    if (!changed) return baseRows;
    const rows = baseRows.filter((row) => !changed.has(row.id));
    for (const row of changed.values()) {
      if (isLiveRow(row) && getFieldValue(row, field) === value) rows.push(row);
    }
    return rows;
  }

  putRow(table: TableName, row: StoredRow): void {
    getOrInsert(this.changedRows, table, () => new Map()).set(row.id, row);
  }

  commitTo(target: RecordSet): void {
    for (const [table, rows] of this.changedRows) {
      for (const row of rows.values()) target.putRow(table, row);
    }
  }
}
