import { getOrInsert, memoizeByIdentity } from '../collections/maps';
import type { Expense } from '../records/schema';
import { normalizeText } from '../text/text';

/** The normalized merchant and note of each expense, at the same index. */
export const getSearchIndex = memoizeByIdentity((expenses: readonly Expense[]): string[] => {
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
