import { randomUUID } from 'node:crypto';

import type { WireWrite } from '@waypurse/domain/api/contract';
import * as field from '@waypurse/domain/records/fields';
import { deriveBudgetId } from '@waypurse/domain/records/ids';
import type { FieldValues } from '@waypurse/domain/records/schema';
import { TABLE_NAMES, type TableName } from '@waypurse/domain/records/tableNames';
import { MAX_BATCH_BYTES } from '@waypurse/domain/writes/write';
import { type IRouter, json, type Request, type RequestHandler } from 'express';

import { getUserId } from '../auth/requireSession';
import { compressReply } from '../http/compressReply';
import { omitEmptyFields, parseJsonBody, parseTextFields, requireObject } from '../http/input';
import { mergeFields } from './mergeFields';
import type { PullService } from './PullService';
import type { WriteService } from './WriteService';

const PAGE_QUERY = {
  since: field.makeNullable(field.instant),
  cursor: field.makeNullable(field.shortText),
  format: field.makeNullable(field.defineEnum(['packed'])),
};
const BATCH_QUERY = { rows: field.makeNullable(field.defineEnum(['none'])) };

// Express tries routes in order, and most requests are for expenses.
const TABLES_IN_MATCH_ORDER = new Set<TableName>(['expenses', ...TABLE_NAMES]);

const parseBatchBody = json({ limit: MAX_BATCH_BYTES });

/** A budget's id is derived, so that a month and category have one limit. */
function generateId(table: TableName, values: FieldValues): string {
  if (table !== 'budgets') return randomUUID();
  const { month, categoryId } = parseTextFields(values, {
    month: field.month,
    categoryId: field.id,
  });
  return deriveBudgetId(month, categoryId);
}

export function addRecordRoutes(router: IRouter, writes: WriteService, pulls: PullService): void {
  function handleWrite(readWrite: (request: Request) => WireWrite): RequestHandler {
    return async (request, response) => {
      const { minorDigits } = request.query;
      const statedDigits = minorDigits ? Number(minorDigits) : undefined;
      response.json(await writes.applyWrite(getUserId(response), readWrite(request), statedDigits));
    };
  }

  router.get('/changes', async (_request, response) => {
    response.json(await pulls.getChanges(getUserId(response)));
  });

  router.post('/batch', parseBatchBody, compressReply, async ({ body, query }, response) => {
    const includeRows = parseTextFields(omitEmptyFields(query), BATCH_QUERY).rows !== 'none';
    response.json(await writes.applyBatch(getUserId(response), body, { includeRows }));
  });

  router.post('/account/currency', parseJsonBody, async ({ body }, response) => {
    const { currency } = parseTextFields(body, { currency: field.currencyCode });
    response.json(await writes.changeCurrency(getUserId(response), currency));
  });

  for (const table of TABLES_IN_MATCH_ORDER) {
    router
      .route(`/${table}`)
      .get(compressReply, async (request, response) => {
        const { format, ...query } = parseTextFields(omitEmptyFields(request.query), PAGE_QUERY);
        const userId = getUserId(response);
        response.json(
          format === 'packed'
            ? await pulls.getPackedPage(userId, table, query)
            : await pulls.getPage(userId, table, query),
        );
      })
      .post(
        parseJsonBody,
        handleWrite(({ body }) => {
          const values = requireObject('body', body);
          const row = mergeFields(values, { id: values.id ?? generateId(table, values) });
          return { op: 'create', table, row };
        }),
      );

    router
      .route(`/${table}/:id`)
      .put(
        parseJsonBody,
        handleWrite(({ body, params }) => {
          const row = mergeFields(requireObject('body', body), { id: params.id });
          return { op: 'update', table, row };
        }),
      )
      .delete(
        handleWrite(({ params, query }) => {
          const row = { id: params.id, updatedAt: omitEmptyFields(query).updatedAt };
          return { op: 'delete', table, row };
        }),
      );
  }
}
