import type { Day } from '../calendar/day';
import type { Steps } from '../collections/steps';
import { getUser, type Ledger } from '../ledger/ledger';
import { findMissingRole, readStatement } from '../statements/readStatement';
import type { Layout, Statement } from '../statements/statement';
import { type ColumnRole, findRole, type Table } from '../statements/table';
import type { ImportPlan } from './plan';
import { planImport } from './planImport';
import { findSavedLayout } from './savedLayout';

export interface StatementFile {
  name: string;
  table: Table;
}

/** What the user has said about one file. */
export interface ImportChoices extends Layout {
  accountName: string;
  currency?: string;
  rates?: Readonly<Record<string, string>>;
}

/** An import that is not saved yet. */
export interface ImportDraft {
  file: StatementFile;
  choices: ImportChoices;
  statement: Statement;
  /** The currency of the rows that state none, or null if the user must be asked. */
  currency: string | null;
  /** Null while a column is missing or a question is open. */
  plan: ImportPlan | null;
}

/** Reads and plans a file, with the account's saved layout beneath the user's choices. */
export function* prepareDraft(
  ledger: Ledger,
  file: StatementFile,
  userChoices: ImportChoices,
  today: Day,
): Steps<ImportDraft> {
  const { accountName, rates = {} } = userChoices;
  const saved = findSavedLayout(ledger, file.table, accountName);
  const choices = { ...saved, ...userChoices };
  const statement = yield* readStatement(file.table, choices);

  const homeCurrency = getUser(ledger).currency;
  const { currencyCandidates, questions, columns } = statement;
  const canBeHome = currencyCandidates.length === 0 || currencyCandidates.includes(homeCurrency);
  const currency = choices.currency ?? (canBeHome ? homeCurrency : null);

  const isResolved = currency !== null && questions.length === 0 && !findMissingRole(columns);
  const plan = isResolved
    ? yield* planImport(ledger, statement, { accountName, currency, rates, today })
    : null;
  return { file, choices, statement, currency, plan };
}

/** The corrections that turn the table's detected roles into `roles`, which has one for each column. */
export function diffRoles(table: Table, roles: readonly (ColumnRole | null)[]): Layout['roles'] {
  return Object.fromEntries(
    [...roles.entries()].filter(([index, role]) => role !== findRole(table.columns, index)),
  );
}
