import cors from 'cors';
import type { RequestHandler } from 'express';

const PREFLIGHT_CACHE_SECONDS = 7200;

/** Adds CORS headers for a browser. A phone sends no `Origin`, and needs none. */
export function allowOrigins(origin: string[]): RequestHandler {
  const handleCors = cors({
    origin,
    maxAge: PREFLIGHT_CACHE_SECONDS,
    exposedHeaders: 'Retry-After',
  });
  return (request, response, next) =>
    request.headers.origin ? handleCors(request, response, next) : next();
}
