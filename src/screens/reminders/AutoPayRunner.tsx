import { buildAutoPay, listAutoPaysDue } from '@waypurse/domain/reminders/autoPay';
import { useEffect } from 'react';

import { reportOutcome } from '@/components/feedback/failure';
import { joinFacts } from '@/components/joinFacts';
import { useNow } from '@/data/clock';
import { useCommit, useLedger } from '@/data/ledger';

/**
 * Logs the bills that pay themselves and the regular incomes as they fall due. Each commit
 * re-renders it with the next series, and a failed one is retried a minute later.
 */
export function AutoPayRunner(): null {
  const ledger = useLedger();
  const commit = useCommit();
  const now = useNow();
  // A commit loads the whole history, which must not delay the first frame.
  const reminder = ledger.partial ? undefined : listAutoPaysDue(ledger, now)[0];

  useEffect(() => {
    if (!reminder) return;
    const label = joinFacts('Automatic payment', reminder.title);
    void reportOutcome(commit(label, (current) => buildAutoPay(current, reminder.id, now)));
  }, [commit, now, reminder]);
  return null;
}
