import { type Day, MILLISECONDS_PER_DAY } from '../calendar/day';
import { getOrInsert } from '../collections/maps';
import { forEachInSteps, type Steps } from '../collections/steps';
import { type Ledger, listRows } from '../ledger/ledger';
import type { Expense, Income } from '../records/schema';
import { normalizeText } from '../text/text';
import { getStatementAmount, type LikelyMatch, type PlannedRow } from './plan';

/** A typed date minus the bank's, nearest first. A bank books a purchase up to four days late. */
const DAY_OFFSETS = [0, -1, 1, -2, -3, -4];

interface Candidate extends LikelyMatch {
  amount: number;
  /** A foreign row matches on this, as `amount` depends on the rate that the user gave. */
  foreignAmountMinor: number;
  foreignCurrency: string | null;
  isImported: boolean;
  isMatched: boolean;
}

function getForeignAmountKey(row: PlannedRow['extras'], sign: number): string | null {
  return row.foreignAmountMinor ? `${sign * row.foreignAmountMinor}${row.foreignCurrency}` : null;
}

/** The typed rows, and those that another file of this account brought. A split counts whole. */
function* listCandidates(
  ledger: Ledger,
  accountName: string,
  fileIds: ReadonlySet<string>,
): Steps<Candidate[]> {
  const accountImportIds = new Set(
    listRows(ledger, 'imports')
      .filter((other) => normalizeText(other.accountName) === normalizeText(accountName))
      .map(({ id }) => id),
  );
  const candidates = new Map<string, Candidate>();

  function addCandidate(row: Expense | Income): void {
    const isImported = row.importId !== null;
    if (row.importId !== null && !accountImportIds.has(row.importId)) return;
    const isExpense = 'kind' in row;
    const amount = isExpense ? getStatementAmount(row) : row.amountMinor;
    const candidate = getOrInsert(candidates, (isExpense && row.splitId) || row.id, () => ({
      date: row.date,
      name: isExpense ? row.merchant : row.source,
      amount: 0,
      foreignAmountMinor: 0,
      foreignCurrency: isExpense ? row.foreignCurrency : null,
      isImported,
      isMatched: false,
    }));
    candidate.amount += amount;
    if (isExpense) candidate.foreignAmountMinor += row.foreignAmountMinor ?? 0;
    candidate.isMatched ||= fileIds.has(row.id);
  }

  yield* forEachInSteps(listRows(ledger, 'expenses'), addCandidate);
  yield* forEachInSteps(listRows(ledger, 'incomes'), addCandidate);
  return [...candidates.values()].filter(({ isMatched }) => !isMatched);
}

/**
 * Sets the `reviewFlag` of each row that probably repeats one in the ledger, pairing them one to one.
 * @param fileIds The ids of all of the file's rows, including those already imported.
 */
export function* flagLikelyMatches(
  ledger: Ledger,
  rows: readonly PlannedRow[],
  accountName: string,
  fileIds: ReadonlySet<string>,
): Steps<void> {
  const dayNumbers = new Map<Day, number>();
  const getDayNumber = (day: Day): number =>
    getOrInsert(dayNumbers, day, () => Date.parse(day) / MILLISECONDS_PER_DAY);

  const index = new Map<number | string, Map<number, Candidate[]>>();
  yield* forEachInSteps(yield* listCandidates(ledger, accountName, fileIds), (candidate) => {
    const foreignAmountKey = getForeignAmountKey(candidate, Math.sign(candidate.amount));
    for (const amount of [candidate.amount, foreignAmountKey]) {
      if (amount === null) continue;
      const candidatesByDay = getOrInsert(index, amount, () => new Map());
      getOrInsert(candidatesByDay, getDayNumber(candidate.date), () => []).push(candidate);
    }
  });
  if (index.size === 0) return;

  const unmatched = new Map<PlannedRow, Map<number, Candidate[]>>();
  yield* forEachInSteps(rows, (row) => {
    const amount = getStatementAmount(row);
    const candidatesByDay =
      index.get(getForeignAmountKey(row.extras, Math.sign(amount)) ?? amount) ?? index.get(amount);
    if (candidatesByDay) unmatched.set(row, candidatesByDay);
  });

  for (const offset of DAY_OFFSETS) {
    yield* forEachInSteps(unmatched, ([row, candidatesByDay]) => {
      const match = candidatesByDay
        .get(getDayNumber(row.date) + offset)
        ?.find(({ isMatched, isImported }) => !isMatched && (offset === 0 || !isImported));
      if (!match) return;
      match.isMatched = true;
      row.reviewFlag = { date: match.date, name: match.name };
      unmatched.delete(row);
    });
  }
}
