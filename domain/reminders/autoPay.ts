import { getLocalDay } from '../calendar/day';
import type { Instant } from '../calendar/instant';
import { findRow, type Ledger, listRows } from '../ledger/ledger';
import type { Reminder } from '../records/schema';
import { type Change, createRow, updateRow } from '../writes/changes';
import { getVehicleReading } from './due';
import { getPaymentValues } from './payment';
import { getNextOccurrence } from './recurrence';
import { derivePaymentId, getPaymentTable } from './series';

/** Keeps an action far below the batch limit. A longer backlog takes several actions. */
const MAX_OCCURRENCES_PER_ACTION = 100;
const AUTOMATIC = { isAutomatic: true };

function isAutoPayDue(reminder: Reminder, now: Instant): reminder is Reminder & { dueAt: Instant } {
  const { autoPay, isIncome, status, dueAt } = reminder;
  return (autoPay || isIncome) && status === 'pending' && dueAt !== null && dueAt <= now;
}

/** The pending occurrences that pay themselves, or are incomes, and have fallen due. */
export function listAutoPaysDue(ledger: Ledger, now: Instant): Reminder[] {
  return listRows(ledger, 'reminders').filter((reminder) => isAutoPayDue(reminder, now));
}

/**
 * Completes occurrence `id` and each later one that is due by `now`, on their own days. Commit
 * one series an action: nothing applies if another phone has changed the occurrence.
 */
export function buildAutoPay(ledger: Ledger, id: string, now: Instant): Change[] {
  const changes: Change[] = [];
  let occurrence = findRow(ledger, 'reminders', id) ?? null;

  for (let paidCount = 0; paidCount < MAX_OCCURRENCES_PER_ACTION; paidCount++) {
    if (!occurrence || !isAutoPayDue(occurrence, now)) break;
    const { dueAt, expectedAmountMinor } = occurrence;
    // Every field is compared, because automatic rows of different content share one `updatedAt`.
    const expect = paidCount === 0 ? [{ ...occurrence }] : undefined;
    const outcome = { status: 'done', completedAt: dueAt, completedAutomatically: true } as const;
    changes.push(updateRow('reminders', occurrence.id, outcome, { ...AUTOMATIC, expect }));

    if (expectedAmountMinor) {
      const table = getPaymentTable(occurrence);
      const values = getPaymentValues(occurrence, expectedAmountMinor, getLocalDay(dueAt));
      changes.push(createRow(table, derivePaymentId(occurrence), values, AUTOMATIC));
    }
    occurrence = getNextOccurrence(occurrence, { latest: getVehicleReading(ledger, occurrence) });
    if (occurrence) changes.push(createRow('reminders', occurrence.id, occurrence, AUTOMATIC));
  }
  return changes;
}
