import * as field from '../fields';
import { defineTable } from '../tableDefinition';

export const ODOMETER_UNITS = ['mi', 'km'] as const;
export const ECONOMY_UNITS = ['uk_mpg', 'us_mpg', 'litres_per_100km'] as const;

export const vehicles = defineTable(
  {
    name: field.name,
    registration: field.makeNullable(field.shortText),
    purchaseDate: field.makeNullable(field.recordedDay),
    purchasePriceMinor: field.makeNullable(field.nonNegativeMoney),
    odometerUnit: field.defineEnum(ODOMETER_UNITS),
    economyUnit: field.makeNullable(field.defineEnum(ECONOMY_UNITS)),
    saleDate: field.makeNullable(field.recordedDay),
    salePriceMinor: field.makeNullable(field.nonNegativeMoney),
  },
  {
    checks: [
      {
        field: 'saleDate',
        message: 'Can’t be before the purchase date',
        isValid: ({ purchaseDate, saleDate }) =>
          purchaseDate === null || saleDate === null || saleDate >= purchaseDate,
      },
    ],
  },
);

export const mileageLogs = defineTable(
  { vehicleId: field.id, date: field.recordedDay, reading: field.odometerReading },
  { links: { vehicleId: { parent: 'vehicles', onDelete: 'cascade' } } },
);
