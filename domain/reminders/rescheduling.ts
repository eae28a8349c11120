import { addDays, type Day, getLocalDay } from '../calendar/day';
import { combineDayAndTime, getLocalTime, type Instant } from '../calendar/instant';
import type { Ledger } from '../ledger/ledger';
import type { Reminder } from '../records/schema';
import { type Change, updateRow } from '../writes/changes';
import { EXPECT_OPEN, requireOpenOccurrence } from './occurrence';
import { getAnchor, PENDING_VALUES } from './recurrence';
import { getDeadline } from './timeliness';

/** `dayCount` days after the later of `now` and `dueAt`, at the same local time. */
export function getSnoozedInstant({ dueAt }: Reminder, dayCount: number, now: Instant): Instant {
  const start = dueAt !== null && dueAt > now ? dueAt : now;
  return combineDayAndTime(addDays(getLocalDay(start), dayCount), getLocalTime(start));
}

/** The `deadlineDate` after a new date is chosen: a deadline that has passed does not move. */
export function getMissedDeadline(reminder: Reminder, today: Day): Day | null {
  const deadline = getDeadline(reminder);
  return deadline !== null && deadline < today ? deadline : null;
}

function buildMove(reminder: Reminder, dueAt: Instant, deadlineDate: Day | null): Change[] {
  // The anchor is stored, because a null one would follow `dueAt` and move the whole series.
  const values = {
    ...getAnchor(reminder),
    ...PENDING_VALUES,
    dueAt,
    deadlineDate,
    pushSent: false,
  };
  return [updateRow('reminders', reminder.id, values, EXPECT_OPEN)];
}

/** Postpones occurrence `id` alone, and keeps its deadline. */
export function buildSnooze(ledger: Ledger, id: string, dayCount: number, now: Instant): Change[] {
  const reminder = requireOpenOccurrence(ledger, id);
  return buildMove(reminder, getSnoozedInstant(reminder, dayCount, now), getDeadline(reminder));
}

/** Moves occurrence `id` alone to `dueAt`. */
export function buildReschedule(ledger: Ledger, id: string, dueAt: Instant, today: Day): Change[] {
  const reminder = requireOpenOccurrence(ledger, id);
  return buildMove(reminder, dueAt, getMissedDeadline(reminder, today));
}
