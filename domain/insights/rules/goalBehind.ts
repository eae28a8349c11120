import { listGoalProgress } from '../../goals/progress';
import type { Recommendation, RuleContext } from './rule';

export function findGoalsBehind({ ledger, today, formatAmount }: RuleContext): Recommendation[] {
  return listGoalProgress(ledger, 'active', today).flatMap((progress) => {
    const { goal, isOverdue, remainingMinor, requiredMonthlyMinor, paceMinor, shortfallMinor } =
      progress;
    if (requiredMonthlyMinor === null || (shortfallMinor === 0 && !isOverdue)) return [];
    return {
      kind: 'goal_behind',
      subject: goal.id,
      title: `${goal.name} is behind`,
      detail: isOverdue
        ? `Its date has passed, with ${formatAmount(remainingMinor)} still to save.`
        : `It needs ${formatAmount(requiredMonthlyMinor)} a month, and your pace is ${formatAmount(paceMinor)}.`,
      impactMinor: isOverdue ? remainingMinor : shortfallMinor,
      action: { type: 'open_goal', id: goal.id },
    };
  });
}
