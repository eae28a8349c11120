import type {
  BatchResponse,
  ChangesResponse,
  PackedPage,
  SessionResponse,
} from '@waypurse/domain/api/contract';
import type { User } from '@waypurse/domain/records/schema';

import type { AccountApi, AuthApi, SyncApi } from './backend';
import { requestJson, requestNoContent, type Transport } from './transport';

// A full batch or page is a few megabytes, which a slow mobile link needs this long to carry.
const BULK_TIMEOUT_MS = 120_000;
const BULK_WRITE_COUNT = 100;

export function createAuthApi(send: Transport): AuthApi {
  const requestSession = (url: string, data: object): Promise<SessionResponse> =>
    requestJson<SessionResponse>(send, 'accessToken', { method: 'POST', url, data });
  const post = (url: string, data: object): Promise<void> =>
    requestNoContent(send, { method: 'POST', url, data });
  return {
    checkHealth: () => requestJson<{ status: string }>(send, 'status', { url: '/health' }),
    signUp: (details) => requestSession('/auth/signup', details),
    signIn: (credentials) => requestSession('/auth/login', credentials),
    refreshSession: (refreshToken) => requestSession('/auth/refresh', { refreshToken }),
    revokeSession: (refreshToken) => post('/auth/logout', { refreshToken }),
    requestResetCode: (email) => post('/auth/reset', { email }),
    resetPassword: (details) => post('/auth/reset', details),
  };
}

export function createSyncApi(send: Transport): SyncApi {
  return {
    pushActions: (batch) =>
      requestJson<BatchResponse>(send, 'results', {
        method: 'POST',
        url: '/batch',
        // The receipt, or else the pull that follows, gives the stored rows.
        params: { rows: 'none' },
        data: batch,
        ...(batch.actions.flat().length > BULK_WRITE_COUNT && { timeout: BULK_TIMEOUT_MS }),
      }),
    fetchChanges: () => requestJson<ChangesResponse>(send, 'expenses', { url: '/changes' }),
    fetchPage: (table, since, cursor) =>
      requestJson<PackedPage>(send, 'packedRows', {
        url: `/${table}`,
        params: { format: 'packed', since, cursor },
        timeout: BULK_TIMEOUT_MS,
      }),
  };
}

export function createAccountApi(send: Transport): AccountApi {
  return {
    changePassword: (password, newPassword) =>
      requestNoContent(send, {
        method: 'POST',
        url: '/account/password',
        data: { password, newPassword },
      }),
    async changeCurrency(currency) {
      await requestJson<User>(send, 'currency', {
        method: 'POST',
        url: '/account/currency',
        data: { currency },
      });
    },
    deleteAccount: (password) =>
      requestNoContent(send, { method: 'DELETE', url: '/account', data: { password } }),
  };
}
