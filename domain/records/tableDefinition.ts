import type { Day } from '../calendar/day';
import type { Instant } from '../calendar/instant';
import * as field from './fields';
import type { Field } from './fieldSchema';
import type { TableName } from './tableNames';

export interface RowIdentity {
  id: string;
  /** Decides conflicts, and nothing else. */
  updatedAt: Instant;
}

/** A field that holds a parent's id, and what deleting that parent does to the row. */
export type Link =
  | { parent: TableName; onDelete: 'cascade' | 'setNull' }
  | { parent: TableName; onDelete: 'reassign'; fallbackId: string };

/** A constraint over several fields of one row. Its message is reported for `field`. */
export interface RowCheck<Row> {
  field: keyof Row & string;
  message: string;
  isValid(row: Row): boolean;
}

type Fields<Values> = { [Name in keyof Values]: Field<Values[Name]> };

export interface TableDefinition<Row> {
  fields: Fields<Row>;
  links: Partial<Record<keyof Row, Link>>;
  checks: RowCheck<Row>[];
  /** Set by the server alone. A table that has any gets its rows from a dedicated route. */
  serverFields: (keyof Row & string)[];
}

export function defineTable<Values>(
  fields: Fields<Values>,
  options: Partial<Omit<TableDefinition<NoInfer<Values> & RowIdentity>, 'fields'>> = {},
): TableDefinition<Values & RowIdentity> {
  return {
    fields: { id: field.id, updatedAt: field.instant, ...fields } as Fields<Values & RowIdentity>,
    links: {},
    checks: [],
    serverFields: [],
    ...options,
  };
}

export const END_NOT_BEFORE_START: RowCheck<{ startDate: Day; endDate: Day | null }> = {
  field: 'endDate',
  message: 'Can’t be before the start date',
  isValid: ({ startDate, endDate }) => endDate === null || endDate >= startDate,
};
