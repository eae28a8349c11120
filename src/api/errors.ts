import type { ErrorDetail } from '@waypurse/domain/api/contract';

/** An error reply from the Waypurse API. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly detail: ErrorDetail,
  ) {
    super(detail.message);
    this.name = 'ApiError';
  }
}

/** No reply, a timeout, or a reply from something other than the API, such as a captive portal. */
export class NetworkError extends Error {
  override name = 'NetworkError';
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.detail.code === code;
}

const TRANSIENT_CLIENT_STATUSES = [401, 408, 429];

/** Whether the API refused the request itself, so that sending it again cannot succeed. */
export function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    !TRANSIENT_CLIENT_STATUSES.includes(error.status)
  );
}
