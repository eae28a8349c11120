import * as field from '../fields';
import { defineTable, END_NOT_BEFORE_START } from '../tableDefinition';

export const TIMELINE_KINDS = [
  'travel',
  'employment',
  'immigration',
  'family',
  'education',
  'achievement',
] as const;

export const timelineEntries = defineTable(
  {
    kind: field.defineEnum(TIMELINE_KINDS),
    title: field.name,
    startDate: field.day,
    endDate: field.makeNullable(field.day),
    note: field.note,
  },
  { checks: [END_NOT_BEFORE_START] },
);
