import { addMonthsToDay, type Day } from '../calendar/day';
import { addMonths, countMonthsBetween, getCalendarMonth, type Month } from '../calendar/month';
import { findRows, getUser, type Ledger, listRows } from '../ledger/ledger';
import { divideAmount, divideRoundingUp, sumAmounts } from '../money/amount';
import type { SavingsGoal } from '../records/schema';
import { compareNames } from '../text/text';
import { getPace } from './pace';
import { getReachedDay, getSavedAmount } from './saved';

export const MAX_PROJECTED_YEARS = 50;

export interface GoalProgress {
  goal: SavingsGoal;
  savedMinor: number;
  /** Zero once the target is reached. */
  remainingMinor: number;
  /** From 0 to 100, rounded down, so that only a reached goal is at 100. */
  percent: number;
  reachedDay: Day | null;
  /** The average monthly contribution. See `getPace`. */
  paceMinor: number;
  /** Null when the target is reached, or when the pace is not positive ("not on track"). */
  projectedMonthCount: number | null;
  /** The calendar month of completion. Also null beyond `MAX_PROJECTED_YEARS`. */
  projectedMonth: Month | null;
  /** Null without a target date, and when the target is reached. */
  requiredMonthlyMinor: number | null;
  /** How far the pace is below `requiredMonthlyMinor`. Above zero exactly when the goal is behind. */
  shortfallMinor: number;
  /** The target date has passed, and the target is not reached. */
  isOverdue: boolean;
}

export interface GoalTotals {
  savedMinor: number;
  targetMinor: number;
  remainingMinor: number;
  paceMinor: number;
}

/** The months from `from` to `targetDate`, rounded up, and at least 1. */
function countMonthsLeft(from: Day, targetDate: Day): number {
  const monthCount = countMonthsBetween(getCalendarMonth(from), getCalendarMonth(targetDate));
  return Math.max(addMonthsToDay(from, monthCount) < targetDate ? monthCount + 1 : monthCount, 1);
}

export function getGoalProgress(ledger: Ledger, goal: SavingsGoal, today: Day): GoalProgress {
  const { targetMinor, startDate, targetDate } = goal;
  const contributions = findRows(ledger, 'contributions', 'goalId', goal.id);
  const savedMinor = getSavedAmount(goal, contributions);
  const remainingMinor = Math.max(targetMinor - savedMinor, 0);
  const isReached = remainingMinor === 0;

  const pace = getPace(contributions, today, getUser(ledger).monthStartDay);
  const paceMinor = divideAmount(pace.totalMinor, pace.monthCount);
  const projectedMonthCount =
    isReached || pace.totalMinor <= 0
      ? null
      : divideRoundingUp(remainingMinor * pace.monthCount, pace.totalMinor);
  const hasProjectedMonth =
    projectedMonthCount !== null && projectedMonthCount <= MAX_PROJECTED_YEARS * 12;

  const hasStarted = startDate <= today;
  const hasDeadline = targetDate !== null && !isReached;
  const monthsLeft = hasDeadline ? countMonthsLeft(hasStarted ? today : startDate, targetDate) : 0;
  const requiredMonthlyMinor = hasDeadline ? divideRoundingUp(remainingMinor, monthsLeft) : null;
  const isBehind =
    requiredMonthlyMinor !== null && hasStarted && (projectedMonthCount ?? Infinity) > monthsLeft;

  return {
    goal,
    savedMinor,
    remainingMinor,
    percent: Math.min(Math.floor((Math.max(savedMinor, 0) * 100) / targetMinor), 100),
    reachedDay: getReachedDay(goal, contributions),
    paceMinor,
    projectedMonthCount,
    projectedMonth: hasProjectedMonth
      ? addMonths(getCalendarMonth(today), projectedMonthCount)
      : null,
    requiredMonthlyMinor,
    // Both rates are rounded, so they can be equal although the exact pace is lower.
    shortfallMinor: isBehind ? Math.max(requiredMonthlyMinor - paceMinor, 1) : 0,
    isOverdue: hasDeadline && targetDate < today,
  };
}

/** The goals that have `status`, by name. */
export function listGoalProgress(
  ledger: Ledger,
  status: SavingsGoal['status'],
  today: Day,
): GoalProgress[] {
  return listRows(ledger, 'savings-goals')
    .filter((goal) => goal.status === status)
    .sort((left, right) => compareNames(left.name, right.name))
    .map((goal) => getGoalProgress(ledger, goal, today));
}

export function sumGoalProgress(goals: readonly GoalProgress[]): GoalTotals {
  return {
    savedMinor: sumAmounts(goals, ({ savedMinor }) => savedMinor),
    targetMinor: sumAmounts(goals, ({ goal }) => goal.targetMinor),
    remainingMinor: sumAmounts(goals, ({ remainingMinor }) => remainingMinor),
    paceMinor: sumAmounts(goals, ({ paceMinor }) => paceMinor),
  };
}
