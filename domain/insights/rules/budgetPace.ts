import type { BudgetLine } from '../../budgets/summary';
import { addDays, countDaysBetween } from '../../calendar/day';
import { formatDay } from '../../calendar/format';
import { groupBy } from '../../collections/maps';
import { isEverydayExpense, sumExpenses } from '../../expenses/amounts';
import { listExpenses } from '../../expenses/queries';
import { divideAmount } from '../../money/amount';
import { DEFAULT_CATEGORIES } from '../../records/defaultCategories';
import type { Expense } from '../../records/schema';
import { listMonthlyCharges } from '../merchantHistory';
import type { Recommendation, RuleContext } from './rule';

const MIN_ELAPSED_DAY_COUNT = 7;
const MIN_SPENDING_DAY_COUNT = 3;
const { bills, housing, subscriptions } = DEFAULT_CATEGORIES;
const FIXED_COST_CATEGORY_IDS = [bills.id, housing.id, subscriptions.id];

/** This month's everyday expenses so far, without the fixed costs, which do not repeat within it. */
function listVariableExpenses({ ledger, today, monthRange, merchants }: RuleContext): Expense[] {
  const monthlyCharges = new Set(
    merchants
      .filter((merchant) => listMonthlyCharges(merchant).length > 0)
      .flatMap(({ current }) => current),
  );
  return listExpenses(ledger, { start: monthRange.start, end: today }).filter(
    (expense) =>
      isEverydayExpense(expense) &&
      expense.reminderId === null &&
      !monthlyCharges.has(expense) &&
      !FIXED_COST_CATEGORY_IDS.includes(expense.categoryId),
  );
}

/** What is expected to continue. Zero if there are too few days of it to tell. */
function sumRepeatableSpending(expenses: readonly Expense[], { budget }: BudgetLine): number {
  // An expense of half the limit or more is a one-off.
  const repeatable = expenses.filter(({ amountMinor }) => amountMinor * 2 < budget.limitMinor);
  const dayCount = new Set(repeatable.map(({ date }) => date)).size;
  return dayCount < MIN_SPENDING_DAY_COUNT ? 0 : sumExpenses(repeatable);
}

/** The categories whose daily rate of variable spending passes their limit before the month ends. */
export function findProjectedOverspends(context: RuleContext): Recommendation[] {
  const { budgets, today, month, monthRange, formatAmount } = context;
  const elapsedDayCount = countDaysBetween(monthRange.start, today) + 1;
  const remainingDayCount = countDaysBetween(today, monthRange.end);
  if (elapsedDayCount < MIN_ELAPSED_DAY_COUNT) return [];
  const expensesByCategory = groupBy(listVariableExpenses(context), ({ categoryId }) => categoryId);

  return budgets.lines.flatMap((line) => {
    const { category, remainingMinor } = line;
    const repeatableMinor = sumRepeatableSpending(expensesByCategory.get(category.id) ?? [], line);
    if (remainingMinor < 0 || repeatableMinor <= 0) return [];
    const dayCountToLimit = Math.floor((remainingMinor * elapsedDayCount) / repeatableMinor) + 1;
    if (dayCountToLimit > remainingDayCount) return [];

    const excessMinor =
      divideAmount(repeatableMinor * remainingDayCount, elapsedDayCount) - remainingMinor;
    const dailyMinor = Math.floor(remainingMinor / remainingDayCount);
    return {
      kind: 'budget_pace',
      subject: category.id,
      title: `${category.name} is on pace to pass its limit on ${formatDay(addDays(today, dayCountToLimit), today)}`,
      detail: `It would end the month ${formatAmount(excessMinor)} over. ${formatAmount(dailyMinor)} a day keeps it within budget.`,
      impactMinor: excessMinor,
      action: {
        type: 'open_expenses',
        filter: { month, categoryId: category.id, isEverydayOnly: true },
      },
    };
  });
}
