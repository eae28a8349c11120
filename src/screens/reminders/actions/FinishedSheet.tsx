import type { Reminder } from '@waypurse/domain/records/schema';
import { canUndoFinish } from '@waypurse/domain/reminders/completion';
import { findPayment } from '@waypurse/domain/reminders/payment';
import type { ReactNode } from 'react';

import { openSheet } from '@/components/overlays/overlayStore';
import { Sheet } from '@/components/overlays/Sheet';
import { RowGroup } from '@/components/rows/RowGroup';
import { SettingsRow } from '@/components/rows/SettingsRow';
import { useLedger } from '@/data/ledger';
import { ExpenseEditor } from '@/screens/expenses/ExpenseEditor';
import { IncomeEditor } from '@/screens/incomes/IncomeEditor';

import { getAppearance } from '../reminderTypes';
import { ReminderSummary } from './ReminderSummary';
import { useClosingAction } from './useClosingAction';
import { useReminderActions } from './useReminderActions';

export function FinishedSheet({ reminder }: { reminder: Reminder }): ReactNode {
  const ledger = useLedger();
  const closeAndReport = useClosingAction();
  const { undoFinish } = useReminderActions(reminder);
  const payment = findPayment(ledger, reminder);
  const paymentNoun = reminder.isIncome ? 'income' : 'expense';
  const undoEffect = reminder.completedAutomatically ? 'Skips this one' : 'Makes it due again';

  function openPayment(id: string): void {
    if (reminder.isIncome) openSheet(IncomeEditor, { initial: { id } });
    else openSheet(ExpenseEditor, { initial: { id } });
  }

  return (
    <Sheet title={reminder.title} subtitle={getAppearance(reminder).label}>
      <ReminderSummary reminder={reminder} />
      <RowGroup>
        {payment && (
          <SettingsRow
            icon="pencil"
            title={`Edit the ${paymentNoun}`}
            onPress={() => openPayment(payment.id)}
          />
        )}
        {canUndoFinish(ledger, reminder) && (
          <SettingsRow
            icon="undo"
            title="Undo"
            subtitle={payment ? `${undoEffect}, and deletes its ${paymentNoun}` : undoEffect}
            onPress={() => closeAndReport(undoFinish())}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
