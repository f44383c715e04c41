import type { RequestHandler } from 'express';

import type { Logger } from '../logger';

/** Logs the route pattern instead of the URL, which can hold an invite token or a search query. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      const route: { path: string } | undefined = request.route;
      logger.info(
        {
          method: request.method,
          route: route?.path,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startTime),
        },
        'Request completed',
      );
    });
    next();
  };
}
