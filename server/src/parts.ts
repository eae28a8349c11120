import type { Logger } from 'pino';

import type { PasswordHasher } from './auth/passwordHasher';
import type { TokenCodec } from './auth/tokenCodec';
import type { Limits } from './limits';
import type { Mailer } from './mail/mailer';
import type { Store } from './store/store';

export interface Clock {
  /** Milliseconds since the Unix epoch, as `Date.now`. */
  now(): number;
}

/** Everything that an entry point hands to the app factory. */
export interface AppParts {
  store: Store;
  tokenCodec: TokenCodec;
  passwordHasher: PasswordHasher;
  /** The 32-byte AES key of stored files. */
  fileKey: Buffer;
  mailer: Mailer;
  limits: Limits;
  clock: Clock;
  logger: Logger;
  /** Web origins that may call the API. The default is none. */
  corsOrigins?: string[];
  /** The number of proxies whose `X-Forwarded-For` entries are trusted. The default is 0. */
  trustedProxyCount?: number;
}
