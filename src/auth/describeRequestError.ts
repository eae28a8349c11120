import { AUTH_ERROR_CODES } from '@waypurse/domain/api/contract';

import { ApiError, NetworkError } from '@/api/errors';

export interface RequestFailure {
  message: string;
  /** Messages by field name, where the server named a field. */
  fields?: Record<string, string>;
}

/** What to tell the user when a call that needs the server, such as signing in, has failed. */
export function describeRequestError(error: unknown): RequestFailure {
  if (error instanceof NetworkError) {
    return { message: 'No connection. Check your network and try again.' };
  }
  if (!(error instanceof ApiError)) {
    return { message: 'This phone couldn’t save that. Check that it has free space.' };
  }
  if (error.detail.code === AUTH_ERROR_CODES.invalidCredentials) {
    return { message: 'Wrong email or password.' };
  }
  return error.status >= 500
    ? { message: 'The server has a problem. Try again in a moment.' }
    : error.detail;
}
