import { AUTH_ERROR_CODES, type Tokens } from '@waypurse/domain/api/contract';
import type { AxiosRequestConfig } from 'axios';

import { ApiError, hasErrorCode } from './errors';
import { createAuthApi } from './httpBackend';
import type { Reply, Transport } from './transport';

export type SessionEndReason = 'expired' | 'accountDeleted';

export interface SessionListener {
  onTokensRefreshed(tokens: Tokens): Promise<void>;
  onSessionEnded(reason: SessionEndReason): Promise<void>;
}

function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

/**
 * Adds one user's bearer token to each request, so that it can never send as another user.
 * Requests that meet a 401 share one refresh call, and are then repeated once.
 */
export function createAuthorizedTransport(
  send: Transport,
  initialTokens: Tokens,
  listener: SessionListener,
): Transport {
  const authApi = createAuthApi(send);
  let tokens = initialTokens;
  let pendingRefresh: Promise<void> | null = null;

  function sendWithToken(request: AxiosRequestConfig): Promise<Reply> {
    const headers = { ...request.headers, Authorization: `Bearer ${tokens.accessToken}` };
    return send({ ...request, headers });
  }

  async function refreshTokens(): Promise<void> {
    try {
      const { accessToken, refreshToken } = await authApi.refreshSession(tokens.refreshToken);
      tokens = { accessToken, refreshToken };
      await listener.onTokensRefreshed(tokens);
    } catch (error) {
      if (isUnauthorized(error)) {
        const isDeleted = hasErrorCode(error, AUTH_ERROR_CODES.accountDeleted);
        await listener.onSessionEnded(isDeleted ? 'accountDeleted' : 'expired');
      }
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  return async (request) => {
    const sentTokens = tokens;
    try {
      return await sendWithToken(request);
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
      if (tokens === sentTokens) await (pendingRefresh ??= refreshTokens());
      return sendWithToken(request);
    }
  };
}
