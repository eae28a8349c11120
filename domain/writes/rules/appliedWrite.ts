import { isLiveRow } from '../../records/rows';
import type { Row } from '../../records/schema';
import type { TableName } from '../../records/tableNames';
import type { RecordReader, Write } from '../write';

/** A write that won, with the live row that it replaced. */
export interface AppliedWrite<Table extends TableName = TableName> {
  write: Write;
  previous: Row<Table> | undefined;
}

/** The writes to `table`, each with its row as the action leaves it (undefined if deleted). */
export function selectWrites<Table extends TableName>(
  records: RecordReader,
  appliedWrites: readonly AppliedWrite[],
  table: Table,
): (AppliedWrite<Table> & { current: Row<Table> | undefined })[] {
  return appliedWrites
    .filter(({ write }) => write.table === table)
    .map((applied) => {
      const { write, previous } = applied as AppliedWrite<Table>;
      const stored = records.getRow(table, write.row.id);
      return { write, previous, current: isLiveRow(stored) ? stored : undefined };
    });
}
