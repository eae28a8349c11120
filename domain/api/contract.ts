/** The JSON that the app and the server exchange. */
import type { Instant } from '../calendar/instant';
import type { PackedRows } from '../records/packing';
import type { FieldValues, StoredRow, Tombstone, User } from '../records/schema';
import type { TableName } from '../records/tableNames';
import type { Write, WriteOptions } from '../writes/write';

export interface ErrorDetail {
  code: string;
  message: string;
  /** For a refused row: the message for each field. */
  fields?: Record<string, string>;
}

export interface ErrorResponse {
  error: ErrorDetail;
}

/** Codes of a 401 or 403 on which the app acts. */
export const AUTH_ERROR_CODES = {
  /** 401 from `/auth/login`. */
  invalidCredentials: 'invalid_credentials',
  /** 401: the access or refresh token is expired, revoked or unknown. */
  invalidToken: 'invalid_token',
  /** 401: the token is genuine, and its account no longer exists. */
  accountDeleted: 'account_deleted',
  /** 403 from an `/account` route that asks for the password again. */
  wrongPassword: 'wrong_password',
} as const;

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

/** From `/auth/signup`, `/auth/login` and `/auth/refresh`. */
export interface SessionResponse extends Tokens {
  user: User;
}

/** A write whose row may leave out the fields that have their default. */
export interface WireWrite extends WriteOptions {
  op: Write['op'];
  table: TableName;
  row: FieldValues;
}

export interface BatchRequest {
  actions: WireWrite[][];
  /** The decimals in which amounts are stated. The default is the account's. */
  minorDigits?: number;
}

/** With `POST /batch?rows=none`, each `rows` is empty. */
export type ActionResult = { rows: StoredRow[] } | ErrorResponse;

/** States that a batch stored its rows exactly as they were sent, and changed no other row. */
export interface BatchReceipt {
  /** For each table that it wrote to, the newest `syncedAt` before it. */
  previousStamps: Partial<ChangesResponse>;
  syncedAt: Instant;
}

export interface BatchResponse {
  results: ActionResult[];
  /** Only with `?rows=none`. */
  receipt?: BatchReceipt;
}

/** From `GET /changes`: each table's newest `syncedAt`, or null if it never had a row. */
export type ChangesResponse = Record<TableName, Instant | null>;

export interface PageMetadata {
  /** Pass it back for the next page. Null on the last page. */
  cursor: string | null;
  /** On the last page: the newest `syncedAt` delivered, to pass as `since` in the next pull. */
  since: Instant | null;
  /** The decimals in which this page's amounts are stated. */
  minorDigits: number;
}

/** From `GET /<table>?format=packed`. */
export interface PackedPage extends PageMetadata {
  packedRows: PackedRows;
  tombstones: Tombstone[];
}
