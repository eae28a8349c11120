import { getSavedAmount } from '../../goals/saved';
import { isLiveRow } from '../../records/rows';
import type { RecordSet } from '../write';
import { type AppliedWrite, selectWrites } from './appliedWrite';

/** A goal that is not archived is completed exactly while its savings reach its target. */
export function updateGoalStatuses(
  records: RecordSet,
  appliedWrites: readonly AppliedWrite[],
): void {
  const goalIds = new Set([
    ...selectWrites(records, appliedWrites, 'savings-goals').map(({ current }) => current?.id),
    ...selectWrites(records, appliedWrites, 'contributions').flatMap(({ current, previous }) => [
      current?.goalId,
      previous?.goalId,
    ]),
  ]);
  for (const goalId of goalIds) {
    const goal = goalId === undefined ? undefined : records.getRow('savings-goals', goalId);
    if (!isLiveRow<'savings-goals'>(goal) || goal.status === 'archived') continue;
    const savedMinor = getSavedAmount(goal, records.findRows('contributions', 'goalId', goal.id));
    const status = savedMinor >= goal.targetMinor ? 'completed' : 'active';
    if (status !== goal.status) records.putRow('savings-goals', { ...goal, status });
  }
}
