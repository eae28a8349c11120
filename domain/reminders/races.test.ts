/** Two offline phones change one monthly bill of 50.00 that pays itself on 5 March at 09:00. */
import { applyActions, stampChanges } from '../../test/support/ledger';
import {
  buildSeries,
  getInstant,
  listExpenseAmounts,
  listPending,
  listPendingDays,
  REMINDER_ID,
  TODAY,
} from '../../test/support/reminders';
import { listRows } from '../ledger/ledger';
import { updateRow } from '../writes/changes';
import { buildAutoPay } from './autoPay';
import { buildCompletion, buildSeriesDeletion, buildSkip, buildUndo } from './completion';
import { buildReminderSave } from './editing';
import { buildSnooze } from './rescheduling';

const SYNCED_LEDGER = buildSeries({ autoPay: true });
const APRIL = '2027-04-05';
const MAY = '2027-05-05';

/** A step builds a phone's action from its ledger. `buildChanges` gets the pending occurrence's id. */
function defineStep(buildChanges) {
  return (time, day = TODAY) =>
    (ledger) => {
      const now = getInstant(day, time);
      return stampChanges(ledger, buildChanges(ledger, listPending(ledger)[0].id, now), now);
    };
}

function defineCompletion(amountMinor) {
  return defineStep((ledger, id, now) =>
    buildCompletion(ledger, id, { date: TODAY, amountMinor }, now),
  );
}

const payAt = defineCompletion(6000);
const payNothingAt = defineCompletion(null);
const autoPayAt = defineStep(buildAutoPay);
const skipAt = defineStep(buildSkip);
const snoozeAt = defineStep((ledger, id, now) => buildSnooze(ledger, id, 1, now));
const undoAt = defineStep((ledger) => buildUndo(ledger, REMINDER_ID));
const deleteAt = defineStep((_ledger, id) => buildSeriesDeletion(id));
const editAmountAt = defineStep((ledger, id) =>
  buildReminderSave(ledger, id, { expectedAmountMinor: 7000 }, TODAY),
);
const editExpenseAt = defineStep((ledger) => [
  updateRow('expenses', listRows(ledger, 'expenses')[0].id, { amountMinor: 8000 }),
]);

function buildQueue(steps) {
  const queue = [];
  for (const buildAction of steps) queue.push(buildAction(applyActions(SYNCED_LEDGER, ...queue)));
  return queue;
}

function getOutcome(ledger) {
  return { pendingDays: listPendingDays(ledger), amounts: listExpenseAmounts(ledger) };
}

describe.each([
  ['the first phone syncs first', (first, second) => [...first, ...second]],
  ['the second phone syncs first', (first, second) => [...second, ...first]],
  ['both resend after a lost reply', (first, second) => [...first, ...second, ...first, ...second]],
])('when %s', (_name, orderActions) => {
  function syncPhones(firstSteps, secondSteps) {
    return applyActions(
      SYNCED_LEDGER,
      ...orderActions(buildQueue(firstSteps), buildQueue(secondSteps)),
    );
  }

  // prettier-ignore
  test.each([
    ['two completions count once', [payAt('08:00')], [payAt('08:05')], [APRIL], [6000]],
    ['two automatic payments count once', [autoPayAt('09:00')], [autoPayAt('10:00')], [APRIL], [5000]],
    ['a typed amount beats an automatic one', [payAt('08:00')], [autoPayAt('10:00')], [APRIL], [6000]],
    ['a blank amount beats an automatic one', [payNothingAt('08:00')], [autoPayAt('10:00')], [APRIL], []],
    ['a skip beats an automatic payment', [skipAt('08:00')], [autoPayAt('10:00')], [APRIL], []],
    ['a snooze beats an automatic payment', [snoozeAt('08:00')], [autoPayAt('10:00')], ['2027-03-06'], []],
    ['a delete beats an automatic payment', [deleteAt('08:00')], [autoPayAt('10:00')], [], []],
    ['a delete beats months of automatic payments', [deleteAt('08:00')], [autoPayAt('10:00', MAY)], [], []],
    ['an undone automatic payment stays undone', [autoPayAt('09:00'), undoAt('09:30')], [autoPayAt('10:00')], [APRIL], []],
    ['an edited expense survives an automatic payment', [autoPayAt('09:00'), editExpenseAt('09:30')], [autoPayAt('10:00')], [APRIL], [8000]],
    ['a completion applies whole despite a later snooze', [payAt('08:00')], [snoozeAt('08:05')], [APRIL], [6000]],
    ['a completion applies whole despite a later edit', [payAt('08:00')], [editAmountAt('08:05')], [APRIL], [6000]],
    ['an undone completion stays undone', [payAt('08:00'), undoAt('08:01')], [], [TODAY], []],
    ['a completion does not revive a deleted series', [autoPayAt('09:00'), deleteAt('09:30')], [payAt('08:00')], [], [6000]],
  ])('%s', (_rule, firstSteps, secondSteps, pendingDays, amounts) => {
    expect(getOutcome(syncPhones(firstSteps, secondSteps))).toEqual({ pendingDays, amounts });
  });

  test('an edited amount is the one that is paid automatically', () => {
    const synced = syncPhones([editAmountAt('08:00')], [autoPayAt('10:00')]);
    const ledger = applyActions(synced, autoPayAt('11:00')(synced));
    expect(getOutcome(ledger)).toEqual({ pendingDays: [APRIL], amounts: [7000] });
  });

  test('an edited amount outlives later automatic payments of the old one', () => {
    const ledger = syncPhones(
      [editAmountAt('08:00'), autoPayAt('09:00')],
      [autoPayAt('09:00'), autoPayAt('09:00', APRIL)],
    );
    expect(listPending(ledger)).toMatchObject([{ expectedAmountMinor: 7000 }]);
    expect(listExpenseAmounts(ledger)).toEqual([7000]);
  });

  test.each([
    ['snoozes', snoozeAt],
    ['completes', payAt],
  ])(
    'an undo leaves one pending occurrence while the other phone %s the next',
    (_verb, changeAt) => {
      const ledger = syncPhones(
        [payAt('08:00'), undoAt('08:01')],
        [payAt('08:00'), changeAt('08:05')],
      );
      expect(listPending(ledger)).toHaveLength(1);
    },
  );
});

describe('a delete that arrives after an automatic payment keeps', () => {
  test.each([
    [
      'an expense that the user has edited',
      [autoPayAt('09:00'), editExpenseAt('09:30')],
      '08:00',
      [8000],
    ],
    ['a payment that fell due before the delete', [autoPayAt('09:00')], '09:30', [5000]],
  ])('%s', (_name, steps, deleteTime, amounts) => {
    const ledger = applyActions(
      SYNCED_LEDGER,
      ...buildQueue(steps),
      ...buildQueue([deleteAt(deleteTime)]),
    );
    expect(getOutcome(ledger)).toEqual({ pendingDays: [], amounts });
  });
});

describe('a snooze that arrives after an automatic payment does not reopen it', () => {
  test.each([
    ['deleted', deleteAt, []],
    ['completed', payAt, [MAY]],
  ])('once the user has %s the next occurrence', (_verb, changeAt, pendingDays) => {
    const actions = [
      ...buildQueue([autoPayAt('09:00'), changeAt('09:30')]),
      ...buildQueue([snoozeAt('08:00')]),
    ];
    expect(listPendingDays(applyActions(SYNCED_LEDGER, ...actions))).toEqual(pendingDays);
  });
});

test('a second rollback also removes the payment, though a slow clock made it', () => {
  const reopened = applyActions(
    SYNCED_LEDGER,
    autoPayAt('09:00')(SYNCED_LEDGER),
    editAmountAt('09:30')(SYNCED_LEDGER),
  );
  const ledger = applyActions(reopened, autoPayAt('09:10')(reopened), snoozeAt('09:40')(reopened));
  expect(listExpenseAmounts(ledger)).toEqual([]);
});
