import { getGoalProgress } from '@waypurse/domain/goals/progress';

import { buildLedger, buildRow } from './ledger';

/** The target defaults to 1,200.00. Each of `contributions` is `[date, amountMinor]`. */
export function buildGoalProgress({
  today = '2027-01-08',
  monthStartDay = 1,
  contributions = [],
  ...values
}) {
  const goal = buildRow('savings-goals', values);
  const ledger = buildLedger({
    user: { monthStartDay },
    'savings-goals': [goal],
    contributions: contributions.map(([date, amountMinor]) => ({
      goalId: goal.id,
      date,
      amountMinor,
    })),
  });
  return getGoalProgress(ledger, goal, today);
}
