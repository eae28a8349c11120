import { AUTH_ERROR_CODES } from '@waypurse/domain/api/contract';
import { RecordError } from '@waypurse/domain/records/validation';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import { describeError } from '../logging';
import { AccountDeletedError } from '../store/store';
import { ApiError } from './ApiError';

/** What Express's router and body parser throw. */
interface HttpError extends Error {
  status?: number;
  limit?: number;
}

function convertToApiError(error: HttpError): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof RecordError) return ApiError.fromRecordError(error);

  const { status = 500, limit, message } = error;
  if (error instanceof AccountDeletedError) {
    return new ApiError(401, AUTH_ERROR_CODES.accountDeleted, message);
  }
  if (status === 413) return new ApiError(413, 'too_large', `body: Must be at most ${limit} bytes`);
  if (status < 500)
    return new ApiError(status, 'malformed_request', `Malformed request: ${message}`);
  return new ApiError(500, 'internal_error', 'The server failed to handle the request');
}

export function handleErrors(logger: Logger): ErrorRequestHandler {
  // Express recognizes an error handler by its four parameters.
  return (error: HttpError, _request, response, _next) => {
    const apiError = convertToApiError(error);
    const { status, details } = apiError;
    if (status === 500) logger.error({ error: describeError(error) }, 'Request failed');
    if (status === 401) response.setHeader('WWW-Authenticate', 'Bearer');
    if (details.retryAfterSeconds) response.setHeader('Retry-After', details.retryAfterSeconds);
    response.status(status).json(apiError.toResponse());
  };
}
