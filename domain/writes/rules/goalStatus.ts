import type { RecordSet } from '../write';
import type { AppliedWrite } from './appliedWrite';
import { listAffectedGoals } from './goalSavings';

/** A goal that is not archived is completed exactly while its savings reach its target. */
export function updateGoalStatuses(
  records: RecordSet,
  appliedWrites: readonly AppliedWrite[],
): void {
  for (const { goal, savedMinor } of listAffectedGoals(records, appliedWrites)) {
    if (goal.status === 'archived') continue;
    const status = savedMinor >= goal.targetMinor ? 'completed' : 'active';
    if (status !== goal.status) records.putRow('savings-goals', { ...goal, status });
  }
}
