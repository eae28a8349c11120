import type { Reminder } from '@waypurse/domain/records/schema';
import { buildSeriesDeletion } from '@waypurse/domain/reminders/completion';

import { reportOutcome } from '@/components/feedback/failure';
import { joinFacts } from '@/components/joinFacts';
import { requestConfirmation } from '@/components/overlays/confirm';
import { useSheet } from '@/components/overlays/SheetContext';
import { useCommit } from '@/data/ledger';

/** Returns a function that asks, deletes a pending reminder, and closes the sheet. */
export function useDeleteReminder(): (reminder: Reminder) => Promise<void> {
  const commit = useCommit();
  const { close } = useSheet();
  return async ({ id, title, repeat, repeatDistance, isIncome }) => {
    const isRepeating = repeat !== 'none' || repeatDistance !== null;
    const isConfirmed = await requestConfirmation({
      icon: 'trash-can',
      title: isIncome ? 'Delete this regular income?' : 'Delete this reminder?',
      message: isRepeating
        ? `“${title}” will stop repeating. Its history and what it logged will stay.`
        : `“${title}” will be deleted. This can’t be undone.`,
      confirmLabel: 'Delete',
    });
    if (!isConfirmed) return;
    const deletion = commit(joinFacts('Delete reminder', title), buildSeriesDeletion(id));
    if (await reportOutcome(deletion, { title: 'Deleted', detail: title })) close();
  };
}
