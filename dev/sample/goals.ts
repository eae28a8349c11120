import { addDays, addMonthsToDay } from '@waypurse/domain/calendar/day';
import { getMonthRange } from '@waypurse/domain/calendar/month';
import type { SavingsGoal } from '@waypurse/domain/records/schema';

import type { SampleBuilder } from './SampleBuilder';

/** Offsets are in months from the start of the current one. */
interface SampleGoal extends Partial<SavingsGoal> {
  startOffset: number;
  targetOffset?: number;
  /** One contribution a month, from `startOffset`. */
  amountsMinor: number[];
}

const GOALS: SampleGoal[] = [
  {
    name: 'Rainy day fund',
    type: 'emergency',
    targetMinor: 450_000,
    openingMinor: 180_000,
    startOffset: -9,
    amountsMinor: [15_000, 15_000, 15_000, 20_000, 15_000, -9000, 20_000, 15_000, 12_000, 18_000],
  },
  {
    name: 'Honeymoon',
    type: 'travel',
    targetMinor: 240_000,
    openingMinor: 66_000,
    startOffset: -5,
    targetOffset: 6,
    amountsMinor: [10_000, 15_000, 17_000, 12_000, 12_000, 12_000],
  },
  {
    name: 'House deposit',
    type: 'property',
    targetMinor: 1_800_000,
    openingMinor: 520_000,
    startOffset: -6,
    targetOffset: 48,
    amountsMinor: [20_000, 20_000, 25_000, 25_000, 25_000, 25_000, 25_000],
  },
  {
    name: 'Clear the credit card',
    type: 'loan_payoff',
    targetMinor: 140_000,
    startOffset: -12,
    status: 'completed',
    amountsMinor: [35_000, 35_000, 35_000, 35_000],
  },
  {
    name: 'Pottery course',
    type: 'education',
    targetMinor: 60_000,
    startOffset: -11,
    status: 'archived',
    amountsMinor: [5000, 5000],
  },
];

export function addGoals(sample: SampleBuilder): void {
  const monthStart = getMonthRange(sample.currentMonth, 1).start;
  for (const { startOffset, targetOffset, amountsMinor, ...values } of GOALS) {
    const goal = sample.addRow('savings-goals', {
      ...values,
      startDate: addMonthsToDay(monthStart, startOffset),
      targetDate: targetOffset ? addDays(addMonthsToDay(monthStart, targetOffset), -1) : null,
    });
    for (const [index, amountMinor] of amountsMinor.entries()) {
      const date = addMonthsToDay(goal.startDate, index);
      sample.addRow('contributions', { goalId: goal.id, date, amountMinor });
    }
  }
}
