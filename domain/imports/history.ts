import { findCategoryByName } from '../categories/queries';
import { addToTotal, getOrInsert } from '../collections/maps';
import { forEachInSteps, type Steps } from '../collections/steps';
import { findRow, type Ledger, listRows } from '../ledger/ledger';
import { OTHER_CATEGORY_ID } from '../records/defaultCategories';
import { normalizeText } from '../text/text';
import { findCategoryIdByWords } from './categoryWords';

/** What the ledger's expenses and incomes say about new rows. */
export interface LedgerHistory {
  /** The ids of both tables, as a row of money in may have been saved in either. */
  ids: ReadonlySet<string>;
  /** The number of expenses in each category, by normalized merchant name. */
  categoryCounts: ReadonlyMap<string, ReadonlyMap<string, number>>;
}

export function* readHistory(ledger: Ledger): Steps<LedgerHistory> {
  const ids = new Set(listRows(ledger, 'incomes').map(({ id }) => id));
  const categoryCounts = new Map<string, Map<string, number>>();
  const keysByMerchant = new Map<string, string>();
  yield* forEachInSteps(listRows(ledger, 'expenses'), ({ id, merchant, categoryId }) => {
    ids.add(id);
    if (merchant === null) return;
    const key = getOrInsert(keysByMerchant, merchant, () => normalizeText(merchant));
    addToTotal(
      getOrInsert(categoryCounts, key, () => new Map()),
      categoryId,
      1,
    );
  });
  return { ids, categoryCounts };
}

/** "Other" is the default category, so it says nothing about the user's choice. */
function findUsualCategoryId(history: LedgerHistory, merchant: string): string | undefined {
  return [...(history.categoryCounts.get(normalizeText(merchant)) ?? [])]
    .filter(([id]) => id !== OTHER_CATEGORY_ID)
    .sort(([, left], [, right]) => right - left)[0]?.[0];
}

/** Returns a function that chooses by the user's history, then the file's category, then words. */
export function createCategoryChooser(
  ledger: Ledger,
  history: LedgerHistory,
): (merchant: string, fileCategory: string) => string {
  const idsByFileCategory = new Map<string, string | null>();
  const idsByInput = new Map<string, string>();
  // The user may have deleted a default category.
  const findByWords = (text: string): string | undefined =>
    findRow(ledger, 'categories', findCategoryIdByWords(text))?.id;

  function findByFileCategory(path: string): string | null {
    const names = [path, ...path.split(/[:/>]/).reverse()];
    const category = names.map((name) => findCategoryByName(ledger, name)).find(Boolean);
    const isChosen = category && category.id !== OTHER_CATEGORY_ID;
    return isChosen ? category.id : (names.slice(1).map(findByWords).find(Boolean) ?? null);
  }

  return (merchant, fileCategory) =>
    getOrInsert(
      idsByInput,
      `${merchant}\n${fileCategory}`,
      () =>
        findUsualCategoryId(history, merchant) ??
        getOrInsert(idsByFileCategory, fileCategory, () => findByFileCategory(fileCategory)) ??
        findByWords(merchant) ??
        OTHER_CATEGORY_ID,
    );
}
