import { errorResponseSchema, type ErrorCode, type ErrorDetail } from '@samesky/contract';
import { AxiosError } from 'axios';
import { t } from 'i18next';

/** The server's codes, and the two ways in which a request gets no answer. */
export type ApiErrorCode = ErrorCode | 'NETWORK_ERROR' | 'TIMEOUT';

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly details: ErrorDetail[];
  readonly retryAfterMs?: number;

  constructor(
    code: ApiErrorCode,
    message: string,
    options: { details?: ErrorDetail[]; retryAfterMs?: number } = {},
  ) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.details = options.details ?? [];
    this.retryAfterMs = options.retryAfterMs;
  }
}

export function convertAxiosError({ response, code, message }: AxiosError): ApiError {
  if (!response) {
    return new ApiError(code === AxiosError.ETIMEDOUT ? 'TIMEOUT' : 'NETWORK_ERROR', message);
  }
  const { data: body } = errorResponseSchema.safeParse(response.data);
  if (!body) return new ApiError('INTERNAL_ERROR', message);
  return new ApiError(body.error.code, body.error.message, {
    details: body.error.details,
    retryAfterMs: Number(response.headers['retry-after']) * 1000 || undefined,
  });
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** True if the same request can succeed later. Anything else is the server's final answer. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(
    error,
    'NETWORK_ERROR',
    'TIMEOUT',
    'INTERNAL_ERROR',
    'SERVER_BUSY',
    'RATE_LIMITED',
  );
}

/** The text that a user sees for `error`. */
export function getErrorText(error: unknown): string {
  return t(error instanceof ApiError ? error.code : 'UNKNOWN', { ns: 'errors' });
}
