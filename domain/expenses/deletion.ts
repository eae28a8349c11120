import { findRows, getUser, type Ledger } from '../ledger/ledger';
import { sumAmounts } from '../money/amount';
import { formatMoney } from '../money/format';
import { formatCount } from '../text/text';
import { buildCostDeletionChanges, describeCostDeletion } from '../vehicles/costDeletion';
import { type Change, deleteRow } from '../writes/changes';
import { listPurchaseParts } from './purchases';

/** Deletes every part of the purchase whose main part is `mainId`. */
export function buildPurchaseDeletion(ledger: Ledger, mainId: string): Change[] {
  const partIds = new Set([mainId, ...listPurchaseParts(ledger, mainId).map(({ id }) => id)]);
  return [
    ...[...partIds].map((id) => deleteRow('expenses', id)),
    ...buildCostDeletionChanges(ledger, mainId),
  ];
}

export function describePurchaseDeletion(ledger: Ledger, mainId: string): string {
  const parts = listPurchaseParts(ledger, mainId);
  const totalMinor = sumAmounts(parts, (part) => part.amountMinor);
  const receiptCount = findRows(ledger, 'attachments', 'expenseId', mainId).length;
  const sentences = [
    parts.length > 1 &&
      `It is split into ${parts.length} parts, ${formatMoney(totalMinor, getUser(ledger))} in all.`,
    receiptCount > 0 && `${formatCount(receiptCount, 'receipt')} will go with it.`,
    describeCostDeletion(ledger, mainId),
    'This can’t be undone.',
  ];
  return sentences.filter(Boolean).join(' ');
}
