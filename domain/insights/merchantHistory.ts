import { countDaysBetween, type DayRange, isInRange } from '../calendar/day';
import { getMonthRange, type Month } from '../calendar/month';
import { groupBy, memoizeByIdentity } from '../collections/maps';
import { isEverydayExpense, sumExpenses } from '../expenses/amounts';
import { getUser, type Ledger } from '../ledger/ledger';
import { listMerchants, type Merchant } from '../merchants/merchants';
import type { Expense, Reminder } from '../records/schema';
import { normalizeText } from '../text/text';
import { getRangeOfMonths } from './period';
import { listBaselineMonths } from './baseline';

/** A merchant's everyday expenses in one month and the three before it. */
export interface MerchantHistory extends Merchant {
  /** One array for each of the three earlier months, oldest first. */
  baseline: Expense[][];
  current: Expense[];
}

/** A monthly charge moves by a few days around weekends and short months. */
const MONTHLY_GAP_DAYS = { min: 25, max: 36 };

/** It reads only the months that a partial ledger has, if `month` is the current one. */
export function listMerchantHistories(ledger: Ledger, month: Month): MerchantHistory[] {
  const { monthStartDay } = getUser(ledger);
  const baselineRanges = listBaselineMonths(month).map((earlier) =>
    getMonthRange(earlier, monthStartDay),
  );
  const currentRange = getMonthRange(month, monthStartDay);
  const wholeRange = getRangeOfMonths(month, baselineRanges.length + 1, monthStartDay);

  return listMerchants(ledger, wholeRange).map((merchant) => {
    const expenses = merchant.expenses.filter(isEverydayExpense);
    const selectRange = (range: DayRange): Expense[] =>
      expenses.filter(({ date }) => isInRange(date, range));
    return {
      ...merchant,
      expenses,
      baseline: baselineRanges.map(selectRange),
      current: selectRange(currentRange),
    };
  });
}

/** One expense for each purchase, in the given order: a split has its whole amount. No refunds. */
export function mergeSplitParts(expenses: readonly Expense[]): Expense[] {
  const payments = expenses.filter(({ kind }) => kind !== 'refund');
  if (payments.every(({ splitId }) => splitId === null)) return payments;
  const partsBySplitId = groupBy(payments, ({ splitId }) => splitId);
  return payments.flatMap((expense) => {
    if (expense.splitId === null) return expense;
    const parts = partsBySplitId.get(expense.splitId) ?? [];
    return expense === parts[0] ? { ...expense, amountMinor: sumExpenses(parts) } : [];
  });
}

/** Its purchases, newest first, if there are several and they are a month apart. Otherwise none. */
export const listMonthlyCharges = memoizeByIdentity(
  ({ expenses }: MerchantHistory): readonly Expense[] => {
    const purchases = mergeSplitParts(expenses);
    const isMonthly = purchases.every(({ date }, index) => {
      const previous = purchases[index + 1];
      if (!previous) return index > 0;
      const dayCount = countDaysBetween(previous.date, date);
      return dayCount >= MONTHLY_GAP_DAYS.min && dayCount <= MONTHLY_GAP_DAYS.max;
    });
    return isMonthly ? purchases : [];
  },
);

/** Its total in each earlier month, without the expenses that a reminder made. */
export function listUnscheduledTotals({ baseline }: MerchantHistory): number[] {
  return baseline.map((expenses) =>
    sumExpenses(expenses.filter(({ reminderId }) => reminderId === null)),
  );
}

export function isRecurringMerchant(history: MerchantHistory): boolean {
  return listUnscheduledTotals(history).every((totalMinor) => totalMinor > 0);
}

/** The merchant keys that `reminders` stand for, by their merchants and their titles. */
export function getCoveredMerchantKeys(reminders: readonly Reminder[]): Set<string> {
  return new Set(
    reminders.flatMap(({ merchant, title }) => [merchant ?? title, title]).map(normalizeText),
  );
}
