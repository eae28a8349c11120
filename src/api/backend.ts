/** The backend as the app sees it. Every call rejects with an ApiError or a NetworkError. */
import type {
  BatchRequest,
  BatchResponse,
  ChangesResponse,
  PackedPage,
  SessionResponse,
} from '@waypurse/domain/api/contract';
import type { Instant } from '@waypurse/domain/calendar/instant';
import type { TableName } from '@waypurse/domain/records/tableNames';

export interface Credentials {
  email: string;
  password: string;
}

export interface AuthApi {
  /** Rejects unless the server and its database answer. */
  checkHealth(): Promise<unknown>;
  signUp(details: Credentials & { currency: string }): Promise<SessionResponse>;
  /** A valid `refreshToken` exempts this phone from the limit that others' guesses can exhaust. */
  signIn(credentials: Credentials & { refreshToken?: string }): Promise<SessionResponse>;
  refreshSession(refreshToken: string): Promise<SessionResponse>;
  revokeSession(refreshToken: string): Promise<void>;
  requestResetCode(email: string): Promise<void>;
  resetPassword(details: Credentials & { code: string }): Promise<void>;
}

export interface SyncApi {
  pushActions(batch: BatchRequest): Promise<BatchResponse>;
  fetchChanges(): Promise<ChangesResponse>;
  fetchPage(table: TableName, since: Instant | null, cursor: string | null): Promise<PackedPage>;
}

export interface AccountApi {
  changePassword(password: string, newPassword: string): Promise<void>;
  changeCurrency(currency: string): Promise<void>;
  deleteAccount(password: string): Promise<void>;
}
