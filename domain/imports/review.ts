import { isUnreadable } from '../statements/reasons';
import type { SkippedRecord } from '../statements/statement';
import { countRows, type StatementTotals, sumRows } from '../statements/totals';
import {
  getStatementAmount,
  type ImportPlan,
  type OmissionReason,
  type PlannedRow,
  type RowKind,
} from './plan';

/** The user's changes to a plan. They are keyed by id or name, so they outlast a new plan. */
export interface ReviewEdits {
  isIncludedById: ReadonlyMap<string, boolean>;
  inflowKindById: ReadonlyMap<string, Exclude<RowKind, 'expense'>>;
  /** By merchant, or by id for a row that has none. */
  categoryIdByKey: ReadonlyMap<string, string>;
}

export const NO_EDITS: ReviewEdits = {
  isIncludedById: new Map(),
  inflowKindById: new Map(),
  categoryIdByKey: new Map(),
};

export type ReviewFilter = 'all' | 'flagged' | 'excluded';
export type ReviewItem = PlannedRow | SkippedRecord<OmissionReason>;

const UNSAVABLE_REASONS: readonly OmissionReason[] = ['outOfRange', 'tooPrecise', 'future'];

export function isIncluded(row: PlannedRow, edits: ReviewEdits): boolean {
  return edits.isIncludedById.get(row.id) ?? row.reviewFlag === null;
}

export function getKind(row: PlannedRow, edits: ReviewEdits): RowKind {
  return row.kind === 'expense' ? row.kind : (edits.inflowKindById.get(row.id) ?? row.kind);
}

export function getCategoryId(row: PlannedRow, edits: ReviewEdits): string {
  return edits.categoryIdByKey.get(row.merchant ?? row.id) ?? row.categoryId;
}

export function setIncluded(
  edits: ReviewEdits,
  rows: readonly PlannedRow[],
  value: boolean,
): ReviewEdits {
  const isIncludedById = new Map(edits.isIncludedById);
  for (const { id } of rows) isIncludedById.set(id, value);
  return { ...edits, isIncludedById };
}

export function setInflowKind(
  edits: ReviewEdits,
  row: PlannedRow,
  kind: Exclude<RowKind, 'expense'>,
): ReviewEdits {
  return { ...edits, inflowKindById: new Map(edits.inflowKindById).set(row.id, kind) };
}

/** Applies to every row of the same merchant. */
export function setCategoryId(
  edits: ReviewEdits,
  row: PlannedRow,
  categoryId: string,
): ReviewEdits {
  return {
    ...edits,
    categoryIdByKey: new Map(edits.categoryIdByKey).set(row.merchant ?? row.id, categoryId),
  };
}

export function sumIncludedRows(plan: ImportPlan, edits: ReviewEdits): StatementTotals {
  return sumRows(
    plan.rows.filter((row) => isIncluded(row, edits)),
    getStatementAmount,
  );
}

/** The records that will not be saved: the omitted ones, and the rows that are not included. */
export function countExcludedRecords(plan: ImportPlan, included: StatementTotals): number {
  return plan.omitted.length + plan.rows.length - countRows(included);
}

/** Whether the record may be a real transaction that cannot be saved as it is. */
export function isProblem(omission: SkippedRecord<OmissionReason>): boolean {
  return isUnreadable(omission) || UNSAVABLE_REASONS.includes(omission.reason);
}

/** Among the rows left out, problems come first, then those that can be ticked. */
export function listReviewItems(
  plan: ImportPlan,
  edits: ReviewEdits,
  filter: ReviewFilter,
): readonly ReviewItem[] {
  if (filter === 'all') return plan.rows;
  if (filter === 'flagged') return plan.rows.filter((row) => row.reviewFlag !== null);
  return [
    ...plan.omitted.filter(isProblem),
    ...plan.rows.filter((row) => !isIncluded(row, edits)),
    ...plan.omitted.filter((omission) => !isProblem(omission)),
  ];
}
