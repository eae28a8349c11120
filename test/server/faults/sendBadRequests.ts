import { isDeepStrictEqual } from 'node:util';

import type { ErrorResponse } from '@waypurse/domain/api/contract';
import { splitIntoChunks } from '@waypurse/domain/collections/arrays';
import { TABLE_NAMES, type TableName } from '@waypurse/domain/records/tableNames';

import type { Reply } from '../ApiClient';
import { startPostgresServer } from '../postgresServer';
import { type ApiRow, SessionClient } from '../SessionClient';
import { encodeBadRequest, generateBadRequests } from './badRequests';
import { buildRequestTemplates } from './requestTemplates';

export interface BadRequestReport {
  countsByStatus: Record<number, number>;
  /** Each as `METHOD /pattern`. */
  routes: Set<string>;
  violations: string[];
}

const CONCURRENT_REQUEST_COUNT = 8;
const PRIVATE_TEXT = 'Private to the other account';
const PRIVATE_INSTANT = '2026-07-04T01:02:03.456Z';
const NO_LIMIT = { attemptCount: 1_000_000, windowSeconds: 1 };

async function createRowInEachTable(
  account: SessionClient,
  values = {},
): Promise<Record<TableName, ApiRow>> {
  const rows: Partial<Record<TableName, ApiRow>> = { users: account.session.user };
  for (const table of TABLE_NAMES) rows[table] ??= await account.createRow(table, values);
  return rows as Record<TableName, ApiRow>;
}

/** Gives `account` data that is recognizable in a reply. Returns its ids and a storage key. */
async function createPrivateData(account: SessionClient): Promise<unknown[]> {
  const rows = await createRowInEachTable(account, { updatedAt: PRIVATE_INSTANT });
  const fields = { title: 'Receipt', expenseId: rows.expenses.id };
  const upload = await account.uploadFile(
    '/attachments',
    fields,
    Buffer.from(`%PDF-1.7 ${PRIVATE_TEXT}`),
  );
  return [...Object.values(rows).map(({ id }) => id), upload.body.storageKey];
}

function pullAllTables(account: SessionClient): Promise<unknown> {
  return Promise.all(TABLE_NAMES.map((table) => account.pullTable(table)));
}

function findViolation(
  { status, body, bytes }: Reply<Partial<ErrorResponse> | undefined>,
  markers: string[],
): string | undefined {
  if (status >= 500) return `Status ${status}`;
  if (status >= 400 && !body?.error?.message) return 'No error message';
  if (markers.some((marker) => bytes.includes(marker))) return 'Data of another account';
  return undefined;
}

/** Sends corrupted requests as one account, to a server of its own that holds another account. */
export async function sendBadRequests(options: {
  requestCount: number;
  seed: number;
}): Promise<BadRequestReport> {
  const limits = { failedSignInsPerClient: NO_LIMIT, failedSignInsPerEmail: NO_LIMIT };
  const server = await startPostgresServer({ limits });
  try {
    const account = await SessionClient.signUp(server.url);
    const templates = await buildRequestTemplates(account, await createRowInEachTable(account));
    const otherAccount = await SessionClient.signUp(server.url);
    const foreignIds = await createPrivateData(otherAccount);
    const markers = [PRIVATE_TEXT, PRIVATE_INSTANT, otherAccount.credentials.email];
    const expectedData = await pullAllTables(otherAccount);

    const report: BadRequestReport = { countsByStatus: {}, routes: new Set(), violations: [] };
    const badRequests = generateBadRequests(templates, foreignIds, options);
    for (const chunk of splitIntoChunks(badRequests, CONCURRENT_REQUEST_COUNT)) {
      await Promise.all(
        chunk.map(async (badRequest) => {
          const request = await encodeBadRequest(badRequest);
          const reply = await account.sendRaw(request);
          const violation = findViolation(reply, markers);
          report.countsByStatus[reply.status] = (report.countsByStatus[reply.status] ?? 0) + 1;
          const route = `${request.method} ${badRequest.template.route}`;
          report.routes.add(route);
          if (violation)
            report.violations.push(
              `${violation}: ${route} ${JSON.stringify(badRequest.corruption)}`,
            );
        }),
      );
    }
    if (!isDeepStrictEqual(await pullAllTables(otherAccount), expectedData)) {
      report.violations.push('The data of another account changed');
    }
    return report;
  } finally {
    await server.close();
  }
}
