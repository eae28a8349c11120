import { type Ledger, listRows } from '../ledger/ledger';
import type { Reminder } from '../records/schema';
import { normalizeText } from '../text/text';
import { type Change, updateRow } from '../writes/changes';
import { findMerchant, type Merchant } from './merchants';
import { suggestMerchants } from './suggestions';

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

/** Other merchants that match `typedName`, or its first word while it is still `oldName`. */
export function suggestMergeTargets(
  ledger: Ledger,
  oldName: string,
  typedName: string,
): Merchant[] {
  const oldKey = normalizeText(oldName);
  const [firstWord = ''] = oldKey.split(' ');
  const query = typedName === oldName ? firstWord : typedName;
  return suggestMerchants(ledger, query).filter(({ key }) => key !== oldKey);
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
