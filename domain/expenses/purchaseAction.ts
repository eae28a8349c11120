import type { Expense, Row } from '../records/schema';
import type { Action, Write } from '../writes/write';
import { listSecondaryPartIds } from './purchases';

/** What was typed into the expense editor. An undefined field leaves what is stored as it is. */
export interface TypedPurchase {
  main: Expense;
  /** Every part, in entry order. A purchase that is no longer split has one. */
  parts?: Expense[];
  /** The odometer's. Null if it was cleared. */
  reading?: number | null;
}

function getReading({ op, row }: Write): number | null {
  return op === 'delete' ? null : (row as Row<'mileage-logs'>).reading;
}

/** The purchase that `action` saves, or null if it changes anything besides one purchase. */
export function parsePurchaseAction(action: Action): TypedPurchase | null {
  const [first] = action;
  if (first?.table !== 'expenses') return null;
  const mainId = first.row.id;
  const partIds = [mainId, ...listSecondaryPartIds(mainId)];
  const isReading = ({ table, row }: Write): boolean =>
    table === 'mileage-logs' && row.id === mainId;
  const readingWrite = action.findLast(isReading);
  const otherWrites = action.filter((write) => !isReading(write));
  if (otherWrites.some(({ table }) => table !== 'expenses')) return null;

  // A later write to a row replaces an earlier one.
  const writesById = new Map(otherWrites.map((write) => [write.row.id, write]));
  // A save that splits or joins a purchase writes or deletes every id that a part can have.
  const hasEveryPart = partIds.every((id) => writesById.has(id));
  if (writesById.size !== (hasEveryPart ? partIds.length : 1)) return null;

  const parts = [...writesById.values()].flatMap(({ op, row }) =>
    op === 'delete' ? [] : (row as Expense),
  );
  const [main] = parts;
  if (main?.id !== mainId) return null;
  return {
    main,
    parts: hasEveryPart ? parts : undefined,
    reading: readingWrite && getReading(readingWrite),
  };
}
