import { addMonths, listMonths, type Month } from '../calendar/month';
import { findRow, findRows, getUser, type Ledger } from '../ledger/ledger';
import { formatMoney } from '../money/format';
import type { Contribution } from '../records/schema';
import { RecordError } from '../records/validation';
import { compareStrings, formatCount } from '../text/text';
import { sumContributionsByMonth } from './pace';
import { getSavedAmount } from './saved';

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
  return listMonths(addMonths(lastMonth, 1 - CHART_MONTH_COUNT), lastMonth).map((month) => ({
    month,
    totalMinor: totals.get(month) ?? 0,
  }));
}

/** How far below zero a change of `deltaMinor` takes a goal's savings. An increase gives 0. */
function getDeficit(ledger: Ledger, goalId: string, deltaMinor: number): number {
  const goal = findRow(ledger, 'savings-goals', goalId);
  if (!goal || deltaMinor >= 0) return 0;
  const savedMinor = getSavedAmount(goal, findRows(ledger, 'contributions', 'goalId', goalId));
  return Math.max(-(savedMinor + deltaMinor), 0);
}

function assertNoDeficit(ledger: Ledger, field: string, deficitMinor: number): void {
  if (deficitMinor === 0) return;
  const deficit = formatMoney(deficitMinor, getUser(ledger));
  throw new RecordError('invalid_field', {
    [field]: `Withdrawals would be ${deficit} more than you’ve saved`,
  });
}

/**
 * Checks a new or edited contribution. For a deletion, pass an `amountMinor` of 0.
 * @throws RecordError on `amountMinor` if the goal's savings would fall below zero.
 */
export function assertContributionAllowed(
  ledger: Ledger,
  { id, goalId, amountMinor }: Pick<Contribution, 'id' | 'goalId' | 'amountMinor'>,
): void {
  const storedMinor = findRow(ledger, 'contributions', id)?.amountMinor ?? 0;
  assertNoDeficit(ledger, 'amountMinor', getDeficit(ledger, goalId, amountMinor - storedMinor));
}

/** @throws RecordError on `openingMinor` if the goal's savings would fall below zero. */
export function assertOpeningAmountAllowed(
  ledger: Ledger,
  goalId: string,
  openingMinor: number,
): void {
  const storedMinor = findRow(ledger, 'savings-goals', goalId)?.openingMinor ?? 0;
  assertNoDeficit(ledger, 'openingMinor', getDeficit(ledger, goalId, openingMinor - storedMinor));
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
