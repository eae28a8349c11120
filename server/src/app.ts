import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';

import { AccountService } from './auth/AccountService';
import { createAccountRoutes, createAuthRoutes } from './auth/authRoutes';
import { PasswordResetService } from './auth/PasswordResetService';
import { requireSession } from './auth/requireSession';
import { SessionService } from './auth/SessionService';
import { createFileRoutes } from './files/fileRoutes';
import { FileService } from './files/FileService';
import { ApiError } from './http/ApiError';
import { handleErrors } from './http/handleErrors';
import { logRequests } from './logging';
import type { AppParts } from './parts';
import { PullService } from './records/PullService';
import { createRecordRoutes } from './records/recordRoutes';
import { WriteService } from './records/WriteService';

const PREFLIGHT_CACHE_SECONDS = 7200;

export function createApp(parts: AppParts): Express {
  const { store, logger, corsOrigins = [], trustedProxyCount = 0 } = parts;
  const sessions = new SessionService(parts);
  const accounts = new AccountService(parts, sessions);

  const app = express();
  app.set('trust proxy', trustedProxyCount);
  app.set('etag', false);
  app.use(logRequests(logger), helmet());
  if (corsOrigins.length > 0) {
    app.use(
      cors({ origin: corsOrigins, maxAge: PREFLIGHT_CACHE_SECONDS, exposedHeaders: 'Retry-After' }),
    );
  }
  app.use((_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    next();
  });

  app.get('/health', async (_request, response) => {
    await store.checkHealth().catch(() => {
      throw new ApiError(503, 'unavailable', 'The database does not answer');
    });
    response.json({ status: 'ok' });
  });
  app.use(createAuthRoutes(accounts, sessions, new PasswordResetService(parts)));

  app.use(requireSession(sessions));
  app.use(createFileRoutes(new FileService(parts)));
  app.use(createRecordRoutes(new WriteService(parts), new PullService(parts)));
  app.use(createAccountRoutes(accounts));

  app.use(() => {
    throw new ApiError(404, 'unknown_route', 'No route has this method and path');
  });
  app.use(handleErrors(logger));
  return app;
}
