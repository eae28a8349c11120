import * as field from '../fields';
import { defineTable } from '../tableDefinition';

export const DOCUMENT_KINDS = ['insurance', 'mot', 'registration', 'service', 'other'] as const;
export const MAX_FILE_BYTES = 10 * 1024 * 1024;

const FILE_FIELDS = {
  title: field.name,
  storageKey: field.name,
  mimeType: field.name,
  sizeBytes: field.defineInteger(1, MAX_FILE_BYTES),
};
const SERVER_FIELDS: (keyof typeof FILE_FIELDS)[] = ['storageKey', 'mimeType', 'sizeBytes'];

export const vehicleDocuments = defineTable(
  {
    vehicleId: field.id,
    kind: field.defineEnum(DOCUMENT_KINDS),
    expiryDate: field.makeNullable(field.day),
    ...FILE_FIELDS,
  },
  {
    links: { vehicleId: { parent: 'vehicles', onDelete: 'cascade' } },
    serverFields: SERVER_FIELDS,
  },
);

export const attachments = defineTable(
  {
    expenseId: field.makeNullable(field.id),
    eventId: field.makeNullable(field.id),
    timelineEntryId: field.makeNullable(field.id),
    ...FILE_FIELDS,
  },
  {
    links: {
      expenseId: { parent: 'expenses', onDelete: 'cascade' },
      eventId: { parent: 'events', onDelete: 'cascade' },
      timelineEntryId: { parent: 'timeline-entries', onDelete: 'cascade' },
    },
    checks: [
      {
        field: 'expenseId',
        message: 'Exactly one of expenseId, eventId and timelineEntryId is required',
        isValid: (row) =>
          [row.expenseId, row.eventId, row.timelineEntryId].filter(Boolean).length === 1,
      },
    ],
    serverFields: SERVER_FIELDS,
  },
);
