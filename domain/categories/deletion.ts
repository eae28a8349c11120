import { describeExpenses } from '../expenses/describeExpenses';
import { findRow, findRows, getUser, type Ledger } from '../ledger/ledger';
import { DEFAULT_CATEGORIES, OTHER_CATEGORY_ID } from '../records/defaultCategories';

/** Tells the user what deleting the category does to its expenses and limits. */
export function describeCategoryDeletion(ledger: Ledger, categoryId: string): string {
  const expenses = findRows(ledger, 'expenses', 'categoryId', categoryId);
  const fallback = findRow(ledger, 'categories', OTHER_CATEGORY_ID) ?? DEFAULT_CATEGORIES.other;
  const expenseSentence =
    expenses.length === 0
      ? 'It has no expenses.'
      : `${describeExpenses(expenses, getUser(ledger))}, will move to ${fallback.name}.`;
  const hasBudgets = findRows(ledger, 'budgets', 'categoryId', categoryId).length > 0;
  return hasBudgets ? `${expenseSentence} Its budget limits will be deleted.` : expenseSentence;
}
