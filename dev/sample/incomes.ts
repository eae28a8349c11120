import { addDays } from '@waypurse/domain/calendar/day';
import { combineDayAndTime } from '@waypurse/domain/calendar/instant';
import { addMonths, getMonthRange } from '@waypurse/domain/calendar/month';

import type { SampleBuilder } from './SampleBuilder';

const SALARY = { source: 'Salary', amountMinor: 315_000 };

const OTHER_INCOMES = [
  { daysAgo: 4, source: 'Freelance', amountMinor: 18_000, note: 'Menu design' },
  { daysAgo: 47, source: 'Interest', amountMinor: 2143, note: null },
  { daysAgo: 88, source: 'Freelance', amountMinor: 42_000, note: 'Festival posters' },
  { daysAgo: 150, source: 'Gift', amountMinor: 10_000, note: 'Birthday' },
  { daysAgo: 236, source: 'Freelance', amountMinor: 26_000, note: 'Shop sign' },
];

/** Payday is the 1st, so that this month has income on any date. */
export function addIncomes(sample: SampleBuilder): void {
  for (const month of sample.months) {
    sample.addRow('incomes', {
      ...SALARY,
      date: getMonthRange(month, 1).start,
      createdAt: sample.now,
    });
  }
  for (const { daysAgo, ...income } of OTHER_INCOMES) {
    sample.addRow('incomes', {
      ...income,
      date: addDays(sample.today, -daysAgo),
      createdAt: sample.now,
    });
  }
  const nextPayday = getMonthRange(addMonths(sample.currentMonth, 1), 1).start;
  sample.addRow('reminders', {
    title: SALARY.source,
    type: 'task',
    dueAt: combineDayAndTime(nextPayday, '00:00'),
    repeat: 'monthly',
    expectedAmountMinor: SALARY.amountMinor,
    isIncome: true,
    autoPay: true,
  });
}
