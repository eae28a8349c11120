import { sumExpenses } from '@waypurse/domain/expenses/amounts';
import { listPurchaseParts } from '@waypurse/domain/expenses/purchases';
import { getRefundValues } from '@waypurse/domain/expenses/refund';
import { findRow } from '@waypurse/domain/ledger/ledger';
import { formatMoney } from '@waypurse/domain/money/format';
import type { Expense } from '@waypurse/domain/records/schema';
import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { type Option, toCategoryOption } from '@/components/controls/option';
import { useFormContext } from '@/components/forms/FormContext';
import { openOptionSheet } from '@/components/overlays/OptionSheet';
import { useCloseRequest } from '@/components/overlays/useCloseRequest';
import { useToday } from '@/data/clock';
import { useLedger, useUser } from '@/data/ledger';

import type { PurchaseEditorProps } from './usePurchaseEditor';

interface RefundButtonProps {
  expenseId: string;
  /** Called with the filled-in refund, once the expense's own sheet has closed. */
  onRefund(refund: PurchaseEditorProps): void;
}

/** Starts a refund of a saved expense. For a split, it first asks which part came back. */
export function RefundButton({ expenseId, onRefund }: RefundButtonProps): ReactNode {
  const ledger = useLedger();
  const user = useUser();
  const today = useToday();
  const requestClose = useCloseRequest(useFormContext().isDirty);

  async function refundParts(refundedParts: Expense[]): Promise<void> {
    const [original] = refundedParts;
    if (!original || !(await requestClose())) return;
    onRefund({ initial: getRefundValues(original, today, user), initialParts: refundedParts });
  }

  function createOption(parts: Expense[]): Option<Expense[]> {
    const category = parts.length === 1 && findRow(ledger, 'categories', parts[0]?.categoryId);
    return {
      ...(category ? toCategoryOption(category) : { label: 'Everything', icon: 'receipt-text' }),
      value: parts,
      caption: formatMoney(sumExpenses(parts), user),
    };
  }

  function startRefund(): void {
    const parts = listPurchaseParts(ledger, expenseId);
    if (parts.length > 1) {
      const options = [parts, ...parts.map((part) => [part])].map(createOption);
      openOptionSheet({ title: 'What was refunded?', options, onSelect: refundParts });
    } else {
      void refundParts(parts);
    }
  }

  return <Button variant="text" icon="cash-refund" label="Refund" onPress={startRefund} />;
}
