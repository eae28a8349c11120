import type { SavingsGoal } from '@waypurse/domain/records/schema';
import { updateRow } from '@waypurse/domain/writes/changes';

import type { ButtonAction } from '@/components/controls/Button';
import { reportOutcome } from '@/components/feedback/failure';
import { joinFacts } from '@/components/joinFacts';
import { useCommit } from '@/data/ledger';

/** The button that archives `goal`, or restores it if it is archived. */
export function useArchiveAction({ id, name, status }: SavingsGoal): ButtonAction {
  const commit = useCommit();
  const isArchived = status === 'archived';
  const label = isArchived ? 'Restore goal' : 'Archive goal';
  // `updateGoalStatuses` completes a restored goal whose target is reached.
  const change = updateRow('savings-goals', id, { status: isArchived ? 'active' : 'archived' });
  const toast = { title: isArchived ? 'Goal restored' : 'Goal archived', detail: name };
  return { label, onPress: () => reportOutcome(commit(joinFacts(label, name), [change]), toast) };
}
