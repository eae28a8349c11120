import type { RequestHandler, Response } from 'express';

import type { SessionKey } from '../store/store';
import type { SessionService } from './SessionService';

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

/** Refuses a request that has no valid access token. */
export function requireSession(sessions: SessionService): RequestHandler {
  return async (request, response, next) => {
    const token = BEARER_PATTERN.exec(request.headers.authorization ?? '')?.[1] ?? '';
    response.locals.session = await sessions.verifyToken('access', token);
    next();
  };
}

/** The caller's session, in a route that is mounted after `requireSession`. */
export function getSession(response: Response): SessionKey {
  return response.locals.session as SessionKey;
}

export function getUserId(response: Response): string {
  return getSession(response).userId;
}
