import { sumAmounts } from '../money/amount';
import type { Contribution, SavingsGoal } from '../records/schema';

/** The opening amount plus contributions, less withdrawals. */
export function getSavedAmount(goal: SavingsGoal, contributions: readonly Contribution[]): number {
  return goal.openingMinor + sumAmounts(contributions, ({ amountMinor }) => amountMinor);
}
