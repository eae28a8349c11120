import type { Day } from '../calendar/day';
import { getMonthOfDay } from '../calendar/month';
import { findRows, getUser, type Ledger } from '../ledger/ledger';
import { type Change, updateRow } from '../writes/changes';
import { buildBudgetCopies } from './copy';

/**
 * Sets the user's `monthStartDay`. That can move `today` into a neighbouring period. If that
 * period has no limits, it gets the current ones, so that budget warnings continue.
 */
export function buildMonthStartChanges(
  ledger: Ledger,
  monthStartDay: number,
  today: Day,
): Change[] {
  const user = getUser(ledger);
  const oldMonth = getMonthOfDay(today, user.monthStartDay);
  const newMonth = getMonthOfDay(today, monthStartDay);
  const hasLimits = findRows(ledger, 'budgets', 'month', newMonth).length > 0;
  return [
    updateRow('users', user.id, { monthStartDay }),
    ...(hasLimits ? [] : buildBudgetCopies(ledger, newMonth, oldMonth)),
  ];
}
