import { getLocalDay } from '@waypurse/domain/calendar/day';
import { type Instant, toInstant } from '@waypurse/domain/calendar/instant';
import type { Ledger } from '@waypurse/domain/ledger/ledger';
import type { Reminder } from '@waypurse/domain/records/schema';
import {
  buildCompletion,
  buildSkip,
  buildUndo,
  type Completion,
} from '@waypurse/domain/reminders/completion';
import { buildReschedule, buildSnooze } from '@waypurse/domain/reminders/rescheduling';
import type { Change } from '@waypurse/domain/writes/changes';

import type { ButtonAction } from '@/components/controls/Button';
import { reportOutcome } from '@/components/feedback/failure';
import { showToast } from '@/components/feedback/toast';
import { joinFacts } from '@/components/joinFacts';
import { useCommit } from '@/data/ledger';

/** Each shows a toast when it succeeds, and rejects when it fails. */
interface ReminderActions {
  completeOccurrence(completion: Completion): Promise<void>;
  skipOccurrence(): Promise<void>;
  undoFinish(): Promise<void>;
  snoozeOccurrence(dayCount: number): Promise<void>;
  rescheduleOccurrence(dueAt: Instant): Promise<void>;
}

export function useReminderActions({ id, title }: Reminder): ReminderActions {
  const commit = useCommit();

  async function commitAction(
    outcome: string,
    buildChanges: (ledger: Ledger, now: Instant) => Change[],
    action?: ButtonAction,
  ): Promise<void> {
    await commit(joinFacts(outcome, title), (ledger) =>
      buildChanges(ledger, toInstant(new Date())),
    );
    showToast({ title: outcome, detail: title, action });
  }

  const undoFinish = (): Promise<void> => commitAction('Undone', (ledger) => buildUndo(ledger, id));
  const undoAction = { label: 'Undo', onPress: (): void => void reportOutcome(undoFinish()) };
  return {
    undoFinish,
    completeOccurrence: (completion) =>
      commitAction(
        'Marked done',
        (ledger, now) => buildCompletion(ledger, id, completion, now),
        undoAction,
      ),
    skipOccurrence: () =>
      commitAction('Skipped', (ledger, now) => buildSkip(ledger, id, now), undoAction),
    snoozeOccurrence: (dayCount) =>
      commitAction('Snoozed', (ledger, now) => buildSnooze(ledger, id, dayCount, now)),
    rescheduleOccurrence: (dueAt) =>
      commitAction('Rescheduled', (ledger, now) =>
        buildReschedule(ledger, id, dueAt, getLocalDay(now)),
      ),
  };
}
