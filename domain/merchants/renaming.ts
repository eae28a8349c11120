import { type Ledger, listRows } from '../ledger/ledger';
import type { Reminder } from '../records/schema';
import { normalizeText } from '../text/text';
import { type Change, updateRow } from '../writes/changes';
import { findMerchant, type Merchant } from './merchants';

/** A completion on another phone must win, or the rename would reopen a paid bill. */
const REMINDER_OPTIONS = { isAutomatic: true };

/** The other merchant that `oldName` would join if it were renamed to `newName`. */
export function findMergeTarget(
  ledger: Ledger,
  oldName: string,
  newName: string,
): Merchant | undefined {
  return normalizeText(oldName) === normalizeText(newName)
    ? undefined
    : findMerchant(ledger, newName);
}

/** Without a merchant, a pending cost is matched by title, as it is in the forecast. */
function getMerchantKey({ merchant, title, status, isIncome }: Reminder): string {
  return normalizeText(merchant ?? (status === 'pending' && !isIncome ? title : ''));
}

/** Writes `newName` on every expense and reminder that has any spelling of either name. */
export function buildMerchantRename(ledger: Ledger, oldName: string, newName: string): Change[] {
  const keys = [...new Set([oldName, newName].map(normalizeText))];
  const needsRename = ({ merchant }: { merchant: string | null }): boolean => merchant !== newName;
  const expenses = keys.flatMap((key) => findMerchant(ledger, key)?.expenses ?? []);
  const reminders = listRows(ledger, 'reminders').filter((reminder) =>
    keys.includes(getMerchantKey(reminder)),
  );
  return [
    ...expenses
      .filter(needsRename)
      .map(({ id }) => updateRow('expenses', id, { merchant: newName })),
    ...reminders
      .filter(needsRename)
      .map(({ id }) => updateRow('reminders', id, { merchant: newName }, REMINDER_OPTIONS)),
  ];
}
