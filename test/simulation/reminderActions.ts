import { getLocalDay, MILLISECONDS_PER_DAY } from '@waypurse/domain/calendar/day';
import { toInstant } from '@waypurse/domain/calendar/instant';
import { getUser, listRows } from '@waypurse/domain/ledger/ledger';
import { buildAutoPay } from '@waypurse/domain/reminders/autoPay';
import {
  buildCompletion,
  buildSeriesDeletion,
  buildSkip,
  buildUndo,
  canUndoFinish,
} from '@waypurse/domain/reminders/completion';
import { buildReminderSave } from '@waypurse/domain/reminders/editing';
import { buildSnooze } from '@waypurse/domain/reminders/rescheduling';
import { compareStrings } from '@waypurse/domain/text/text';

/** Few, so that phones often change the same occurrence. */
const MAX_SERIES_COUNT = 2;

function isPending(reminder) {
  return reminder.status === 'pending';
}

function drawAmount({ random, ledger }) {
  return random.drawInteger(1, 999) * 10 ** getUser(ledger).minorDigits;
}

function addDaysToInstant(instant, dayCount) {
  return toInstant(Date.parse(instant) + dayCount * MILLISECONDS_PER_DAY);
}

/** An action on a random reminder that satisfies `isEligible`, or no change if there is none. */
function defineAction(isEligible, buildChanges) {
  return (context) => {
    const reminders = listRows(context.ledger, 'reminders')
      .filter((reminder) => isEligible(reminder, context.ledger))
      .sort((left, right) => compareStrings(left.id, right.id));
    const reminder = context.random.drawItem(reminders);
    return reminder ? buildChanges(reminder, context) : [];
  };
}

/** Every series repeats without end, so one without a pending occurrence has been deleted. */
function createSeries(context) {
  const { random, ledger, now } = context;
  if (listRows(ledger, 'reminders').filter(isPending).length >= MAX_SERIES_COUNT) return [];
  const values = {
    title: 'Gym',
    type: 'subscription',
    dueAt: addDaysToInstant(now, random.drawInteger(-10, 3)),
    repeat: 'weekly',
    expectedAmountMinor: drawAmount(context),
    autoPay: random.drawInteger(0, 3) > 0,
  };
  return buildReminderSave(ledger, random.drawId(), values, getLocalDay(now));
}

function completeOccurrence({ id }, context) {
  const { random, ledger, now } = context;
  const amountMinor = random.drawInteger(0, 3) > 0 ? drawAmount(context) : null;
  return buildCompletion(ledger, id, { date: getLocalDay(now), amountMinor }, now);
}

/** A history lasts minutes, so this pays as if the phone had returned up to ten days late. */
function autoPayOccurrence({ id, dueAt }, { random, ledger }) {
  return buildAutoPay(ledger, id, addDaysToInstant(dueAt, random.drawInteger(0, 10)));
}

function editAmount({ id }, context) {
  const values = { expectedAmountMinor: drawAmount(context) };
  return buildReminderSave(context.ledger, id, values, getLocalDay(context.now));
}

export const REMINDER_ACTIONS = {
  create: [4, createSeries],
  complete: [3, defineAction(isPending, completeOccurrence)],
  autoPay: [4, defineAction(isPending, autoPayOccurrence)],
  edit: [2, defineAction(isPending, editAmount)],
  skip: [1, defineAction(isPending, ({ id }, { ledger, now }) => buildSkip(ledger, id, now))],
  snooze: [
    2,
    defineAction(isPending, ({ id }, { ledger, now }) => buildSnooze(ledger, id, 1, now)),
  ],
  undo: [
    3,
    defineAction(
      (reminder, ledger) => canUndoFinish(ledger, reminder),
      ({ id }, { ledger }) => buildUndo(ledger, id),
    ),
  ],
  delete: [1, defineAction(isPending, ({ id }) => buildSeriesDeletion(id))],
};
