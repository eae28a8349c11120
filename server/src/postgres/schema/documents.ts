import { DOCUMENT_KINDS } from '@waypurse/domain/records/tables/files';
import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { day, defineIndexes, RECORD_COLUMNS } from '../columns';

const FILE_COLUMNS = {
  title: text().notNull(),
  storageKey: text().notNull(),
  mimeType: text().notNull(),
  sizeBytes: integer().notNull(),
};

export const vehicleDocuments = pgTable(
  'vehicle_documents',
  {
    ...RECORD_COLUMNS,
    ...FILE_COLUMNS,
    vehicleId: uuid().notNull(),
    kind: text({ enum: DOCUMENT_KINDS }).notNull(),
    expiryDate: day(),
  },
  defineIndexes('vehicle-documents'),
);

export const attachments = pgTable(
  'attachments',
  {
    ...RECORD_COLUMNS,
    ...FILE_COLUMNS,
    expenseId: uuid(),
    eventId: uuid(),
    timelineEntryId: uuid(),
  },
  defineIndexes('attachments'),
);
