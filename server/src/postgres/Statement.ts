import { hash } from 'node:crypto';

import { fillPlaceholders, type Query, type SQLWrapper } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import { TypeOverrides, types } from 'pg';

import { parseTimestamp } from './columns';
import type { Connection } from './connection';

const DIALECT = new PgDialect({ casing: 'snake_case' });

const DOMAIN_TYPES = new TypeOverrides();
DOMAIN_TYPES.setTypeParser(types.builtins.INT8, Number);
DOMAIN_TYPES.setTypeParser(types.builtins.DATE, String);
DOMAIN_TYPES.setTypeParser(types.builtins.TIMESTAMPTZ, parseTimestamp);

/**
 * A Drizzle query that is compiled once, and prepared on each connection that runs it. Drizzle's
 * own `prepare` is bound to one connection, and maps results too slowly for pages of rows.
 */
export class Statement {
  private readonly query: Query;
  private readonly name: string;

  constructor(query: SQLWrapper) {
    this.query = DIALECT.sqlToQuery(query.getSQL());
    this.name = hash('sha256', this.query.sql, 'base64url');
  }

  /** Returns each row as an array of its column values. */
  async execute(
    connection: Connection,
    placeholders: Record<string, unknown>,
  ): Promise<unknown[][]> {
    const { rows } = await connection.query({
      name: this.name,
      text: this.query.sql,
      values: fillPlaceholders(this.query.params, placeholders),
      rowMode: 'array',
      types: DOMAIN_TYPES,
    });
    return rows;
  }
}
