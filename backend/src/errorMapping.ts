import { ERROR_STATUSES, type ErrorBody } from '@samesky/contract';
import { DatabaseError } from 'pg';
import { ZodError } from 'zod';

import { AppError } from './appError';
import type { Logger } from './logger';

const FOREIGN_KEY_VIOLATION = '23503';
const DEADLOCK_DETECTED = '40P01';
const MAX_DETAIL_COUNT = 10;

function convertToAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  if (error instanceof ZodError) {
    const details = error.issues
      .slice(0, MAX_DETAIL_COUNT)
      .map(issue => ({ field: issue.path.join('.'), message: issue.message }));
    const summary = details.map(({ field, message }) => `${field || 'input'}: ${message}`);
    return new AppError('INVALID_INPUT', summary.join('; '), { details });
  }
  if (
    error instanceof DatabaseError &&
    (error.code === FOREIGN_KEY_VIOLATION || error.code === DEADLOCK_DETECTED)
  ) {
    return new AppError('CONCURRENT_CHANGE', 'Another request changed a referenced record');
  }
  return new AppError('INTERNAL_ERROR', 'Internal server error');
}

/** Maps any thrown value to the error that the client receives, and logs server faults. */
export function reportError(logger: Logger, error: unknown): AppError {
  const appError = convertToAppError(error);
  if (ERROR_STATUSES[appError.code] >= 500) logger.error({ error }, 'Request failed');
  return appError;
}

export function toErrorBody({ code, message, details }: AppError): ErrorBody {
  return { code, message, details };
}

/** True for SQLSTATE classes 22, 23 and 40, in which a row is at fault and the server is not. */
export function isRowError(error: unknown): boolean {
  return error instanceof DatabaseError && /^(22|23|40)/.test(error.code ?? '');
}
