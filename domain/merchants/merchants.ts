import { ALL_TIME, type DayRange } from '../calendar/day';
import { addToTotal, getOrInsert, groupBy, memoizeByIdentity } from '../collections/maps';
import { listExpensesByMonth } from '../expenses/queries';
import type { Ledger } from '../ledger/ledger';
import type { Expense } from '../records/schema';
import { normalizeText } from '../text/text';

export interface Merchant {
  /** The `normalizeText` form that all of its spellings share. */
  key: string;
  /** Its most frequent spelling. */
  name: string;
  /** Its most frequent category. */
  categoryId: string;
  /** Newest first. */
  expenses: readonly Expense[];
}

/** Of equally common values, the first wins. */
function findMostFrequent(values: readonly string[]): string {
  const counts = new Map<string, number>();
  for (const value of values) addToTotal(counts, value, 1);
  const [mostFrequent] = [...counts].reduce((best, entry) => (entry[1] > best[1] ? entry : best));
  return mostFrequent;
}

function buildMerchant(key: string, expenses: readonly Expense[]): Merchant {
  return {
    key,
    name: findMostFrequent(expenses.map((expense) => expense.merchant ?? key)).trim(),
    categoryId: findMostFrequent(expenses.map((expense) => expense.categoryId)),
    expenses,
  };
}

/** Groups expenses by merchant key, keeping their order. Those without a merchant are left out. */
export const groupByMerchant = memoizeByIdentity(
  (expenses: readonly Expense[]): ReadonlyMap<string, readonly Expense[]> => {
    const keysBySpelling = new Map<string | null, string>();
    const groups = groupBy(expenses, ({ merchant }) =>
      getOrInsert(keysBySpelling, merchant, () => normalizeText(merchant ?? '')),
    );
    groups.delete('');
    return groups;
  },
);

/** The merchants in `range`, by number of expenses. Of two equals, the more recent comes first. */
export function listMerchants(ledger: Ledger, range: DayRange): Merchant[] {
  const expensesByKey = new Map<string, Expense[]>();
  for (const monthExpenses of listExpensesByMonth(ledger, range)) {
    for (const [key, expenses] of groupByMerchant(monthExpenses)) {
      const merged = getOrInsert(expensesByKey, key, () => []);
      for (const expense of expenses) merged.push(expense);
    }
  }
  return [...expensesByKey]
    .map(([key, expenses]) => buildMerchant(key, expenses))
    .sort((left, right) => right.expenses.length - left.expenses.length);
}

/** The merchant of which `name` is a spelling, with its whole history. */
export function findMerchant(ledger: Ledger, name: string): Merchant | undefined {
  const key = normalizeText(name);
  const expenses = listExpensesByMonth(ledger, ALL_TIME).flatMap(
    (monthExpenses) => groupByMerchant(monthExpenses).get(key) ?? [],
  );
  return expenses.length === 0 ? undefined : buildMerchant(key, expenses);
}
