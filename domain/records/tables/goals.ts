import * as field from '../fields';
import { defineTable, END_NOT_BEFORE_START } from '../tableDefinition';

export const GOAL_TYPES = [
  'emergency',
  'travel',
  'property',
  'education',
  'investment',
  'loan_payoff',
] as const;
export const GOAL_STATUSES = ['active', 'completed', 'archived'] as const;

export const savingsGoals = defineTable(
  {
    name: field.name,
    type: field.defineEnum(GOAL_TYPES),
    targetMinor: field.positiveMoney,
    /** Saved before the goal was made. It counts as saved, and not as pace. */
    openingMinor: field.setDefault(field.nonNegativeMoney, 0),
    startDate: field.day,
    targetDate: field.makeNullable(field.day),
    status: field.setDefault(field.defineEnum(GOAL_STATUSES), 'active'),
  },
  {
    checks: [
      {
        field: 'targetDate',
        message: END_NOT_BEFORE_START.message,
        isValid: ({ startDate, targetDate }) => targetDate === null || targetDate >= startDate,
      },
    ],
  },
);

export const contributions = defineTable(
  {
    goalId: field.id,
    date: field.recordedDay,
    /** Negative for a withdrawal. */
    amountMinor: field.nonZeroMoney,
  },
  { links: { goalId: { parent: 'savings-goals', onDelete: 'cascade' } } },
);
