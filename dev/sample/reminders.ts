import { addDays, type Day, getLocalDay } from '@waypurse/domain/calendar/day';
import { combineDayAndTime, type Instant } from '@waypurse/domain/calendar/instant';
import { addMonths, getMonthRange } from '@waypurse/domain/calendar/month';
import { DEFAULT_CATEGORIES } from '@waypurse/domain/records/defaultCategories';
import type { Expense, Reminder } from '@waypurse/domain/records/schema';
import { getNextOccurrence } from '@waypurse/domain/reminders/recurrence';
import { derivePaymentId } from '@waypurse/domain/reminders/series';

import { MONTHLY_BILLS } from './monthlyBills';
import type { SampleBuilder } from './SampleBuilder';

const HISTORY_MONTH_COUNT = 3;

/** The monthly bills that have a reminder, by merchant. */
const SERIES_BY_MERCHANT: Record<string, Partial<Reminder>> = {
  'Larchgate Lettings': { title: 'Rent', type: 'bill', autoPay: true },
  'Eldermere Council': { title: 'Council tax', type: 'bill' },
  'Emberline Energy': { title: 'Gas and electricity', type: 'bill' },
  'Ironleaf Gym': { title: 'Ironleaf Gym', type: 'subscription', autoPay: true },
  Reelhaven: { title: 'Reelhaven', type: 'subscription', autoPay: true },
  Tunewell: { title: 'Tunewell', type: 'subscription', autoPay: true },
  Cloudcrate: { title: 'Cloudcrate', type: 'subscription', autoPay: true },
};

/** Marks the occurrence done, and makes the expense that the sample already holds its payment. */
function markPaid(sample: SampleBuilder, reminder: Reminder, day: Day): void {
  const { id, dueAt, autoPay, merchant } = reminder;
  Object.assign(reminder, { status: 'done', completedAt: dueAt, completedAutomatically: autoPay });
  const expense = sample.rows
    .filter(({ table }) => table === 'expenses')
    .map(({ row }) => row as Expense)
    .find((row) => row.merchant === merchant && row.date === day);
  if (expense) Object.assign(expense, { id: derivePaymentId(reminder), reminderId: id });
}

function addMonthlySeries(sample: SampleBuilder): void {
  const { start } = getMonthRange(addMonths(sample.currentMonth, -HISTORY_MONTH_COUNT), 1);
  for (const { dayOfMonth, merchant, amountMinor, categoryId } of MONTHLY_BILLS) {
    if (!(merchant in SERIES_BY_MERCHANT)) continue;
    let occurrence = sample.addRow('reminders', {
      ...SERIES_BY_MERCHANT[merchant],
      dueAt: combineDayAndTime(addDays(start, dayOfMonth - 1), '09:00'),
      repeat: 'monthly',
      expectedAmountMinor: amountMinor,
      merchant,
      categoryId,
    });
    while (occurrence.dueAt && getLocalDay(occurrence.dueAt) <= sample.today) {
      markPaid(sample, occurrence, getLocalDay(occurrence.dueAt));
      occurrence = sample.addRow('reminders', {
        ...getNextOccurrence(occurrence, { latest: null }),
      });
    }
  }
}

export function addReminders(sample: SampleBuilder): void {
  const getDueInstant = (dayCount: number, time = '09:00'): Instant =>
    combineDayAndTime(addDays(sample.today, dayCount), time);

  addMonthlySeries(sample);
  const reminders: Partial<Reminder>[] = [
    {
      title: 'Window cleaner',
      type: 'bill',
      dueAt: getDueInstant(-2),
      repeat: 'weekly',
      repeatInterval: 6,
      expectedAmountMinor: 1800,
      categoryId: DEFAULT_CATEGORIES.housing.id,
    },
    {
      title: 'Send meter readings',
      type: 'task',
      dueAt: getDueInstant(0, '18:00'),
      repeat: 'monthly',
      repeatInterval: 3,
    },
    {
      title: 'Dentist',
      type: 'appointment',
      dueAt: getDueInstant(9, '14:30'),
      expectedAmountMinor: 2740,
      categoryId: DEFAULT_CATEGORIES.health.id,
      warnDaysBefore: 1,
    },
    {
      title: 'Sofa instalment',
      type: 'bill',
      dueAt: getDueInstant(12),
      repeat: 'monthly',
      repeatCount: 10,
      expectedAmountMinor: 6490,
      categoryId: DEFAULT_CATEGORIES.shopping.id,
    },
    { title: 'Book train tickets', type: 'travel', dueAt: getDueInstant(16) },
    {
      title: 'Contents insurance',
      type: 'renewal',
      dueAt: getDueInstant(24),
      repeat: 'yearly',
      expectedAmountMinor: 11_800,
      warnDaysBefore: 30,
    },
    { title: 'Renew passport', type: 'renewal', dueAt: getDueInstant(900), warnDaysBefore: 90 },
  ];
  for (const reminder of reminders) sample.addRow('reminders', reminder);
}
