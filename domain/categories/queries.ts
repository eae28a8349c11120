import { addDays, type Day } from '../calendar/day';
import { memoizeByIdentity } from '../collections/maps';
import { listExpenses } from '../expenses/queries';
import { findRow, type Ledger, listRows } from '../ledger/ledger';
import { OTHER_CATEGORY_ID } from '../records/defaultCategories';
import type { Category } from '../records/schema';
import { RecordError } from '../records/validation';
import { compareNames, compareStrings, normalizeText } from '../text/text';

const RECENT_CATEGORY_COUNT = 3;
const RECENT_DAY_COUNT = 60;

function compareCategories(left: Category, right: Category): number {
  return (
    Number(left.id === OTHER_CATEGORY_ID) - Number(right.id === OTHER_CATEGORY_ID) ||
    Number(right.isDefault) - Number(left.isDefault) ||
    (left.isDefault ? compareStrings(left.id, right.id) : compareNames(left.name, right.name))
  );
}

const sortCategories = memoizeByIdentity((categories: readonly Category[]): readonly Category[] =>
  [...categories].sort(compareCategories),
);

/** The default categories in their seeded order, then the user's own by name, then "Other". */
export function listCategories(ledger: Ledger): readonly Category[] {
  return sortCategories(listRows(ledger, 'categories'));
}

/** Every category, with the three most recently used ones first. Reminders' expenses are ignored. */
export function listCategoriesByRecentUse(ledger: Ledger, today: Day): Category[] {
  const expenses = listExpenses(ledger, { start: addDays(today, -RECENT_DAY_COUNT), end: today });
  const manualExpenses = expenses.filter((expense) => expense.reminderId === null);
  const recentCategories = [...new Set(manualExpenses.map((expense) => expense.categoryId))]
    .slice(0, RECENT_CATEGORY_COUNT)
    .flatMap((id) => findRow(ledger, 'categories', id) ?? []);
  return [...new Set([...recentCategories, ...listCategories(ledger)])];
}

/** Compares names without case, accents or spare spaces. */
export function findCategoryByName(ledger: Ledger, name: string): Category | undefined {
  const normalizedName = normalizeText(name);
  return listCategories(ledger).find((category) => normalizeText(category.name) === normalizedName);
}

/** @throws RecordError if a category other than `id` is called `name`. */
export function assertUniqueCategoryName(ledger: Ledger, id: string, name: string): void {
  // Two offline phones can each add the same name, and both categories must stay editable.
  if (findRow(ledger, 'categories', id)?.name === name) return;
  const existing = findCategoryByName(ledger, name);
  if (existing && existing.id !== id) {
    throw new RecordError('invalid_field', { name: `You already have “${existing.name}”` });
  }
}
