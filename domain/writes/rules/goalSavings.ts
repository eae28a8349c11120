import { getSavedAmount } from '../../goals/saved';
import { isLiveRow } from '../../records/rows';
import type { SavingsGoal } from '../../records/schema';
import { RecordError } from '../../records/validation';
import type { RecordReader } from '../write';
import { type AppliedWrite, selectWrites } from './appliedWrite';

/** The live goals that an action wrote to, directly or through a contribution. */
export function listAffectedGoals(
  records: RecordReader,
  appliedWrites: readonly AppliedWrite[],
): { goal: SavingsGoal; savedMinor: number }[] {
  const goalIds = new Set([
    ...selectWrites(records, appliedWrites, 'savings-goals').map(({ current }) => current?.id),
    ...selectWrites(records, appliedWrites, 'contributions').flatMap(({ current, previous }) => [
      current?.goalId,
      previous?.goalId,
    ]),
  ]);
  return [...goalIds].flatMap((goalId) => {
    const goal = goalId === undefined ? undefined : records.getRow('savings-goals', goalId);
    if (!isLiveRow<'savings-goals'>(goal)) return [];
    const contributions = records.findRows('contributions', 'goalId', goal.id);
    return [{ goal, savedMinor: getSavedAmount(goal, contributions) }];
  });
}

/** No withdrawal, edit or deletion may take a goal's savings below zero. */
export function assertSavingsNotNegative(
  records: RecordReader,
  appliedWrites: readonly AppliedWrite[],
): void {
  if (listAffectedGoals(records, appliedWrites).every(({ savedMinor }) => savedMinor >= 0)) return;
  const hasContribution = appliedWrites.some(({ write }) => write.table === 'contributions');
  const field = hasContribution ? 'amountMinor' : 'openingMinor';
  throw new RecordError('invalid_field', {
    [field]: 'Withdrawals would be more than you’ve saved',
  });
}
