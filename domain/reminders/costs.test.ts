import { buildLedger } from '../../test/support/ledger';
import { buildSeries, buildService, getInstant, TODAY } from '../../test/support/reminders';
import {
  getRangeAhead,
  getSubscriptionCosts,
  listCostsDue,
  listOverdueCosts,
  sumCostsDue,
} from './costs';

function listCostDays(ledger) {
  return listCostsDue(ledger, getRangeAhead(TODAY, 30), TODAY).map(({ day }) => day);
}

describe('costs due in the next 30 days', () => {
  test('include each repeat, but not the overdue occurrence', () => {
    const ledger = buildSeries({ repeat: 'weekly', dueAt: getInstant('2027-03-01') });
    expect(listCostDays(ledger)).toEqual(['2027-03-08', '2027-03-15', '2027-03-22', '2027-03-29']);
  });

  test('include the repeats of an occurrence that was moved beyond them', () => {
    const ledger = buildSeries({ anchorDate: '2027-03-01', dueAt: getInstant('2027-06-01') });
    expect(listCostDays(ledger)).toEqual(['2027-04-01']);
  });

  test('stop at the end of a series', () => {
    expect(listCostDays(buildSeries({ repeat: 'weekly', repeatCount: 2 }))).toEqual([
      TODAY,
      '2027-03-12',
    ]);
  });

  test.each([{ isIncome: true }, { expectedAmountMinor: null }, { status: 'done' }])(
    'leave out %j',
    (values) => {
      expect(listCostDays(buildSeries(values))).toEqual([]);
    },
  );

  test('leave out a service that waits for its mileage', () => {
    expect(listCostDays(buildService(47_999))).toEqual([]);
  });
});

test('overdue costs include every missed repeat', () => {
  const ledger = buildSeries({ dueAt: getInstant('2027-01-05') });
  expect(sumCostsDue(listOverdueCosts(ledger, TODAY))).toBe(10_000);
});

test('subscriptions of any period add up to a yearly and a monthly cost', () => {
  const type = 'subscription';
  const ledger = buildLedger({
    reminders: [
      { type, repeat: 'weekly', expectedAmountMinor: 100 },
      { type, repeat: 'monthly', expectedAmountMinor: 1099 },
      { type, repeat: 'monthly', repeatInterval: 3, expectedAmountMinor: 3000 },
      { type, repeat: 'yearly', expectedAmountMinor: 9500 },
      { type, repeat: 'none', expectedAmountMinor: 777 },
      { type: 'bill', repeat: 'monthly', expectedAmountMinor: 777 },
    ],
  });
  expect(getSubscriptionCosts(ledger)).toEqual({ yearlyMinor: 39_888, monthlyMinor: 3324 });
});
