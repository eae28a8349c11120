import { buildLedger, buildRow } from '../../test/support/ledger';
import { getNativeUnit } from '../money/amount';
import { describeCommitment, getEventProgress } from './progress';

const event = buildRow('events', { startDate: '2027-06-12', budgetMinor: 50_000 });
const eventId = event.id;
const unpaidReminder = { eventId, expectedAmountMinor: 10_000, dueAt: '2027-03-12T12:00:00.000Z' };

test('spending is the linked expenses less their refunds', () => {
  const ledger = buildLedger({
    expenses: [
      { eventId, amountMinor: 30_000 },
      { eventId, amountMinor: 5000, kind: 'refund' },
      { amountMinor: 999 },
    ],
  });

  expect(getEventProgress(ledger, event).budget).toMatchObject({
    spentMinor: 25_000,
    remainingMinor: 25_000,
  });
});

test('a budget of zero is no budget, so spending is not over it', () => {
  const ledger = buildLedger({ expenses: [{ eventId, amountMinor: 100 }] });

  expect(getEventProgress(ledger, { ...event, budgetMinor: 0 })).toEqual({
    spentMinor: 100,
    committedMinor: 0,
    budget: null,
  });
});

test.each([
  ['an unpaid reminder', {}, 10_000],
  ['a reminder that is due after the event', { dueAt: '2027-09-01T12:00:00.000Z' }, 10_000],
  ['a monthly reminder, up to the event', { repeat: 'monthly' }, 40_000],
  ['a paid reminder', { status: 'done' }, 0],
  ['a skipped reminder', { status: 'dismissed' }, 0],
  ['a reminder without an amount', { expectedAmountMinor: null }, 0],
  ['a reminder of no event', { eventId: null }, 0],
])('the amount committed by %s', (_, values, expectedMinor) => {
  const ledger = buildLedger({ reminders: [{ ...unpaidReminder, ...values }] });

  expect(getEventProgress(ledger, event).committedMinor).toBe(expectedMinor);
});

test.each([
  [30_000, '£100.00 committed, leaving £100.00'],
  [45_000, '£100.00 committed, taking it £50.00 over'],
])('with %i spent, the commitment reads “%s”', (amountMinor, expected) => {
  const ledger = buildLedger({ expenses: [{ eventId, amountMinor }], reminders: [unpaidReminder] });

  expect(describeCommitment(getEventProgress(ledger, event), getNativeUnit('GBP'))).toBe(expected);
});
