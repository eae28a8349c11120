import { type BudgetProgress, getBudgetProgress } from '../budgets/state';
import type { Day } from '../calendar/day';
import { sumExpenses } from '../expenses/amounts';
import { findRows, type Ledger } from '../ledger/ledger';
import { type MoneyUnit, sumAmounts } from '../money/amount';
import { formatMoney } from '../money/format';
import type { LifeEvent, Reminder } from '../records/schema';
import { listPendingReminders } from '../reminders/due';
import { iterateLaterDays } from '../reminders/recurrence';
import { getEventRange } from './schedule';

export interface EventProgress {
  spentMinor: number;
  /** The amounts of unpaid reminders. */
  committedMinor: number;
  /** Null for a budget of zero, which means that none is set. */
  budget: BudgetProgress | null;
}

/** The event's pending reminders, soonest first. */
export function listEventReminders(ledger: Ledger, eventId: string): Reminder[] {
  return listPendingReminders(ledger).filter((reminder) => reminder.eventId === eventId);
}

/** The pending occurrence, whenever it is due, and each later one up to `lastDay`. */
function getCommittedAmount(reminder: Reminder, lastDay: Day): number {
  let occurrenceCount = 1;
  for (const day of iterateLaterDays(reminder)) {
    if (day > lastDay) break;
    occurrenceCount += 1;
  }
  return (reminder.expectedAmountMinor ?? 0) * occurrenceCount;
}

export function getEventProgress(ledger: Ledger, event: LifeEvent): EventProgress {
  const spentMinor = sumExpenses(findRows(ledger, 'expenses', 'eventId', event.id));
  return {
    spentMinor,
    committedMinor: sumAmounts(listEventReminders(ledger, event.id), (reminder) =>
      getCommittedAmount(reminder, getEventRange(event).end),
    ),
    budget: event.budgetMinor > 0 ? getBudgetProgress(spentMinor, event.budgetMinor) : null,
  };
}

export function sumEventProgress(
  ledger: Ledger,
  events: readonly LifeEvent[],
): { spentMinor: number; committedMinor: number; budgetMinor: number } {
  const progresses = events.map((event) => getEventProgress(ledger, event));
  return {
    spentMinor: sumAmounts(progresses, ({ spentMinor }) => spentMinor),
    committedMinor: sumAmounts(progresses, ({ committedMinor }) => committedMinor),
    budgetMinor: sumAmounts(events, ({ budgetMinor }) => budgetMinor),
  };
}

/** What paying the committed amount does to the budget, or null if nothing is committed. */
export function describeCommitment(
  { budget, committedMinor }: EventProgress,
  unit: MoneyUnit,
): string | null {
  if (committedMinor === 0) return null;
  const committed = `${formatMoney(committedMinor, unit)} committed`;
  if (!budget) return committed;
  const uncommittedMinor = budget.remainingMinor - committedMinor;
  return uncommittedMinor < 0
    ? `${committed}, taking it ${formatMoney(-uncommittedMinor, unit)} over`
    : `${committed}, leaving ${formatMoney(uncommittedMinor, unit)}`;
}
