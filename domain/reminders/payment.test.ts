import { applyChanges } from '../../test/support/ledger';
import { buildSeries, completePending, NOW, REMINDER_ID } from '../../test/support/reminders';
import { buildSplitChanges } from '../expenses/split';
import { findRow } from '../ledger/ledger';
import { DEFAULT_CATEGORIES } from '../records/defaultCategories';
import { updateRow } from '../writes/changes';
import { findPayment, getPaidAmount } from './payment';

test('the paid amount is the sum of the parts once the payment is split', () => {
  const ledger = completePending(buildSeries(), { amountMinor: 5000 });
  const reminder = findRow(ledger, 'reminders', REMINDER_ID);
  const payment = findPayment(ledger, reminder);
  const changes = buildSplitChanges(ledger, updateRow('expenses', payment.id, {}), payment, [
    { categoryId: DEFAULT_CATEGORIES.bills.id, amountMinor: 3000 },
    { categoryId: DEFAULT_CATEGORIES.housing.id, amountMinor: 2000 },
  ]);

  expect(getPaidAmount(applyChanges(ledger, changes, NOW), reminder)).toBe(5000);
});
