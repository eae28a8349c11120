import type { Day } from '../calendar/day';
import type { DecimalMark } from './cells/amounts';
import type { DateOrder } from './cells/dates';
import type { SkipReason } from './reasons';
import type { ColumnIndexes, ColumnRole, Table, TableRecord } from './table';

export const SPENDING_SIGNS = ['negative', 'positive'] as const;
export type SpendingSign = (typeof SPENDING_SIGNS)[number];

/** What holds for a whole file, and what the user is asked if the file cannot settle it. */
export interface Conventions {
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
  signConvention?: SpendingSign;
}

/** The user's answers and corrections. */
export interface Layout extends Conventions {
  /** Corrected roles by column index. Null ignores the column. */
  roles?: Record<number, ColumnRole | null>;
}

export interface RowText {
  /** The text that names the other party, as the bank wrote it. */
  party: string;
  details: string;
  category: string;
  type: string;
  /** The account or card, in a file that states one for each row. */
  account: string;
}

export interface StatementRow {
  text: RowText;
  record: TableRecord;
  date: Day;
  /** Has `AMOUNT_DIGITS` decimals in every currency. Money out is negative. */
  amount: number;
  /** Null unless the file states it. */
  currency: string | null;
}

export interface SkippedRecord<Reason = SkipReason> {
  record: TableRecord;
  reason: Reason;
}

export interface Question {
  topic: keyof Conventions;
  /** Rows of the file that the answer would change. */
  examples: { party: string; cell: string }[];
}

export interface Statement {
  table: Table;
  columns: ColumnIndexes;
  /** Provisional while `questions` is not empty. */
  rows: readonly StatementRow[];
  skipped: readonly SkippedRecord[];
  questions: readonly Question[];
  /** Those that were applied. One that makes no difference to this file is absent. */
  conventions: Conventions;
  /** The values of each convention that the file does not rule out. */
  validConventions: { [Topic in keyof Conventions]-?: readonly NonNullable<Conventions[Topic]>[] };
  /** What a shared symbol in the amounts, such as `$`, could stand for. */
  currencyCandidates: readonly string[];
}
