import { randomBytes } from 'node:crypto';

import { computeDigest } from '@waypurse/server/src/auth/digest';
import type { PasswordHasher } from '@waypurse/server/src/auth/passwordHasher';
import type { TokenClaims, TokenCodec } from '@waypurse/server/src/auth/tokenCodec';
import type { RunningServer } from '@waypurse/server/src/http/listen';
import { DEFAULT_LIMITS, type Limits } from '@waypurse/server/src/limits';
import type { Mail } from '@waypurse/server/src/mail/mailer';
import type { AppParts, Clock } from '@waypurse/server/src/parts';
import type { Store } from '@waypurse/server/src/store/store';
import { pino } from 'pino';

/** Follows `baseClock`, at an offset that a test can change. */
class TestClock implements Clock {
  private offsetMs = 0;

  constructor(private readonly baseClock: Clock = { now: () => Date.now() }) {}

  now(): number {
    return this.baseClock.now() + this.offsetMs;
  }

  advanceBy(milliseconds: number): void {
    this.offsetMs += milliseconds;
  }

  setTime(time: Date | number | string): void {
    this.offsetMs = new Date(time).getTime() - this.baseClock.now();
  }
}

export interface TestServerOptions extends Partial<Omit<AppParts, 'store' | 'limits' | 'mailer'>> {
  /** The shipped limits apply by default, except that sign-ups are unlimited. */
  limits?: Partial<Limits>;
  /** The default is a free port. */
  port?: number;
}

export interface TestParts extends AppParts {
  clock: TestClock;
  sentMails: Mail[];
}

export interface TestServer extends RunningServer, Pick<TestParts, 'clock' | 'sentMails'> {
  /** For calling the services without HTTP, as in `new WriteService(parts)`. */
  parts: AppParts;
  /** The bytes that the store holds under `storageKey`. */
  readStoredFile(storageKey: string): Promise<Buffer | undefined>;
}

export const TEST_LOGGER = pino({ level: 'error' });

const CHEAP_PASSWORD_HASHER: PasswordHasher = {
  hashPassword: async (password) => computeDigest(password),
  verifyPassword: async (passwordHash, password) => passwordHash === computeDigest(password),
};

function createFakeTokenCodec(): TokenCodec {
  const claimsByToken = new Map<string, TokenClaims>();
  return {
    async encodeToken(claims) {
      const token = `fake-${claims.kind}-${claims.tokenId}`;
      claimsByToken.set(token, claims);
      return token;
    },
    decodeToken: async (token) => claimsByToken.get(token),
  };
}

export function createTestParts(store: Store, options: TestServerOptions = {}): TestParts {
  const sentMails: Mail[] = [];
  const signUpsPerAddress = { attemptCount: 1_000_000, windowSeconds: 1 };
  return {
    store,
    tokenCodec: createFakeTokenCodec(),
    passwordHasher: CHEAP_PASSWORD_HASHER,
    fileKey: randomBytes(32),
    logger: TEST_LOGGER,
    ...options,
    limits: { ...DEFAULT_LIMITS, signUpsPerAddress, ...options.limits },
    clock: new TestClock(options.clock),
    mailer: { sendMail: async (mail) => sentMails.push(mail) },
    sentMails,
  };
}

export function extractResetCode(mailText: string): string {
  const code = /^[A-Z0-9]{10}(?=\r?$)/m.exec(mailText)?.[0];
  if (!code) throw new Error(`mailText must contain a reset code, got "${mailText}"`);
  return code;
}
