import type { ErrorResponse } from '@waypurse/domain/api/contract';
import {
  type FieldErrors,
  RecordError,
  type RecordErrorCode,
} from '@waypurse/domain/records/validation';

const STATUS_BY_RECORD_ERROR: Record<RecordErrorCode, number> = {
  invalid_field: 400,
  not_allowed: 403,
  not_found: 404,
};

/** A failure whose code and message are sent to the client. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: { fields?: FieldErrors; retryAfterSeconds?: number } = {},
  ) {
    super(message);
    this.name = 'ApiError';
  }

  static fromRecordError({ code, message, fieldErrors }: RecordError): ApiError {
    return new ApiError(STATUS_BY_RECORD_ERROR[code], code, message, { fields: fieldErrors });
  }

  /** An error that a form shows beside `field`. */
  static forField(status: number, code: string, field: string, message: string): ApiError {
    return new ApiError(status, code, message, { fields: { [field]: message } });
  }

  toResponse(): ErrorResponse {
    return { error: { code: this.code, message: this.message, fields: this.details.fields } };
  }
}

export function createFieldError(field: string, message: string): RecordError {
  return new RecordError('invalid_field', { [field]: message });
}
