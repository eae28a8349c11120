import { type Day } from '../calendar/day';
import { addToTotal } from '../collections/maps';
import { forEachInSteps, type Steps } from '../collections/steps';
import { getUser, type Ledger } from '../ledger/ledger';
import { getMaxRecordedDay } from '../records/fields';
import type { SkippedRecord, Statement } from '../statements/statement';
import { convertAmount } from './convertAmount';
import { createBankRowDescriber } from './describeBankRows';
import { ExportRowReader } from './ExportRowReader';
import { readHistory } from './history';
import { flagLikelyMatches } from './likelyMatches';
import type { ImportPlan, OmissionReason, PlannedRow } from './plan';
import { createRowIdFactory } from './rowIds';

export interface PlanOptions {
  accountName: string;
  /** The currency of the rows for which the file states none. */
  currency: string;
  /** Exchange rates into the account's currency, by ISO 4217 code. */
  rates: Readonly<Record<string, string>>;
  today: Day;
}

/** Decides what each row of a statement becomes. */
export function* planImport(
  ledger: Ledger,
  statement: Statement,
  options: PlanOptions,
): Steps<ImportPlan> {
  const user = getUser(ledger);
  const lastAllowedDay = getMaxRecordedDay(options.today);
  const history = yield* readHistory(ledger);
  const exportReader =
    statement.table.format === 'export' ? new ExportRowReader(ledger, statement) : null;
  const describeRow =
    exportReader?.describeRow ?? (yield* createBankRowDescriber(ledger, history, statement.rows));
  const createRowId = createRowIdFactory(options.accountName);

  const rows: PlannedRow[] = [];
  const omitted: SkippedRecord<OmissionReason>[] = [...statement.skipped];
  const foreignRowCounts = new Map<string, number>();
  const fileIds = new Set<string>();

  yield* forEachInSteps(statement.rows, (row) => {
    const { record, date } = row;
    const id = exportReader?.claimId(row) ?? createRowId(row);
    fileIds.add(id);
    if (history.ids.has(id)) return omitted.push({ record, reason: 'duplicate' });
    if (date > lastAllowedDay) return omitted.push({ record, reason: 'future' });

    const currency = row.currency ?? options.currency;
    if (currency !== user.currency) addToTotal(foreignRowCounts, currency, 1);
    const converted = convertAmount(row.amount, currency, options.rates[currency], user);
    if (typeof converted === 'string') return omitted.push({ record, reason: converted });

    const description = describeRow(row);
    const extras = { ...description.extras, ...converted.extras };
    return rows.push({
      id,
      record,
      date,
      amountMinor: converted.amountMinor,
      ...description,
      extras,
    });
  });
  yield* flagLikelyMatches(ledger, rows, options.accountName, fileIds);

  const newParents = exportReader?.newParents ?? new Map();
  return { rows, omitted, foreignRowCounts, newParents, minorDigits: user.minorDigits };
}
