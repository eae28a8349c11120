import { type Logger, pino } from 'pino';

import { argon2PasswordHasher } from './auth/passwordHasher';
import { createJwtCodec } from './auth/tokenCodec';
import type { ListenOptions, RunningServer } from './http/listen';
import { DEFAULT_LIMITS, type Limits } from './limits';
import type { Mailer } from './mail/mailer';
import type { AppParts } from './parts';
import { openPostgresStore } from './postgres/postgresStore';
import { serveApp } from './serveApp';

export interface ServerSettings
  extends ListenOptions, Pick<AppParts, 'fileKey' | 'trustedProxyCount'> {
  databaseUrl: string;
  /** Signs access and refresh tokens. */
  tokenSecret: string;
}

export interface ServerOptions {
  settings: ServerSettings;
  mailer: Mailer;
  limits?: Limits;
  corsOrigins?: string[];
  logger?: Logger;
}

/** Migrates the PostgreSQL database, then serves the API on it. */
export async function startServer({
  settings,
  mailer,
  limits = DEFAULT_LIMITS,
  corsOrigins,
  logger = pino({ level: 'warn' }),
}: ServerOptions): Promise<RunningServer> {
  const parts: AppParts = {
    tokenCodec: await createJwtCodec(settings.tokenSecret),
    store: await openPostgresStore(settings.databaseUrl, logger),
    passwordHasher: argon2PasswordHasher,
    fileKey: settings.fileKey,
    trustedProxyCount: settings.trustedProxyCount,
    clock: Date,
    mailer,
    limits,
    corsOrigins,
    logger,
  };
  return serveApp(parts, settings);
}
