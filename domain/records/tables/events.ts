import * as field from '../fields';
import { defineTable, END_NOT_BEFORE_START } from '../tableDefinition';

export const EVENT_TYPES = [
  'holiday',
  'business_trip',
  'birthday',
  'wedding',
  'education',
  'party',
  'custom',
] as const;

export const events = defineTable(
  {
    name: field.name,
    type: field.defineEnum(EVENT_TYPES),
    startDate: field.day,
    endDate: field.makeNullable(field.day),
    budgetMinor: field.nonNegativeMoney,
  },
  { checks: [END_NOT_BEFORE_START] },
);
