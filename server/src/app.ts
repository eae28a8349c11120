import express, { type Express } from 'express';

import { AccountService } from './auth/AccountService';
import { addAccountRoutes, addAuthRoutes } from './auth/authRoutes';
import { PasswordResetService } from './auth/PasswordResetService';
import { requireSession } from './auth/requireSession';
import { SessionService } from './auth/SessionService';
import { addFileRoutes } from './files/fileRoutes';
import { FileService } from './files/FileService';
import { allowOrigins } from './http/allowOrigins';
import { ApiError } from './http/ApiError';
import { handleErrors } from './http/handleErrors';
import { setSecurityHeaders } from './http/securityHeaders';
import { logRequests } from './logging';
import type { AppParts } from './parts';
import { PullService } from './records/PullService';
import { addRecordRoutes } from './records/recordRoutes';
import { WriteService } from './records/WriteService';

export function createApp(parts: AppParts): Express {
  const { store, logger, corsOrigins = [], trustedProxyCount = 0 } = parts;
  const sessions = new SessionService(parts);
  const accounts = new AccountService(parts, sessions);

  const app = express();
  app.set('trust proxy', trustedProxyCount);
  app.set('etag', false);
  app.use(logRequests(logger), setSecurityHeaders);
  if (corsOrigins.length > 0) app.use(allowOrigins(corsOrigins));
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
  // One router holds every route: leaving a nested one unmatched costs a turn of the event loop.
  addAuthRoutes(app, accounts, sessions, new PasswordResetService(parts));

  app.use(requireSession(sessions));
  addFileRoutes(app, new FileService(parts));
  addRecordRoutes(app, new WriteService(parts), new PullService(parts));
  addAccountRoutes(app, accounts);

  app.use(() => {
    throw new ApiError(404, 'unknown_route', 'No route has this method and path');
  });
  app.use(handleErrors(logger));
  return app;
}
