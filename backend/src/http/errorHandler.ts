import { ERROR_STATUSES } from '@samesky/contract';
import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';

import { AppError } from '../appError';
import { reportError, toErrorBody } from '../errorMapping';
import type { Logger } from '../logger';

/** Express and its body parser mark a malformed URL or body with a 4xx `status`. */
const requestErrorSchema = z.object({ status: z.number().min(400).max(499), message: z.string() });

function convertRequestError(error: unknown): unknown {
  const { data: requestError } = requestErrorSchema.safeParse(error);
  if (!requestError) return error;
  const code = requestError.status === 413 ? 'PAYLOAD_TOO_LARGE' : 'INVALID_INPUT';
  return new AppError(code, requestError.message);
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const appError = reportError(logger, convertRequestError(error));
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (appError.retryAfterMs !== undefined) {
      response.set('Retry-After', String(Math.ceil(appError.retryAfterMs / 1000)));
    }
    response.status(ERROR_STATUSES[appError.code]).json({ error: toErrorBody(appError) });
  };
}
