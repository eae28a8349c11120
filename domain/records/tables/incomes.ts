import * as field from '../fields';
import { defineTable } from '../tableDefinition';

export const incomes = defineTable(
  {
    amountMinor: field.positiveMoney,
    date: field.recordedDay,
    source: field.makeNullable(field.shortText),
    note: field.note,
    reminderId: field.makeNullable(field.id),
    importId: field.makeNullable(field.id),
    createdAt: field.instant,
  },
  {
    links: {
      reminderId: { parent: 'reminders', onDelete: 'setNull' },
      importId: { parent: 'imports', onDelete: 'setNull' },
    },
  },
);
