import { randomUUID } from 'node:crypto';

import { type FieldValues, TABLE_METADATA } from '@waypurse/domain/records/schema';
import { TABLE_NAMES, type TableName } from '@waypurse/domain/records/tableNames';

import { generateCredentials } from '../../support/credentials';
import { SAMPLE_VALUES } from '../sampleRows';
import type { ApiRow, SessionClient } from '../SessionClient';

/** A well-formed request, for the generator to corrupt. */
export interface RequestTemplate {
  method: string;
  /** An Express pattern. `parameter` replaces its one parameter. */
  route: string;
  parameter?: unknown;
  fields?: FieldValues;
  /** Builds the JSON body around the fields, if they are not the whole body. */
  wrapFields?(fields: FieldValues): unknown;
  isUpload?: boolean;
}

function buildTableTemplates(table: TableName, storedRow: ApiRow): RequestTemplate[] {
  const row = { ...storedRow, updatedAt: undefined };
  const write = { op: 'update', table, row, expect: undefined, scope: undefined };
  const wrapWrite = (fields: FieldValues): unknown => ({ actions: [[fields]] });
  const batch = { method: 'POST', route: '/batch' };
  return [
    { method: 'GET', route: `/${table}` },
    { method: 'POST', route: `/${table}`, fields: { ...row, id: undefined } },
    { method: 'PUT', route: `/${table}/:id`, parameter: row.id, fields: row },
    { method: 'DELETE', route: `/${table}/:id`, parameter: randomUUID() },
    { ...batch, fields: write, wrapFields: wrapWrite },
    { ...batch, fields: row, wrapFields: (fields) => wrapWrite({ ...write, row: fields }) },
    {
      ...batch,
      fields: TABLE_METADATA[table].defaults,
      wrapFields: (fields) => wrapWrite({ ...write, expect: [fields] }),
    },
  ];
}

/** At least one template for each route. None has the password, so `account` stays signed in. */
export async function buildRequestTemplates(
  account: SessionClient,
  rows: Record<TableName, ApiRow>,
): Promise<RequestTemplate[]> {
  const { refreshToken } = (await account.signInAgain()).session;
  const { email } = account.credentials;
  const { password } = generateCredentials();
  const uploadFields = { id: undefined, updatedAt: undefined };
  const buildPost = (route: string, fields: FieldValues): RequestTemplate => ({
    method: 'POST',
    route,
    fields,
  });
  return [
    ...TABLE_NAMES.flatMap((table) => buildTableTemplates(table, rows[table])),
    { method: 'GET', route: '/health' },
    { method: 'GET', route: '/changes' },
    { method: 'GET', route: '/documents/:key', parameter: rows.attachments.storageKey },
    { method: 'DELETE', route: '/account', fields: { password } },
    buildPost('/auth/signup', { ...generateCredentials(), currency: 'EUR' }),
    buildPost('/auth/login', { email, password, refreshToken }),
    buildPost('/auth/refresh', { refreshToken: account.session.refreshToken }),
    buildPost('/auth/logout', { refreshToken }),
    buildPost('/auth/reset', { email }),
    buildPost('/auth/reset', { email, password, code: '0000000000' }),
    buildPost('/account/password', { password, newPassword: password }),
    buildPost('/account/currency', { currency: 'EUR' }),
    buildPost('/batch', { actions: [], minorDigits: 2 }),
    {
      ...buildPost('/vehicles/:id/documents', {
        ...uploadFields,
        ...SAMPLE_VALUES['vehicle-documents'],
      }),
      parameter: rows.vehicles.id,
      isUpload: true,
    },
    {
      ...buildPost('/attachments', {
        ...uploadFields,
        title: 'Receipt',
        expenseId: rows.expenses.id,
        eventId: undefined,
      }),
      isUpload: true,
    },
  ];
}
