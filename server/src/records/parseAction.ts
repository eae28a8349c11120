import { advanceInstant, type Instant } from '@waypurse/domain/calendar/instant';
import * as field from '@waypurse/domain/records/fields';
import { type FieldValues, TABLE_METADATA } from '@waypurse/domain/records/schema';
import { TABLE_NAMES, type TableName } from '@waypurse/domain/records/tableNames';
import { isPlainObject, type RowParser } from '@waypurse/domain/records/validation';
import type { Action, RecordReader, Write } from '@waypurse/domain/writes/write';

import { createFieldError } from '../http/ApiError';
import { requireObject } from '../http/input';
import { mergeFields } from './mergeFields';

/** `isUndated` marks a write that came without `updatedAt`, and holds the request's time instead. */
export type ParsedAction = readonly (Write & { isUndated?: boolean })[];

const MAX_EXPECT_ALTERNATIVES = 20;
const OPERATION_SCHEMA = field.defineEnum(['create', 'update', 'delete']);
const TABLE_SCHEMA = field.defineEnum(TABLE_NAMES);
const SCOPE_SCHEMA = field.defineEnum(['series']);

function parseExpect(parser: RowParser, table: TableName, input: unknown): FieldValues[] {
  if (
    !Array.isArray(input) ||
    input.length > MAX_EXPECT_ALTERNATIVES ||
    !input.every(isPlainObject)
  ) {
    throw createFieldError(
      'expect',
      `Must be an array of at most ${MAX_EXPECT_ALTERNATIVES} objects`,
    );
  }
  const schemas = new Map(TABLE_METADATA[table].fields);
  return input.map((alternative) => {
    const entries = Object.entries(alternative).map(([name, value]) => {
      const schema = schemas.get(name);
      if (!schema) throw createFieldError('expect', `Must name only fields of ${table}`);
      return [name, parser.parseField(`expect.${name}`, schema, value)];
    });
    return Object.fromEntries(entries);
  });
}

function parseWrite(parser: RowParser, input: unknown, now: Instant): ParsedAction[number] {
  const write = requireObject('write', input);
  const op = parser.parseField('op', OPERATION_SCHEMA, write.op);
  const table = parser.parseField('table', TABLE_SCHEMA, write.table);
  const expect = write.expect == null ? undefined : parseExpect(parser, table, write.expect);
  const scope =
    write.scope == null ? undefined : parser.parseField('scope', SCOPE_SCHEMA, write.scope);
  const sentValues = requireObject('row', write.row);
  const isUndated = sentValues.updatedAt == null;
  const values: FieldValues = isUndated ? mergeFields(sentValues, { updatedAt: now }) : sentValues;

  if (op === 'delete') {
    const id = parser.parseField('id', field.id, values.id);
    const updatedAt = parser.parseField('updatedAt', field.instant, values.updatedAt);
    return { op, table, row: { id, updatedAt }, expect, scope, isUndated };
  }
  const row = parser.parseRow(table, values, TABLE_METADATA[table].serverFields);
  return { op, table, row, expect, scope, isUndated };
}

/** @throws RecordError that names the invalid field. */
export function parseAction(parser: RowParser, input: unknown, now: Instant): ParsedAction {
  if (!Array.isArray(input)) throw createFieldError('action', 'Must be an array of writes');
  return input.map((write) => parseWrite(parser, write, now));
}

/** Makes each undated write newer than its stored row, and than the action's earlier write to it. */
export function stampUndatedWrites(records: RecordReader, action: ParsedAction): Action {
  if (!action.some((write) => write.isUndated)) return action;
  const latestByRow = new Map<string, Instant>();
  return action.map((write) => {
    const { table, row, isUndated } = write;
    const rowKey = `${table}/${row.id}`;
    const previous = latestByRow.get(rowKey) ?? records.getRow(table, row.id)?.updatedAt;
    const updatedAt = isUndated ? advanceInstant(row.updatedAt, previous) : row.updatedAt;
    latestByRow.set(rowKey, updatedAt);
    return { ...write, row: { ...row, updatedAt } } as Write;
  });
}
