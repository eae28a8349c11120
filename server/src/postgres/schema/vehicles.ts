import { ECONOMY_UNITS, ODOMETER_UNITS } from '@waypurse/domain/records/tables/vehicles';
import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { day, defineIndexes, money, RECORD_COLUMNS } from '../columns';

export const vehicles = pgTable(
  'vehicles',
  {
    ...RECORD_COLUMNS,
    name: text().notNull(),
    registration: text(),
    purchaseDate: day(),
    purchasePriceMinor: money(),
    odometerUnit: text({ enum: ODOMETER_UNITS }).notNull(),
    economyUnit: text({ enum: ECONOMY_UNITS }),
    saleDate: day(),
    salePriceMinor: money(),
  },
  defineIndexes('vehicles'),
);

export const mileageLogs = pgTable(
  'mileage_logs',
  {
    ...RECORD_COLUMNS,
    vehicleId: uuid().notNull(),
    date: day().notNull(),
    reading: integer().notNull(),
  },
  defineIndexes('mileage-logs'),
);
