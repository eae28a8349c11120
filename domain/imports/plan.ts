import type { Day } from '../calendar/day';
import type { Expense } from '../records/schema';
import { SKIP_REASON_LABELS } from '../statements/reasons';
import type { SkippedRecord } from '../statements/statement';
import type { TableRecord } from '../statements/table';

export type RowKind = Expense['kind'] | 'income';

/** The fields that only some expenses have. */
export type ExpenseExtras = Partial<
  Pick<
    Expense,
    | 'eventId'
    | 'vehicleId'
    | 'vehicleCostType'
    | 'splitId'
    | 'foreignAmountMinor'
    | 'foreignCurrency'
    | 'exchangeRate'
  >
>;

/** An expense or income that the ledger already has, and that a row probably repeats. */
export interface LikelyMatch {
  date: Day;
  name: string | null;
}

/** Why a row starts unticked. */
export type ReviewFlag = 'transfer' | 'repayment' | 'openingBalance' | LikelyMatch;

/** A statement row as it will be saved. */
export interface PlannedRow {
  id: string;
  record: TableRecord;
  kind: RowKind;
  date: Day;
  /** Positive, and in the account's currency. */
  amountMinor: number;
  merchant: string | null;
  note: string | null;
  categoryId: string;
  extras: ExpenseExtras;
  reviewFlag: ReviewFlag | null;
}

export type RowDescription = Omit<PlannedRow, 'id' | 'record' | 'date' | 'amountMinor'>;

export const OMISSION_LABELS = {
  ...SKIP_REASON_LABELS,
  duplicate: 'Already in Waypurse',
  needsRate: 'Needs an exchange rate',
  outOfRange: 'Its amount is too large or too small to save',
  tooPrecise: 'Its amount has more decimals than its currency',
  future: 'Its date is more than a year from today',
};
export type OmissionReason = keyof typeof OMISSION_LABELS;

/** A category, event or vehicle that an export names and the ledger lacks. */
export interface NewParent {
  table: 'categories' | 'events' | 'vehicles';
  name: string;
}

export interface ImportPlan {
  rows: readonly PlannedRow[];
  /** The records that cannot be ticked. */
  omitted: readonly SkippedRecord<OmissionReason>[];
  /** The number of new rows in each currency other than the account's. */
  foreignRowCounts: ReadonlyMap<string, number>;
  newParents: ReadonlyMap<string, NewParent>;
  /** The decimals of each `amountMinor`. */
  minorDigits: number;
}

/** Negative for money out, as on a statement. */
export function getStatementAmount(row: Pick<PlannedRow, 'kind' | 'amountMinor'>): number {
  return row.kind === 'expense' ? -row.amountMinor : row.amountMinor;
}
