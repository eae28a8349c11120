import { randomUUID } from 'node:crypto';

import { AUTH_ERROR_CODES, type SessionResponse, type Tokens } from '@waypurse/domain/api/contract';
import { MILLISECONDS_PER_DAY } from '@waypurse/domain/calendar/day';
import { type Instant, toInstant } from '@waypurse/domain/calendar/instant';

import { ApiError } from '../http/ApiError';
import type { AppParts } from '../parts';
import { GroupQueue } from '../records/GroupQueue';
import {
  type Account,
  AccountDeletedError,
  type SessionKey,
  type SessionStatus,
} from '../store/store';
import { computeDigest } from './digest';
import type { TokenClaims } from './tokenCodec';

type TokenKind = TokenClaims['kind'];

const TOKEN_LIFETIMES_MS: Record<TokenKind, number> = {
  access: 15 * 60_000,
  refresh: 365 * MILLISECONDS_PER_DAY,
};

function createTokenError(kind: TokenKind): ApiError {
  const message = `The ${kind} token is missing, expired or revoked`;
  return new ApiError(401, AUTH_ERROR_CODES.invalidToken, message);
}

export class SessionService {
  /** A session's concurrent requests share a lookup, which begins after they have all arrived. */
  private readonly statusQueue = new GroupQueue<SessionKey, SessionStatus>({
    runGroup: async (_groupKey, keys) => {
      const status = await this.parts.store.sessions.getSessionStatus(keys[0] as SessionKey);
      return keys.map(() => status);
    },
    getJobSize: () => 1,
    maxGroupSize: Infinity,
  });

  constructor(private readonly parts: Pick<AppParts, 'store' | 'tokenCodec' | 'clock'>) {}

  /** Returns undefined if the password has changed since `account` was read. */
  async startSession({ user, passwordHash }: Account): Promise<SessionResponse | undefined> {
    const { store, clock } = this.parts;
    const key = { userId: user.id, sessionId: randomUUID() };
    const tokens = await this.issueTokens(key);
    const refreshTokenHash = computeDigest(tokens.refreshToken);
    const session = { ...key, refreshTokenHash, expiresAt: this.getExpiry('refresh') };

    await store.sessions.deleteExpiredSessions(user.id, toInstant(clock.now()));
    const isCreated = await store.sessions.createSession(session, passwordHash);
    return isCreated ? { ...tokens, user } : undefined;
  }

  /**
   * A session stores the hash of the refresh token that was used last, and accepts that token or
   * a direct successor. So a lost reply can be retried, and using a successor revokes the rest.
   */
  async refreshSession(refreshToken: string): Promise<SessionResponse> {
    const { store } = this.parts;
    const { userId, sessionId, predecessorHash } = await this.verifyToken('refresh', refreshToken);
    const refreshTokenHash = computeDigest(refreshToken);
    const isReplaced = await store.sessions.replaceSession(
      { userId, sessionId, refreshTokenHash, expiresAt: this.getExpiry('refresh') },
      predecessorHash ? [refreshTokenHash, predecessorHash] : [refreshTokenHash],
    );
    const account = await store.accounts.findAccount('id', userId);
    if (!account) throw new AccountDeletedError();
    if (!isReplaced) throw createTokenError('refresh');

    const tokens = await this.issueTokens({ userId, sessionId }, refreshTokenHash);
    return { ...tokens, user: account.user };
  }

  async endSession(refreshToken: string): Promise<void> {
    const key = await this.findActiveSession(refreshToken);
    if (key) await this.parts.store.sessions.deleteSession(key);
  }

  async findActiveSession(refreshToken: string): Promise<SessionKey | undefined> {
    const claims = await this.parts.tokenCodec.decodeToken(refreshToken);
    const isActive = claims?.kind === 'refresh' && (await this.getStatus(claims)) === 'active';
    return isActive ? claims : undefined;
  }

  /** @throws a 401 error unless `token` is an unexpired token of an active session. */
  async verifyToken(kind: TokenKind, token: string): Promise<TokenClaims> {
    const claims = await this.parts.tokenCodec.decodeToken(token);
    if (claims?.kind !== kind) throw createTokenError(kind);
    const status = await this.getStatus(claims);
    if (status === 'accountDeleted') throw new AccountDeletedError();
    if (status === 'ended') throw createTokenError(kind);
    return claims;
  }

  private async getStatus(claims: TokenClaims): Promise<SessionStatus> {
    const status = await this.statusQueue.runJob(`${claims.userId}/${claims.sessionId}`, claims);
    const isExpired = Date.parse(claims.expiresAt) <= this.parts.clock.now();
    return status === 'active' && isExpired ? 'ended' : status;
  }

  private async issueTokens(key: SessionKey, predecessorHash?: string): Promise<Tokens> {
    return {
      accessToken: await this.issueToken({ ...key, kind: 'access' }),
      refreshToken: await this.issueToken({ ...key, kind: 'refresh', predecessorHash }),
    };
  }

  private issueToken(claims: Omit<TokenClaims, 'tokenId' | 'expiresAt'>): Promise<string> {
    const expiresAt = this.getExpiry(claims.kind);
    return this.parts.tokenCodec.encodeToken({ ...claims, tokenId: randomUUID(), expiresAt });
  }

  private getExpiry(kind: TokenKind): Instant {
    return toInstant(this.parts.clock.now() + TOKEN_LIFETIMES_MS[kind]);
  }
}
