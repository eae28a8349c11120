import type { Instant } from '../calendar/instant';
import type { Field } from './fieldSchema';
import type { Link, RowCheck, RowIdentity, TableDefinition } from './tableDefinition';
import { mapTables, type TableName } from './tableNames';
import { deviceTokens, dismissals, users } from './tables/account';
import { budgets, categories } from './tables/categories';
import { events } from './tables/events';
import { expenses } from './tables/expenses';
import { attachments, vehicleDocuments } from './tables/files';
import { contributions, savingsGoals } from './tables/goals';
import { imports } from './tables/imports';
import { incomes } from './tables/incomes';
import { reminders } from './tables/reminders';
import { timelineEntries } from './tables/timeline';
import { mileageLogs, vehicles } from './tables/vehicles';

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
} satisfies Record<TableName, unknown>;

type RowOf<Definition> =
  Definition extends TableDefinition<infer Values>
    ? { readonly [Name in keyof Values]: Values[Name] }
    : never;

export type User = RowOf<typeof users>;
export type Category = RowOf<typeof categories>;
export type Budget = RowOf<typeof budgets>;
export type Vehicle = RowOf<typeof vehicles>;
export type MileageLog = RowOf<typeof mileageLogs>;
export type VehicleDocument = RowOf<typeof vehicleDocuments>;
export type LifeEvent = RowOf<typeof events>;
export type SavingsGoal = RowOf<typeof savingsGoals>;
export type Contribution = RowOf<typeof contributions>;
export type Reminder = RowOf<typeof reminders>;
export type TimelineEntry = RowOf<typeof timelineEntries>;
export type StatementImport = RowOf<typeof imports>;
export type Expense = RowOf<typeof expenses>;
export type Income = RowOf<typeof incomes>;
export type Attachment = RowOf<typeof attachments>;
type Dismissal = RowOf<typeof dismissals>;
type DeviceToken = RowOf<typeof deviceTokens>;

interface RowByTable {
  users: User;
  categories: Category;
  budgets: Budget;
  vehicles: Vehicle;
  'mileage-logs': MileageLog;
  'vehicle-documents': VehicleDocument;
  events: LifeEvent;
  'savings-goals': SavingsGoal;
  contributions: Contribution;
  reminders: Reminder;
  'timeline-entries': TimelineEntry;
  imports: StatementImport;
  expenses: Expense;
  incomes: Income;
  attachments: Attachment;
  dismissals: Dismissal;
  'device-tokens': DeviceToken;
}

/** A live row. Every field is present; an optional one is null. */
export type Row<Table extends TableName = TableName> = RowByTable[Table];

/** What a delete leaves: no content, and an `updatedAt` newer than the row's was. */
export interface Tombstone extends RowIdentity {
  deletedAt: Instant;
}

export type StoredRow<Table extends TableName = TableName> = Row<Table> | Tombstone;

/** A row as seen by code that is generic over tables. */
export type FieldValues = Readonly<Record<string, unknown>>;

/** A table's definition without its row type, for code that is generic over tables. */
export interface TableMetadata {
  fields: [name: string, schema: Field<unknown>][];
  /** Every field, in order, with its default. A required field is undefined. */
  defaults: FieldValues;
  moneyFields: string[];
  serverFields: string[];
  links: (Link & { field: string })[];
  checks: RowCheck<FieldValues>[];
}

export const TABLE_METADATA = mapTables((table): TableMetadata => {
  const definition = TABLES[table] as unknown as TableDefinition<FieldValues>;
  const fields = Object.entries(definition.fields);
  return {
    fields,
    defaults: Object.fromEntries(fields.map(([name, schema]) => [name, schema.getDefault()])),
    moneyFields: fields.filter(([, schema]) => schema.meta()?.isMoney).map(([name]) => name),
    serverFields: definition.serverFields,
    links: Object.entries(definition.links).map(([field, link]) => ({ field, ...(link as Link) })),
    checks: definition.checks,
  };
});
