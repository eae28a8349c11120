import type { Month } from '@waypurse/domain/calendar/month';
import type { Expense } from '@waypurse/domain/records/schema';
import { CATEGORY_COLORS } from '@waypurse/domain/records/tables/categories';
import {
  FUEL_FILLS,
  FUEL_UNITS,
  VEHICLE_COST_TYPES,
} from '@waypurse/domain/records/tables/expenses';
import { boolean, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { day, defineIndexes, instant, money, RECORD_COLUMNS } from '../columns';

export const categories = pgTable(
  'categories',
  {
    ...RECORD_COLUMNS,
    name: text().notNull(),
    icon: text().notNull(),
    color: text({ enum: CATEGORY_COLORS }).notNull(),
    isDefault: boolean().notNull(),
    rollover: boolean().notNull(),
  },
  defineIndexes('categories'),
);

export const budgets = pgTable(
  'budgets',
  {
    ...RECORD_COLUMNS,
    month: text().$type<Month>().notNull(),
    categoryId: uuid().notNull(),
    limitMinor: money().notNull(),
  },
  defineIndexes('budgets'),
);

export const expenses = pgTable(
  'expenses',
  {
    ...RECORD_COLUMNS,
    amountMinor: money().notNull(),
    kind: text().$type<Expense['kind']>().notNull(),
    date: day().notNull(),
    categoryId: uuid().notNull(),
    merchant: text(),
    note: text(),
    eventId: uuid(),
    vehicleId: uuid(),
    vehicleCostType: text({ enum: VEHICLE_COST_TYPES }),
    reminderId: uuid(),
    importId: uuid(),
    splitId: uuid(),
    foreignAmountMinor: money(),
    foreignCurrency: text(),
    exchangeRate: text(),
    fuelQuantityMilli: integer(),
    fuelUnit: text({ enum: FUEL_UNITS }),
    fuelFill: text({ enum: FUEL_FILLS }),
    createdAt: instant().notNull(),
  },
  defineIndexes('expenses'),
);

export const incomes = pgTable(
  'incomes',
  {
    ...RECORD_COLUMNS,
    amountMinor: money().notNull(),
    date: day().notNull(),
    source: text(),
    note: text(),
    reminderId: uuid(),
    importId: uuid(),
    createdAt: instant().notNull(),
  },
  defineIndexes('incomes'),
);

export const imports = pgTable(
  'imports',
  {
    ...RECORD_COLUMNS,
    fileName: text().notNull(),
    accountName: text().notNull(),
    layoutKey: text(),
    layout: text(),
    createdAt: instant().notNull(),
  },
  defineIndexes('imports'),
);

export const dismissals = pgTable(
  'dismissals',
  {
    ...RECORD_COLUMNS,
    month: text().$type<Month>().notNull(),
    recommendationKey: text().notNull(),
  },
  defineIndexes('dismissals'),
);
