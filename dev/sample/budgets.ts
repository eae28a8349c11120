import { getMonthRange } from '@waypurse/domain/calendar/month';
import { DEFAULT_CATEGORIES } from '@waypurse/domain/records/defaultCategories';
import { deriveBudgetId } from '@waypurse/domain/records/ids';

import type { SampleBuilder } from './SampleBuilder';

/** Its only everyday expense this month is the one added here, so it shows a warning on any date. */
export const WARNING_CATEGORY = 'entertainment';

const MONTHLY_LIMITS = [
  ['food', 20_000],
  ['groceries', 32_000],
  ['bills', 40_000],
  ['subscriptions', 3500],
  ['housing', 115_000],
  ['transport', 9000],
  ['shopping', 14_000],
  ['health', 7000],
  [WARNING_CATEGORY, 10_000],
] as const;

export function addBudgets(sample: SampleBuilder): void {
  for (const month of sample.months) {
    for (const [category, limitMinor] of MONTHLY_LIMITS) {
      const categoryId = DEFAULT_CATEGORIES[category].id;
      const id = deriveBudgetId(month, categoryId);
      sample.addRow('budgets', { id, month, categoryId, limitMinor });
    }
  }
  sample.addExpense({
    date: getMonthRange(sample.currentMonth, 1).start,
    amountMinor: 8750,
    categoryId: DEFAULT_CATEGORIES[WARNING_CATEGORY].id,
    merchant: 'The Corn Loft',
    note: 'Two concert tickets',
  });
}
