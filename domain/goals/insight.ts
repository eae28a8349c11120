import type { Day } from '../calendar/day';
import { formatDay, formatMonth } from '../calendar/format';
import { addMonths, countMonthsBetween, getCalendarMonth } from '../calendar/month';
import { divideRoundingUp, type MoneyUnit } from '../money/amount';
import { formatMoney } from '../money/format';
import { formatCount } from '../text/text';
import { type GoalProgress, MAX_PROJECTED_YEARS } from './progress';

/** Without a target date, the suggestion shortens the projection by a quarter. */
const SHORTENING_DIVISOR = 4;

/** `6 months`, `Over 50 years` or `Not on track`, for a goal whose target is not reached. */
export function formatProjection({ projectedMonthCount, projectedMonth }: GoalProgress): string {
  if (projectedMonthCount === null) return 'Not on track';
  if (projectedMonth === null) return `Over ${MAX_PROJECTED_YEARS} years`;
  return formatCount(projectedMonthCount, 'month');
}

function describeOpenEndedGoal(progress: GoalProgress, today: Day, unit: MoneyUnit): string {
  const { remainingMinor, paceMinor, projectedMonthCount, projectedMonth } = progress;
  if (projectedMonthCount === null || projectedMonth === null) {
    const monthlyMinor = divideRoundingUp(remainingMinor, 12);
    return `${formatMoney(monthlyMinor, unit)} a month gets you there in a year.`;
  }
  if (projectedMonthCount === 1) {
    return `One more contribution of ${formatMoney(remainingMinor, unit)} gets you there.`;
  }
  const savedMonthCount = divideRoundingUp(projectedMonthCount, SHORTENING_DIVISOR);
  const monthlyMinor = divideRoundingUp(remainingMinor, projectedMonthCount - savedMonthCount);
  const increase = formatMoney(Math.max(monthlyMinor - paceMinor, 1), unit);
  const month = formatMonth(addMonths(projectedMonth, -savedMonthCount), today);
  return `${increase} more a month gets you there by ${month}, ${formatCount(savedMonthCount, 'month')} sooner.`;
}

/** One line that tells the user what to do next about a goal. */
export function describeGoalInsight(progress: GoalProgress, today: Day, unit: MoneyUnit): string {
  const { goal, reachedDay, requiredMonthlyMinor, shortfallMinor, paceMinor } = progress;
  if (reachedDay !== null) return `You reached your target on ${formatDay(reachedDay, today)}.`;
  if (goal.targetDate === null || requiredMonthlyMinor === null) {
    return describeOpenEndedGoal(progress, today, unit);
  }
  if (progress.isOverdue) {
    const remaining = formatMoney(progress.remainingMinor, unit);
    return `The target date has passed. Add the last ${remaining}, or choose a new date.`;
  }

  const targetMonth = getCalendarMonth(goal.targetDate);
  const outcome = `gets you there by ${formatMonth(targetMonth, today)}.`;
  const required = formatMoney(requiredMonthlyMinor, unit);
  if (goal.startDate > today) {
    return `${required} a month from ${formatMonth(getCalendarMonth(goal.startDate), today)} ${outcome}`;
  }
  if (paceMinor <= 0) return `${required} a month ${outcome}`;
  if (shortfallMinor > 0) return `${formatMoney(shortfallMinor, unit)} more a month ${outcome}`;

  const earlyMonthCount = countMonthsBetween(progress.projectedMonth ?? targetMonth, targetMonth);
  const timing = earlyMonthCount > 0 ? `${formatCount(earlyMonthCount, 'month')} early` : 'on time';
  return `Keep saving ${formatMoney(paceMinor, unit)} a month and you’ll get there ${timing}.`;
}
