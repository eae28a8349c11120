import { buildLedger, buildRow } from '../../test/support/ledger';
import { getBudgetSummary } from '../budgets/summary';
import { filterExpenses } from './filters';
import { getRefundValues } from './refund';

const GBP = { currency: 'GBP', minorDigits: 2 };

function buildRefundedLedger(values, refundMinor) {
  const original = buildRow('expenses', { amountMinor: 8000, ...values });
  const refund = { ...getRefundValues(original, '2026-07-03', GBP), amountMinor: refundMinor };
  return buildLedger({ expenses: [original, refund], budgets: [{}, { month: '2026-07' }] });
}

test.each([
  { categoryId: 'shoes' },
  { merchant: 'Cobbler' },
  { eventId: 'trip' },
  { vehicleId: 'car' },
])('a refund lowers the total of %j', (link) => {
  expect(filterExpenses(buildRefundedLedger(link, 3000), link).allMinor).toBe(5000);
});

test('a refund leaves the budget of the purchase’s month unchanged', () => {
  expect(getBudgetSummary(buildRefundedLedger({}, 3000), '2026-06').total.spentMinor).toBe(8000);
});

test('a refund can take the budget of its own month below zero', () => {
  expect(getBudgetSummary(buildRefundedLedger({}, 3000), '2026-07').total).toMatchObject({
    spentMinor: -3000,
    remainingMinor: 13_000,
    state: 'ok',
  });
});

test('a foreign refund takes the rate of its purchase', () => {
  const foreign = { amountMinor: 17_000, foreignAmountMinor: 20_000, foreignCurrency: 'EUR' };

  const refund = getRefundValues(buildRow('expenses', foreign), '2026-07-03', GBP);

  expect(refund).toMatchObject({ ...foreign, exchangeRate: '0.85' });
});
