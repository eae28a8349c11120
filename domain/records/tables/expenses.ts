import { OTHER_CATEGORY_ID } from '../defaultCategories';
import * as field from '../fields';
import { defineTable } from '../tableDefinition';

export const VEHICLE_COST_TYPES = [
  'fuel',
  'parking',
  'service',
  'repair',
  'insurance',
  'mot',
  'maintenance',
  'other',
] as const;
export const FUEL_UNITS = ['litre', 'uk_gallon', 'us_gallon', 'kwh'] as const;
/** `full_after_missed` is a full tank whose previous fill was not recorded. */
export const FUEL_FILLS = ['full', 'partial', 'full_after_missed'] as const;

export const MAX_FOREIGN_MINOR = 10 ** 15;
export const MAX_FUEL_QUANTITY_MILLI = 10_000_000;

export const expenses = defineTable(
  {
    /** Always positive. `getSignedAmount` applies the sign of `kind`. */
    amountMinor: field.positiveMoney,
    kind: field.setDefault(field.defineEnum(['expense', 'refund']), 'expense'),
    date: field.recordedDay,
    categoryId: field.setDefault(field.id, OTHER_CATEGORY_ID),
    merchant: field.makeNullable(field.shortText),
    note: field.note,
    eventId: field.makeNullable(field.id),
    vehicleId: field.makeNullable(field.id),
    vehicleCostType: field.makeNullable(field.defineEnum(VEHICLE_COST_TYPES)),
    reminderId: field.makeNullable(field.id),
    importId: field.makeNullable(field.id),
    /** Shared by the parts of one purchase that is split across categories. */
    splitId: field.makeNullable(field.id),
    /** In the decimals of `foreignCurrency`. A change of the account's currency leaves it alone. */
    foreignAmountMinor: field.makeNullable(field.defineInteger(1, MAX_FOREIGN_MINOR)),
    foreignCurrency: field.makeNullable(field.currencyCode),
    exchangeRate: field.makeNullable(field.exchangeRate),
    /** Thousandths of `fuelUnit`. */
    fuelQuantityMilli: field.makeNullable(field.defineInteger(1, MAX_FUEL_QUANTITY_MILLI)),
    fuelUnit: field.makeNullable(field.defineEnum(FUEL_UNITS)),
    fuelFill: field.makeNullable(field.defineEnum(FUEL_FILLS)),
    createdAt: field.instant,
  },
  {
    links: {
      categoryId: { parent: 'categories', onDelete: 'reassign', fallbackId: OTHER_CATEGORY_ID },
      eventId: { parent: 'events', onDelete: 'setNull' },
      vehicleId: { parent: 'vehicles', onDelete: 'setNull' },
      reminderId: { parent: 'reminders', onDelete: 'setNull' },
      importId: { parent: 'imports', onDelete: 'setNull' },
    },
    checks: [
      {
        field: 'foreignCurrency',
        message: 'A foreign amount and its currency go together',
        isValid: (row) => (row.foreignAmountMinor === null) === (row.foreignCurrency === null),
      },
    ],
  },
);
