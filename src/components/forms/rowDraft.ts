import { getFieldValue } from '@waypurse/domain/records/rows';
import { type FieldValues, type Row, TABLE_METADATA } from '@waypurse/domain/records/schema';
import type { TableName } from '@waypurse/domain/records/tableNames';

/** A row in an editor, where any field may still be blank. */
export type RowDraft<Table extends TableName> = {
  [Name in keyof Row<Table>]: Row<Table>[Name] | null;
};

/** The table's defaults, overlaid with each of `layers` in turn. An undefined value is skipped. */
export function createRowDraft<Table extends TableName>(
  table: Table,
  layers: (Partial<RowDraft<Table>> | undefined)[],
): RowDraft<Table> {
  const { defaults } = TABLE_METADATA[table];
  const draft: Record<string, unknown> = {};
  for (const name of Object.keys(defaults)) {
    const values = [defaults, ...layers].map((layer) => getFieldValue(layer ?? {}, name));
    draft[name] = values.findLast((value) => value !== undefined) ?? null;
  }
  return draft as RowDraft<Table>;
}

/** The entries of `values` that differ from `original`. */
export function pickChangedValues(values: object, original: object): FieldValues {
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => value !== getFieldValue(original, name)),
  );
}
