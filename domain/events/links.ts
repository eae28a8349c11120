import { isInRange } from '../calendar/day';
import { describeExpenses } from '../expenses/describeExpenses';
import { filterExpenses } from '../expenses/filters';
import { listPurchaseParts } from '../expenses/purchases';
import { compareNewestFirst } from '../expenses/queries';
import { findRows, getUser, type Ledger } from '../ledger/ledger';
import type { Expense, LifeEvent } from '../records/schema';
import { type Change, updateRow } from '../writes/changes';
import { getEventRange } from './schedule';

export interface LinkCandidates {
  withinDates: readonly Expense[];
  outsideDates: readonly Expense[];
}

/** Newest first. */
export function listEventExpenses(ledger: Ledger, eventId: string): Expense[] {
  return findRows(ledger, 'expenses', 'eventId', eventId).sort(compareNewestFirst);
}

/** The everyday expenses that match `search`, newest first, divided by the event's dates. */
export function listLinkCandidates(
  ledger: Ledger,
  event: LifeEvent,
  search: string,
): LinkCandidates {
  const range = getEventRange(event);
  const { expenses } = filterExpenses(ledger, { isEverydayOnly: true, search });
  return {
    withinDates: expenses.filter(({ date }) => isInRange(date, range)),
    outsideDates: expenses.filter(({ date }) => !isInRange(date, range)),
  };
}

/** Links purchases to an event, each with all of its parts. An `eventId` of null unlinks them. */
export function buildLinkChanges(
  ledger: Ledger,
  expenses: readonly Pick<Expense, 'id'>[],
  eventId: string | null,
): Change[] {
  const parts = new Set(expenses.flatMap(({ id }) => listPurchaseParts(ledger, id)));
  return [...parts].map(({ id }) => updateRow('expenses', id, { eventId }));
}

/** Tells the user what deleting the event does to its expenses and attachments. */
export function describeEventDeletion(ledger: Ledger, eventId: string): string {
  const expenses = findRows(ledger, 'expenses', 'eventId', eventId);
  const expenseSentence =
    expenses.length === 0
      ? 'It has no expenses.'
      : `${describeExpenses(expenses, getUser(ledger))}, will count as everyday spending.`;
  const hasAttachments = findRows(ledger, 'attachments', 'eventId', eventId).length > 0;
  return hasAttachments ? `${expenseSentence} Its attachments will be deleted.` : expenseSentence;
}
