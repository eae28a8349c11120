import type { Day } from '../calendar/day';
import { addToTotal } from '../collections/maps';
import { sumAmounts } from '../money/amount';
import type { Contribution, SavingsGoal } from '../records/schema';
import { compareStrings } from '../text/text';

/** The opening amount plus contributions, less withdrawals. */
export function getSavedAmount(goal: SavingsGoal, contributions: readonly Contribution[]): number {
  return goal.openingMinor + sumAmounts(contributions, ({ amountMinor }) => amountMinor);
}

/** The day since which savings have stayed at or above the target, or null if they are below it. */
export function getReachedDay(
  goal: SavingsGoal,
  contributions: readonly Contribution[],
): Day | null {
  const totalsByDay = new Map<Day, number>();
  for (const { date, amountMinor } of contributions) addToTotal(totalsByDay, date, amountMinor);
  const dailyTotals = [...totalsByDay].sort(([left], [right]) => compareStrings(left, right));

  let balanceMinor = goal.openingMinor;
  let reachedDay = balanceMinor >= goal.targetMinor ? goal.startDate : null;
  for (const [day, amountMinor] of dailyTotals) {
    balanceMinor += amountMinor;
    reachedDay = balanceMinor >= goal.targetMinor ? (reachedDay ?? day) : null;
  }
  return reachedDay;
}
