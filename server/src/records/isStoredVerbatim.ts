import type { WireWrite } from '@waypurse/domain/api/contract';
import { groupBy } from '@waypurse/domain/collections/maps';
import { isLiveRow, omitDefaults } from '@waypurse/domain/records/rows';
import type { FieldValues } from '@waypurse/domain/records/schema';
import type { RecordOverlay } from '@waypurse/domain/writes/RecordOverlay';

function hasSameFields(left: FieldValues, right: FieldValues): boolean {
  const fields = Object.keys(left);
  return (
    fields.length === Object.keys(right).length &&
    fields.every((field) => left[field] === right[field])
  );
}

/** Whether replacing a row with each of `sentWrites`, in order, gives exactly `changedRows`. */
export function isStoredVerbatim(
  sentWrites: readonly WireWrite[],
  changedRows: RecordOverlay['changedRows'],
): boolean {
  if (sentWrites.some(({ op }) => op === 'delete')) return false;
  const writesByTable = groupBy(sentWrites, ({ table }) => table);
  if (writesByTable.size !== changedRows.size) return false;

  return [...writesByTable].every(([table, writes]) => {
    const sentRows = new Map(writes.map(({ row }) => [String(row.id), row]));
    const storedRows = changedRows.get(table);
    return (
      storedRows?.size === sentRows.size &&
      [...sentRows.values()].every((sent) => {
        const stored = storedRows.get(String(sent.id));
        return isLiveRow(stored) && hasSameFields(omitDefaults(table, stored), sent);
      })
    );
  });
}
