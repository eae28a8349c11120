import type { Day } from '../calendar/day';
import { sumExpenses } from '../expenses/amounts';
import { listPurchaseParts } from '../expenses/purchases';
import { findRow, type Ledger } from '../ledger/ledger';
import { DEFAULT_CATEGORIES } from '../records/defaultCategories';
import type { Expense, Income, Reminder } from '../records/schema';
import type { RowValues } from '../writes/changes';
import { derivePaymentId, getPaymentTable } from './series';

const { bills, other, subscriptions, travel, vehicle } = DEFAULT_CATEGORIES;

const CATEGORY_IDS_BY_TYPE: Record<Reminder['type'], string> = {
  bill: bills.id,
  subscription: subscriptions.id,
  renewal: bills.id,
  appointment: other.id,
  vehicle_service: vehicle.id,
  travel: travel.id,
  task: other.id,
};

const USUALLY_FREE_TYPES: readonly Reminder['type'][] = ['appointment', 'travel', 'task'];

/** Whether marking it done should ask for an amount. */
export function isPayable({ type, expectedAmountMinor }: Reminder): boolean {
  return expectedAmountMinor !== null || !USUALLY_FREE_TYPES.includes(type);
}

/** The cost type of the reminder's expense, unless the user chooses one. Null without a vehicle. */
export function suggestCostType({ vehicleId, title, type }: Reminder): Expense['vehicleCostType'] {
  if (vehicleId === null) return null;
  if (/\bmot\b/i.test(title) && !/service/i.test(title)) return 'mot';
  if (/insur/i.test(title)) return 'insurance';
  return type === 'vehicle_service' ? 'service' : 'other';
}

/** The expense or income for a completion. The write rules turn a deleted category into Other. */
export function getPaymentValues(
  reminder: Reminder,
  amountMinor: number,
  date: Day,
): RowValues<'expenses'> | RowValues<'incomes'> {
  const { id: reminderId, title, type, categoryId, merchant, eventId, vehicleId } = reminder;
  if (reminder.isIncome) return { reminderId, amountMinor, date, source: title };
  return {
    reminderId,
    amountMinor,
    date,
    categoryId: categoryId ?? (vehicleId ? vehicle.id : CATEGORY_IDS_BY_TYPE[type]),
    merchant,
    note: title === merchant ? null : title,
    eventId,
    vehicleId,
    vehicleCostType: suggestCostType(reminder),
  };
}

/** The expense or income that completing the occurrence logged. It needs the whole ledger. */
export function findPayment(ledger: Ledger, reminder: Reminder): Expense | Income | undefined {
  return findRow(ledger, getPaymentTable(reminder), derivePaymentId(reminder));
}

/** The whole amount of `findPayment`, which the user may since have split. 0 without a payment. */
export function getPaidAmount(ledger: Ledger, reminder: Reminder): number {
  if (reminder.isIncome) return findPayment(ledger, reminder)?.amountMinor ?? 0;
  return sumExpenses(listPurchaseParts(ledger, derivePaymentId(reminder)));
}
