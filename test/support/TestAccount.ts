import { getLocalDay } from '@waypurse/domain/calendar/day';
import { advanceInstant, toInstant } from '@waypurse/domain/calendar/instant';
import { getCalendarMonth } from '@waypurse/domain/calendar/month';
import { deriveBudgetId } from '@waypurse/domain/records/ids';
import { isTombstone } from '@waypurse/domain/records/rows';
import type { Row } from '@waypurse/domain/records/schema';
import type { TableName } from '@waypurse/domain/records/tableNames';

import type { Credentials } from '@/api/backend';
import { createAuthApi, createSyncApi } from '@/api/httpBackend';
import { createHttpTransport, type Transport } from '@/api/transport';

import { generateCredentials } from './credentials';
import { buildRow, REQUIRED_VALUES } from './ledger';

/** As `buildRow`, but `date` defaults to today and `month` to this month. */
function buildCurrentRow(table: TableName, values: object) {
  const today = getLocalDay(Date.now());
  const row = buildRow(table, {
    ...('date' in REQUIRED_VALUES[table] && { date: today }),
    ...('month' in REQUIRED_VALUES[table] && { month: getCalendarMonth(today) }),
    ...values,
  });
  return table === 'budgets' ? { ...row, id: deriveBudgetId(row.month, row.categoryId) } : row;
}

/** Reads and writes an account through the API, as another of the user's phones would. */
export class TestAccount {
  constructor(
    private readonly apiUrl: string,
    public credentials: Credentials,
  ) {}

  static async signUp(apiUrl: string, currency = 'GBP') {
    const credentials = generateCredentials();
    await createAuthApi(createHttpTransport(apiUrl)).signUp({ ...credentials, currency });
    return new TestAccount(apiUrl, credentials);
  }

  /** Signs in for each request, so that it still works after a test moves the server's clock. */
  readonly send: Transport = async (request) => {
    const transport = createHttpTransport(this.apiUrl);
    const { accessToken } = await createAuthApi(transport).signIn(this.credentials);
    return transport({ ...request, headers: { Authorization: `Bearer ${accessToken}` } });
  };

  /** Creates one row from each object of `valuesList`, and returns the rows with their ids. */
  async seedRows<Table extends TableName>(table: Table, valuesList: object[]) {
    const rows = valuesList.map((values) => buildCurrentRow(table, values));
    await this.pushAction(rows.map((row) => ({ op: 'create', table, row })));
    return rows as Row<Table>[];
  }

  async updateRow(table: TableName, row: Row, values: object) {
    const updatedAt = advanceInstant(toInstant(Date.now()), row.updatedAt);
    await this.pushAction([{ op: 'update', table, row: { ...row, ...values, updatedAt } }]);
  }

  /** The live rows that the server holds. */
  async fetchRows<Table extends TableName>(table: Table): Promise<Row<Table>[]> {
    const rows = [];
    let cursor = null;
    do {
      const { data: page } = await this.send({ url: `/${table}`, params: { cursor } });
      rows.push(...page.rows);
      cursor = page.cursor;
    } while (cursor !== null);
    return rows.filter((row) => !isTombstone(row));
  }

  private async pushAction(action) {
    const { results } = await createSyncApi(this.send).pushActions({ actions: [action] });
    const [result] = results;
    if ('error' in result) throw new Error(`The API refused: ${JSON.stringify(result.error)}`);
  }
}
