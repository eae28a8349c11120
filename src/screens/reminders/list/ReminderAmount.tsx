import type { Reminder } from '@waypurse/domain/records/schema';
import { getPaidAmount } from '@waypurse/domain/reminders/payment';
import type { ReactNode } from 'react';

import { Money } from '@/components/Money';
import { useLedger } from '@/data/ledger';

/** The expected amount of a pending reminder, or the logged amount of a finished one. */
export function ReminderAmount({ reminder }: { reminder: Reminder }): ReactNode {
  const ledger = useLedger();
  const amountMinor =
    reminder.status === 'pending' ? reminder.expectedAmountMinor : getPaidAmount(ledger, reminder);
  return amountMinor ? <Money amountMinor={amountMinor} isInflow={reminder.isIncome} /> : null;
}
