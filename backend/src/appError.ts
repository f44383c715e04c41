import type { ErrorCode, ErrorDetail } from '@samesky/contract';

interface AppErrorOptions {
  details?: ErrorDetail[];
  /** Set when the same request can succeed later. Becomes the `Retry-After` header. */
  retryAfterMs?: number;
  cause?: unknown;
}

/** A refusal or failure that is reported to the client under a contract error code. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly details?: ErrorDetail[];
  readonly retryAfterMs?: number;

  constructor(code: ErrorCode, message: string, options: AppErrorOptions = {}) {
    super(message, { cause: options.cause });
    this.name = 'AppError';
    this.code = code;
    this.details = options.details;
    this.retryAfterMs = options.retryAfterMs;
  }
}
