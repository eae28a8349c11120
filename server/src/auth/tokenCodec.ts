import { subtle } from 'node:crypto';

import { errors, jwtVerify, SignJWT } from 'jose';

import type { Instant } from '@waypurse/domain/calendar/instant';

import type { SessionKey } from '../store/store';

export interface TokenClaims extends SessionKey {
  kind: 'access' | 'refresh';
  tokenId: string;
  expiresAt: Instant;
  /** On a refresh token: the hash of the one that it succeeds. */
  predecessorHash?: string;
}

export interface TokenCodec {
  encodeToken(claims: TokenClaims): Promise<string>;
  /**
   * Returns undefined unless this server issued the token. The caller checks `expiresAt`, because
   * an expired token still has to learn that its account was deleted.
   */
  decodeToken(token: string): Promise<TokenClaims | undefined>;
}

const ALGORITHM = 'HS256';
const MAX_CACHED_TOKENS = 10_000;

export async function createJwtCodec(secret: string): Promise<TokenCodec> {
  const key = await subtle.importKey(
    'raw',
    Buffer.from(secret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );
  // A signature stays valid, and the caller checks the expiry and the session on every request.
  const claimsByToken = new Map<string, TokenClaims>();
  return {
    encodeToken: (claims) =>
      new SignJWT({ ...claims }).setProtectedHeader({ alg: ALGORITHM }).sign(key),
    async decodeToken(token) {
      if (claimsByToken.has(token)) return claimsByToken.get(token);
      try {
        const { payload } = await jwtVerify<TokenClaims>(token, key, { algorithms: [ALGORITHM] });
        if (claimsByToken.size >= MAX_CACHED_TOKENS) claimsByToken.clear();
        if (payload.kind === 'access') claimsByToken.set(token, payload);
        return payload;
      } catch (error) {
        if (error instanceof errors.JOSEError) return undefined;
        throw error;
      }
    },
  };
}
