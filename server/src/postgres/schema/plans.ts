import type { Reminder } from '@waypurse/domain/records/schema';
import { EVENT_TYPES } from '@waypurse/domain/records/tables/events';
import { GOAL_STATUSES, GOAL_TYPES } from '@waypurse/domain/records/tables/goals';
import { REMINDER_REPEATS, REMINDER_TYPES } from '@waypurse/domain/records/tables/reminders';
import { TIMELINE_KINDS } from '@waypurse/domain/records/tables/timeline';
import { boolean, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { day, defineIndexes, instant, money, RECORD_COLUMNS } from '../columns';

export const events = pgTable(
  'events',
  {
    ...RECORD_COLUMNS,
    name: text().notNull(),
    type: text({ enum: EVENT_TYPES }).notNull(),
    startDate: day().notNull(),
    endDate: day(),
    budgetMinor: money().notNull(),
  },
  defineIndexes('events'),
);

export const savingsGoals = pgTable(
  'savings_goals',
  {
    ...RECORD_COLUMNS,
    name: text().notNull(),
    type: text({ enum: GOAL_TYPES }).notNull(),
    targetMinor: money().notNull(),
    openingMinor: money().notNull(),
    startDate: day().notNull(),
    targetDate: day(),
    status: text({ enum: GOAL_STATUSES }).notNull(),
  },
  defineIndexes('savings-goals'),
);

export const contributions = pgTable(
  'contributions',
  {
    ...RECORD_COLUMNS,
    goalId: uuid().notNull(),
    date: day().notNull(),
    amountMinor: money().notNull(),
  },
  defineIndexes('contributions'),
);

export const reminders = pgTable(
  'reminders',
  {
    ...RECORD_COLUMNS,
    title: text().notNull(),
    type: text({ enum: REMINDER_TYPES }).notNull(),
    dueAt: instant(),
    repeat: text({ enum: REMINDER_REPEATS }).notNull(),
    expectedAmountMinor: money(),
    vehicleId: uuid(),
    dueMileage: integer(),
    eventId: uuid(),
    status: text().$type<Reminder['status']>().notNull(),
    completedAt: instant(),
    pushSent: boolean().notNull(),
    seriesId: uuid(),
    occurrenceIndex: integer().notNull(),
    anchorDate: day(),
    anchorTime: text(),
    anchorIndex: integer().notNull(),
    repeatInterval: integer().notNull(),
    repeatCount: integer(),
    repeatUntil: day(),
    repeatDistance: integer(),
    deadlineDate: day(),
    warnDaysBefore: integer(),
    categoryId: uuid(),
    merchant: text(),
    autoPay: boolean().notNull(),
    completedAutomatically: boolean().notNull(),
    isIncome: boolean().notNull(),
  },
  defineIndexes('reminders', ['seriesId']),
);

export const timelineEntries = pgTable(
  'timeline_entries',
  {
    ...RECORD_COLUMNS,
    kind: text({ enum: TIMELINE_KINDS }).notNull(),
    title: text().notNull(),
    startDate: day().notNull(),
    endDate: day(),
    note: text(),
  },
  defineIndexes('timeline-entries'),
);
