import type { Reminder } from '@waypurse/domain/records/schema';
import type { ReactNode } from 'react';

import { FinishedSheet } from './FinishedSheet';
import { PendingSheet } from './PendingSheet';

/**
 * A reminder's details and actions. It shows the row as it was opened, so that no button changes
 * under the user's finger; each action checks the current row when it commits.
 */
export function ReminderSheet({ reminder }: { reminder: Reminder }): ReactNode {
  return reminder.status === 'pending' ? (
    <PendingSheet reminder={reminder} />
  ) : (
    <FinishedSheet reminder={reminder} />
  );
}
