import type {
  ActionResult,
  BatchResponse,
  PageMetadata,
  SessionResponse,
  WireWrite,
} from '@waypurse/domain/api/contract';
import { type FieldValues, TABLE_METADATA } from '@waypurse/domain/records/schema';
import type { TableName } from '@waypurse/domain/records/tableNames';

import type { Credentials } from '@/api/backend';

import { generateCredentials } from '../support/credentials';
import { ApiClient, type Reply } from './ApiClient';
import { createPdf, SAMPLE_VALUES } from './sampleRows';

export type ApiRow = FieldValues & { id: string };
type Page = PageMetadata & { rows: ApiRow[] };

/** A signed-in client. */
export class SessionClient extends ApiClient {
  constructor(
    url: string,
    readonly credentials: Credentials,
    readonly session: SessionResponse,
  ) {
    super(url, session.accessToken);
  }

  static async signUp(url: string, currency?: string): Promise<SessionClient> {
    const credentials = generateCredentials();
    const session = await new ApiClient(url).fetchBody<SessionResponse>('POST', '/auth/signup', {
      ...credentials,
      currency,
    });
    return new SessionClient(url, credentials, session);
  }

  /** Starts another session of the same account, as a second phone does. */
  async signInAgain(): Promise<SessionClient> {
    const session = await this.fetchBody<SessionResponse>('POST', '/auth/login', this.credentials);
    return new SessionClient(this.url, this.credentials, session);
  }

  /** The same session, on another process of the same database. */
  connectTo(url: string): SessionClient {
    return new SessionClient(url, this.credentials, this.session);
  }

  /** Creates a sample row through its route, and the parent that it needs if `values` has none. */
  async createRow(table: TableName, values: FieldValues = {}): Promise<ApiRow> {
    const row: Record<string, unknown> = { ...SAMPLE_VALUES[table], ...values };
    const owners = TABLE_METADATA[table].links.filter(({ onDelete }) => onDelete === 'cascade');
    if (owners[0] && !owners.some(({ field }) => field in row)) {
      row[owners[0].field] = (await this.createRow(owners[0].parent)).id;
    }
    const { status, body, bytes } = await this.sendCreate(table, row);
    if (status !== 200) throw new Error(`Creating a row of ${table} returned ${status}: ${bytes}`);
    return body as ApiRow;
  }

  sendCreate(table: TableName, row: FieldValues): Promise<Reply> {
    if (table === 'vehicle-documents') {
      return this.uploadFile(`/vehicles/${row.vehicleId}/documents`, row, createPdf());
    }
    if (table === 'attachments') return this.uploadFile('/attachments', row, createPdf());
    return this.send('POST', `/${table}`, row);
  }

  async pushActions(actions: WireWrite[][], minorDigits?: number): Promise<ActionResult[]> {
    return (await this.fetchBody<BatchResponse>('POST', '/batch', { actions, minorDigits }))
      .results;
  }

  /** Follows the cursor to the last page. */
  async pullTable(
    table: TableName,
    since: string | null = null,
  ): Promise<{ rows: ApiRow[]; since: string | null }> {
    const rows: ApiRow[] = [];
    let page: Page | undefined;
    do {
      const path: string = `/${table}?since=${since ?? ''}&cursor=${page?.cursor ?? ''}`;
      page = await this.fetchBody<Page>('GET', path);
      rows.push(...page.rows);
    } while (page.cursor);
    return { rows, since: page.since };
  }

  async findRow(table: TableName, id: string): Promise<ApiRow | undefined> {
    return (await this.pullTable(table)).rows.find((row) => row.id === id);
  }
}
