import { getMonthRange, type Month } from '../calendar/month';
import { getOrInsert, memoizeByIdentity } from '../collections/maps';
import type { Steps } from '../collections/steps';
import type { Ledger } from '../ledger/ledger';
import type { Expense } from '../records/schema';
import { normalizeText } from '../text/text';
import { listExpensesByMonth } from './queries';

const EXPENSES_PER_STEP = 1500;

/** The normalized merchant and note of each expense, at the same index. */
const getSearchIndex = memoizeByIdentity((expenses: readonly Expense[]): string[] => {
  const normalizedTexts = new Map<string, string>();
  const normalizeOnce = (text: string): string =>
    getOrInsert(normalizedTexts, text, () => normalizeText(text));

  return expenses.map(({ merchant, note }) => {
    const merchantText = normalizeOnce(merchant ?? '');
    return note === null ? merchantText : `${merchantText} ${normalizeOnce(note)}`;
  });
});

/** The expenses whose merchant or note contains every word of `query`, in their given order. */
export function searchExpenses(expenses: readonly Expense[], query: string): readonly Expense[] {
  const normalizedQuery = normalizeText(query);
  if (normalizedQuery === '') return expenses;
  const words = normalizedQuery.split(' ');
  const searchIndex = getSearchIndex(expenses);
  return expenses.filter((_, index) => words.every((word) => searchIndex[index]?.includes(word)));
}

/** Builds the search index of every month, yielding between batches so that the caller can pause. */
export function* prepareSearch(ledger: Ledger): Steps<void> {
  let batchSize = 0;
  for (const [month, shard] of ledger.tables.expenses) {
    listExpensesByMonth(ledger, getMonthRange(month as Month, 1)).forEach(getSearchIndex);
    batchSize += shard.size;
    if (batchSize >= EXPENSES_PER_STEP) {
      batchSize = 0;
      yield;
    }
  }
}
