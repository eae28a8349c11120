import { getMonthRange, type Month } from '../calendar/month';
import { getOrInsert, memoizeByIdentity } from '../collections/maps';
import type { Steps } from '../collections/steps';
import type { Ledger } from '../ledger/ledger';
import type { Expense } from '../records/schema';
import { normalizeText } from '../text/text';
import { listExpensesByMonth } from './queries';

/** The normalized merchant and note of each expense, at the same index. */
const getSearchIndex = memoizeByIdentity((expenses: readonly Expense[]): string[] => {
  const textsByMerchant = new Map<string | null, string>();
  return expenses.map(({ merchant, note }) => {
    const merchantText = getOrInsert(textsByMerchant, merchant, () =>
      normalizeText(merchant ?? ''),
    );
    return note === null ? merchantText : `${merchantText} ${normalizeText(note)}`;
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

/** Builds the search index of every month, one month a step. */
export function* prepareSearch(ledger: Ledger): Steps<void> {
  for (const month of ledger.tables.expenses.keys()) {
    listExpensesByMonth(ledger, getMonthRange(month as Month, 1)).forEach(getSearchIndex);
    yield;
  }
}
