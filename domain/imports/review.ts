import { isUnreadable } from '../statements/reasons';
import type { SkippedRecord } from '../statements/statement';
import { sumRows, type Totals } from '../statements/totals';
import {
  getStatementAmount,
  type ImportPlan,
  type OmissionReason,
  type PlannedRow,
  type RowKind,
} from './plan';

/** The user's changes to a plan. They are keyed by id or name, so they outlast a new plan. */
export interface Edits {
  isIncludedById: ReadonlyMap<string, boolean>;
  inflowKindById: ReadonlyMap<string, Exclude<RowKind, 'expense'>>;
  /** By merchant, or by id for a row that has none. */
  categoryIdByKey: ReadonlyMap<string, string>;
}

export const NO_EDITS: Edits = {
  isIncludedById: new Map(),
  inflowKindById: new Map(),
  categoryIdByKey: new Map(),
};

export type ReviewFilter = 'all' | 'doubtful' | 'leftOut';
export type ReviewItem = PlannedRow | SkippedRecord<OmissionReason>;

const UNSAVABLE_REASONS: readonly OmissionReason[] = ['outOfRange', 'tooPrecise', 'future'];

export function isIncluded(row: PlannedRow, edits: Edits): boolean {
  return edits.isIncludedById.get(row.id) ?? row.doubt === null;
}

export function getKind(row: PlannedRow, edits: Edits): RowKind {
  return row.kind === 'expense' ? row.kind : (edits.inflowKindById.get(row.id) ?? row.kind);
}

export function getCategoryId(row: PlannedRow, edits: Edits): string {
  return edits.categoryIdByKey.get(row.merchant ?? row.id) ?? row.categoryId;
}

export function setIncluded(edits: Edits, rows: readonly PlannedRow[], value: boolean): Edits {
  const isIncludedById = new Map(edits.isIncludedById);
  for (const { id } of rows) isIncludedById.set(id, value);
  return { ...edits, isIncludedById };
}

export function setInflowKind(
  edits: Edits,
  row: PlannedRow,
  kind: Exclude<RowKind, 'expense'>,
): Edits {
  return { ...edits, inflowKindById: new Map(edits.inflowKindById).set(row.id, kind) };
}

/** Applies to every row of the same merchant. */
export function setCategoryId(edits: Edits, row: PlannedRow, categoryId: string): Edits {
  return {
    ...edits,
    categoryIdByKey: new Map(edits.categoryIdByKey).set(row.merchant ?? row.id, categoryId),
  };
}

export function sumIncludedRows(plan: ImportPlan, edits: Edits): Totals {
  return sumRows(
    plan.rows.filter((row) => isIncluded(row, edits)),
    getStatementAmount,
  );
}

/** Whether the record may be a real transaction that cannot be saved as it is. */
export function isProblem(omission: SkippedRecord<OmissionReason>): boolean {
  return isUnreadable(omission) || UNSAVABLE_REASONS.includes(omission.reason);
}

/** Among the rows left out, problems come first, then those that can be ticked. */
export function listReviewItems(
  plan: ImportPlan,
  edits: Edits,
  filter: ReviewFilter,
): readonly ReviewItem[] {
  if (filter === 'all') return plan.rows;
  if (filter === 'doubtful') return plan.rows.filter((row) => row.doubt !== null);
  return [
    ...plan.omitted.filter(isProblem),
    ...plan.rows.filter((row) => !isIncluded(row, edits)),
    ...plan.omitted.filter((omission) => !isProblem(omission)),
  ];
}
