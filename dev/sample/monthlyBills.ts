import { getDayOfMonth } from '@waypurse/domain/calendar/day';
import { DEFAULT_CATEGORIES } from '@waypurse/domain/records/defaultCategories';

import type { SampleBuilder } from './SampleBuilder';

const { bills, health, housing, subscriptions } = DEFAULT_CATEGORIES;

export const MONTHLY_BILLS = [
  { dayOfMonth: 1, merchant: 'Larchgate Lettings', amountMinor: 87_500, categoryId: housing.id },
  { dayOfMonth: 2, merchant: 'Eldermere Council', amountMinor: 13_400, categoryId: bills.id },
  { dayOfMonth: 4, merchant: 'Ironleaf Gym', amountMinor: 2899, categoryId: health.id },
  { dayOfMonth: 6, merchant: 'Reelhaven', amountMinor: 1099, categoryId: subscriptions.id },
  { dayOfMonth: 11, merchant: 'Emberline Energy', amountMinor: 9600, categoryId: bills.id },
  { dayOfMonth: 14, merchant: 'Tunewell', amountMinor: 1199, categoryId: subscriptions.id },
  { dayOfMonth: 17, merchant: 'Fibrefox Broadband', amountMinor: 2950, categoryId: bills.id },
  { dayOfMonth: 21, merchant: 'Eldermere Water', amountMinor: 3125, categoryId: bills.id },
  { dayOfMonth: 24, merchant: 'Pipit Mobile', amountMinor: 1500, categoryId: bills.id },
  { dayOfMonth: 27, merchant: 'Cloudcrate', amountMinor: 299, categoryId: subscriptions.id },
];

export function addMonthlyBills(sample: SampleBuilder): void {
  for (const date of sample.days) {
    for (const { dayOfMonth, ...bill } of MONTHLY_BILLS) {
      if (getDayOfMonth(date) === dayOfMonth) sample.addExpense({ ...bill, date });
    }
  }
}
