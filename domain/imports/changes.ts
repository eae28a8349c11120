import { groupBy } from '../collections/maps';
import { mapInSteps, type Steps } from '../collections/steps';
import { findRow, findRows, getUser, type Ledger } from '../ledger/ledger';
import { scaleAmount } from '../money/amount';
import { MAX_NAME_LENGTH } from '../records/fields';
import type { StatementImport } from '../records/schema';
import { sumRows } from '../statements/totals';
import { type Change, createRow, deleteRow, updateRow } from '../writes/changes';
import type { ImportDraft } from './draft';
import { getStatementAmount, type ImportPlan, type PlannedRow } from './plan';
import { type ReviewEdits, getCategoryId, getKind, isIncluded } from './review';
import { findAccountSuffix, getLayoutKey, listImports, serializeLayout } from './savedLayout';
import { toStorableText } from './storableText';

const MILE_CURRENCIES = ['GBP', 'USD'];

function buildImportRow(importId: string, { file, choices }: ImportDraft): Change {
  return createRow('imports', importId, {
    fileName: toStorableText(file.name, MAX_NAME_LENGTH) ?? 'Statement',
    accountName: choices.accountName,
  });
}

/** The job's last change, so that other phones can tell when all of its rows have arrived. */
function buildLayoutChange(importId: string, { file, choices, statement }: ImportDraft): Change {
  return updateRow('imports', importId, {
    layoutKey: getLayoutKey(file.table),
    layout: serializeLayout({
      ...statement.conventions,
      roles: choices.roles,
      currency: choices.currency,
      accountSuffix: findAccountSuffix(file.table),
    }),
  });
}

/** Creates the categories, events and vehicles that `rows` link to and the ledger lacks. */
function buildParents(
  plan: ImportPlan,
  rows: readonly PlannedRow[],
  edits: ReviewEdits,
  currency: string,
): Change[] {
  if (plan.newParents.size === 0) return [];
  const rowsByParentId = {
    categories: groupBy(rows, (row) => getCategoryId(row, edits)),
    events: groupBy(rows, (row) => row.extras.eventId),
    vehicles: groupBy(rows, (row) => row.extras.vehicleId),
  };
  return [...plan.newParents].flatMap(([id, { table, name }]) => {
    const { firstDate, lastDate } = sumRows(
      rowsByParentId[table].get(id) ?? [],
      getStatementAmount,
    );
    if (firstDate === null) return [];
    if (table === 'categories') return createRow(table, id, { name, icon: 'tag' });
    if (table === 'vehicles') {
      return createRow(table, id, {
        name,
        odometerUnit: MILE_CURRENCIES.includes(currency) ? 'mi' : 'km',
      });
    }
    return createRow(table, id, {
      name,
      type: 'custom',
      startDate: firstDate,
      endDate: lastDate,
      budgetMinor: 0,
    });
  });
}

/** The job that saves the ticked rows of a draft, beneath a new row of `imports`. */
export function* buildImportChanges(
  ledger: Ledger,
  draft: ImportDraft & { plan: ImportPlan },
  edits: ReviewEdits,
  importId: string,
): Steps<Change[]> {
  const { plan } = draft;
  const { minorDigits, currency } = getUser(ledger);
  const rows = plan.rows.filter((row) => isIncluded(row, edits));
  yield;
  const rowChanges = yield* mapInSteps(rows, (row) => {
    const { id, date, merchant, note } = row;
    // Another phone may have raised the account's decimals since the plan was made.
    const amountMinor = scaleAmount(row.amountMinor, plan.minorDigits, minorDigits);
    const kind = getKind(row, edits);
    if (kind === 'income')
      return createRow('incomes', id, { amountMinor, date, note, importId, source: merchant });
    const categoryId = getCategoryId(row, edits);
    return createRow('expenses', id, {
      amountMinor,
      date,
      note,
      importId,
      kind,
      merchant,
      categoryId,
      ...row.extras,
    });
  });
  return [buildImportRow(importId, draft), ...buildParents(plan, rows, edits, currency)].concat(
    rowChanges,
    buildLayoutChange(importId, draft),
  );
}

function isFullySynced({ layoutKey }: StatementImport): boolean {
  return layoutKey !== null;
}

export function countImportedRows(ledger: Ledger, importId: string): number {
  return (
    findRows(ledger, 'expenses', 'importId', importId).length +
    findRows(ledger, 'incomes', 'importId', importId).length
  );
}

/** Newest first, without one that was undone while its rows were still arriving. */
export function listPastImports(ledger: Ledger): StatementImport[] {
  return listImports(ledger).filter(
    (pastImport) => isFullySynced(pastImport) || countImportedRows(ledger, pastImport.id) > 0,
  );
}

/**
 * Deleting the import's own row detaches the rows that are left. So it goes last, and it stays if
 * another phone has yet to send some, which can then be undone in turn.
 */
export function buildUndoChanges(ledger: Ledger, importId: string): Change[] {
  const deletions = (['expenses', 'incomes'] as const).flatMap((table) =>
    findRows(ledger, table, 'importId', importId).map(({ id }) => deleteRow(table, id)),
  );
  const pastImport = findRow(ledger, 'imports', importId);
  return pastImport && isFullySynced(pastImport)
    ? [...deletions, deleteRow('imports', importId)]
    : deletions;
}
