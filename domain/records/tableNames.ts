/** Every table by its API path. A parent precedes the tables that link to it. */
export const TABLE_NAMES = [
  'users',
  'categories',
  'budgets',
  'vehicles',
  'mileage-logs',
  'vehicle-documents',
  'events',
  'savings-goals',
  'contributions',
  'reminders',
  'timeline-entries',
  'imports',
  'expenses',
  'incomes',
  'attachments',
  'dismissals',
  'device-tokens',
] as const;

export type TableName = (typeof TABLE_NAMES)[number];

/** Builds an object with one entry for each table. */
export function mapTables<Value>(getValue: (table: TableName) => Value): Record<TableName, Value> {
  return Object.fromEntries(TABLE_NAMES.map((table) => [table, getValue(table)])) as Record<
    TableName,
    Value
  >;
}
