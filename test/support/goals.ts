import { addMonthsToDay, getLocalDay } from '@waypurse/domain/calendar/day';
import { getGoalProgress } from '@waypurse/domain/goals/progress';

import { buildLedger, buildRow } from './ledger';
import type { TestAccount } from './TestAccount';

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

/** A goal of 1,200.00 with 600.00 saved, of which 100.00 in each of the last three months. */
export async function seedHalfSavedGoal(account: TestAccount) {
  const today = getLocalDay(Date.now());
  const [goal] = await account.seedRows('savings-goals', [
    {
      name: 'Rainy day',
      targetMinor: 120_000,
      openingMinor: 30_000,
      startDate: addMonthsToDay(today, -2),
    },
  ]);
  await account.seedRows(
    'contributions',
    [-2, -1, 0].map((offset) => ({
      goalId: goal.id,
      date: addMonthsToDay(today, offset),
      amountMinor: 10_000,
    })),
  );
}
