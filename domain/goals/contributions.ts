import { listMonthsEndingWith, type Month } from '../calendar/month';
import { findRows, getUser, type Ledger } from '../ledger/ledger';
import type { Contribution } from '../records/schema';
import { compareStrings, formatCount } from '../text/text';
import { sumContributionsByMonth } from './pace';

const CHART_MONTH_COUNT = 6;

/** A goal's contributions and withdrawals, newest first. */
export function listContributions(ledger: Ledger, goalId: string): Contribution[] {
  return findRows(ledger, 'contributions', 'goalId', goalId).sort(
    (left, right) =>
      compareStrings(right.date, left.date) || compareStrings(right.updatedAt, left.updatedAt),
  );
}

/** Contributions less withdrawals in the six periods that end with `lastMonth`, oldest first. */
export function listMonthlyContributions(
  ledger: Ledger,
  goalId: string,
  lastMonth: Month,
): { month: Month; totalMinor: number }[] {
  const contributions = findRows(ledger, 'contributions', 'goalId', goalId);
  const totals = sumContributionsByMonth(contributions, getUser(ledger).monthStartDay);
  return listMonthsEndingWith(lastMonth, CHART_MONTH_COUNT).map((month) => ({
    month,
    totalMinor: totals.get(month) ?? 0,
  }));
}

/** The stored amount for an amount that was typed without a sign. */
export function signContribution(amountMinor: number, isWithdrawal: boolean): number {
  return isWithdrawal ? -amountMinor : amountMinor;
}

export function describeGoalDeletion(ledger: Ledger, goalId: string): string {
  const { length } = findRows(ledger, 'contributions', 'goalId', goalId);
  return length === 0
    ? 'It has no contributions.'
    : `Its ${formatCount(length, 'contribution')} will be deleted too. To keep its history, archive it instead.`;
}
