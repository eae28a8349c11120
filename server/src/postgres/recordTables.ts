import type { Instant } from '@waypurse/domain/calendar/instant';
import type { Row } from '@waypurse/domain/records/schema';
import type { TableName } from '@waypurse/domain/records/tableNames';
import { getTableColumns } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import type { RECORD_COLUMNS } from './columns';
import { deviceTokens, users } from './schema/accounts';
import { attachments, vehicleDocuments } from './schema/documents';
import { contributions, events, reminders, savingsGoals, timelineEntries } from './schema/plans';
import { budgets, categories, dismissals, expenses, imports, incomes } from './schema/spending';
import { mileageLogs, vehicles } from './schema/vehicles';

const TABLES = {
  users,
  categories,
  budgets,
  vehicles,
  'mileage-logs': mileageLogs,
  'vehicle-documents': vehicleDocuments,
  events,
  'savings-goals': savingsGoals,
  contributions,
  reminders,
  'timeline-entries': timelineEntries,
  imports,
  expenses,
  incomes,
  attachments,
  dismissals,
  'device-tokens': deviceTokens,
};

type DomainRow<Table extends TableName> = Row<Table> & { userId: string; syncedAt: Instant };

/** A table satisfies its entry only if its row type and the domain's are mutually assignable. */
type TablesMatchingDomain = {
  [Table in TableName]: DomainRow<Table> extends (typeof TABLES)[Table]['$inferSelect']
    ? { $inferSelect: DomainRow<Table> }
    : never;
};

export type RecordTable = PgTable & Record<keyof typeof RECORD_COLUMNS, PgColumn>;

export const RECORD_TABLES: Record<TableName, RecordTable> = TABLES satisfies TablesMatchingDomain;

export function getColumn(table: PgTable, field: string): PgColumn {
  const column = getTableColumns(table)[field];
  if (!column) throw new RangeError(`field must name a column, got "${field}"`);
  return column;
}
