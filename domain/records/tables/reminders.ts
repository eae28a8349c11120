import { OTHER_CATEGORY_ID } from '../defaultCategories';
import * as field from '../fields';
import { defineTable } from '../tableDefinition';

export const REMINDER_TYPES = [
  'bill',
  'subscription',
  'renewal',
  'appointment',
  'vehicle_service',
  'travel',
  'task',
] as const;
export const REMINDER_REPEATS = ['none', 'weekly', 'monthly', 'yearly'] as const;

export const DEFAULT_DUE_TIME = '09:00';

/** One occurrence of a reminder. Finishing a repeating one creates the next row of its series. */
export const reminders = defineTable(
  {
    title: field.name,
    type: field.defineEnum(REMINDER_TYPES),
    /** Null only for a service that is due by mileage alone. */
    dueAt: field.makeNullable(field.instant),
    repeat: field.setDefault(field.defineEnum(REMINDER_REPEATS), 'none'),
    expectedAmountMinor: field.makeNullable(field.nonNegativeMoney),
    vehicleId: field.makeNullable(field.id),
    dueMileage: field.makeNullable(field.odometerReading),
    eventId: field.makeNullable(field.id),
    status: field.setDefault(field.defineEnum(['pending', 'done', 'dismissed']), 'pending'),
    completedAt: field.makeNullable(field.instant),
    pushSent: field.flag,

    /** The id of the series' first occurrence. Null on that occurrence itself. */
    seriesId: field.makeNullable(field.id),
    occurrenceIndex: field.setDefault(field.defineInteger(0, 100_000), 0),
    /** The local day and time of occurrence `anchorIndex`. Null means those of `dueAt`. */
    anchorDate: field.makeNullable(field.day),
    anchorTime: field.makeNullable(field.timeOfDay),
    anchorIndex: field.setDefault(field.defineInteger(0, 100_000), 0),
    repeatInterval: field.setDefault(field.defineInteger(1, 99), 1),
    repeatCount: field.makeNullable(field.defineInteger(1, 999)),
    repeatUntil: field.makeNullable(field.day),
    repeatDistance: field.makeNullable(field.defineInteger(1, 1_000_000)),
    /** The last day on which completing it is on time. Null means the day of `dueAt`. */
    deadlineDate: field.makeNullable(field.day),
    warnDaysBefore: field.makeNullable(field.defineInteger(1, 365)),
    categoryId: field.makeNullable(field.id),
    merchant: field.makeNullable(field.shortText),
    autoPay: field.flag,
    completedAutomatically: field.flag,
    /** A repeating income, such as a salary. It is never a bill, a cost due or a forecast cost. */
    isIncome: field.flag,
  },
  {
    links: {
      vehicleId: { parent: 'vehicles', onDelete: 'setNull' },
      eventId: { parent: 'events', onDelete: 'setNull' },
      categoryId: { parent: 'categories', onDelete: 'reassign', fallbackId: OTHER_CATEGORY_ID },
    },
    checks: [
      {
        field: 'dueAt',
        message: 'Choose a date, or a mileage for a service',
        isValid: (row) => row.dueAt !== null || row.dueMileage !== null,
      },
    ],
  },
);
