import { addDays } from '@waypurse/domain/calendar/day';
import { getMonthRange, type Month } from '@waypurse/domain/calendar/month';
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

const GARDEN_LIMIT_MINOR = 4000;
/** What each of the last whole months cost. They leave £44.50 to roll over. */
const GARDEN_SPENDING_MINOR = [1850, 4500, 1200];

function addLimit(
  sample: SampleBuilder,
  month: Month,
  categoryId: string,
  limitMinor: number,
): void {
  sample.addRow('budgets', {
    id: deriveBudgetId(month, categoryId),
    month,
    categoryId,
    limitMinor,
  });
}

function addRolloverCategory(sample: SampleBuilder): void {
  const { id: categoryId } = sample.addRow('categories', {
    name: 'Garden',
    icon: 'flower',
    color: 'green',
    rollover: true,
  });
  for (const [index, month] of sample.months.slice(-GARDEN_SPENDING_MINOR.length - 1).entries()) {
    addLimit(sample, month, categoryId, GARDEN_LIMIT_MINOR);
    const amountMinor = GARDEN_SPENDING_MINOR[index];
    if (amountMinor === undefined) continue;
    const date = addDays(getMonthRange(month, 1).start, sample.drawInteger(5, 25));
    sample.addExpense({ date, amountMinor, categoryId, merchant: 'Bramble & Spade' });
  }
}

export function addBudgets(sample: SampleBuilder): void {
  addRolloverCategory(sample);
  for (const month of sample.months) {
    for (const [category, limitMinor] of MONTHLY_LIMITS) {
      addLimit(sample, month, DEFAULT_CATEGORIES[category].id, limitMinor);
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
