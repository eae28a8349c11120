import { MAX_MINOR_DIGITS } from '../../money/currency';
import * as field from '../fields';
import { defineTable } from '../tableDefinition';

export const MAX_MONTH_START_DAY = 28;

export const users = defineTable(
  {
    email: field.longText,
    displayName: field.makeNullable(field.shortText),
    currency: field.currencyCode,
    minorDigits: field.defineInteger(0, MAX_MINOR_DIGITS),
    monthStartDay: field.setDefault(field.defineInteger(1, MAX_MONTH_START_DAY), 1),
    briefingTime: field.setDefault(field.timeOfDay, '08:00'),
    biometricEnabled: field.flag,
    createdAt: field.instant,
  },
  { serverFields: ['email', 'currency', 'minorDigits', 'createdAt'] },
);

export const deviceTokens = defineTable({ token: field.longText, platform: field.name });

/** A recommendation that the user put away for one month. */
export const dismissals = defineTable({ month: field.month, recommendationKey: field.longText });
