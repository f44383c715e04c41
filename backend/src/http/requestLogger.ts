import type { RequestHandler } from 'express';

import type { AppContext } from '../context';

/** Records the route pattern instead of the URL, which can hold an invite token or a search query. */
export function createRequestLogger({ logger, metrics }: AppContext): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      const route: { path: string } | undefined = request.route;
      const labels = {
        method: request.method,
        route: route?.path ?? 'none',
        status: response.statusCode,
      };
      const durationMs = performance.now() - startTime;
      logger.info({ ...labels, durationMs: Math.round(durationMs) }, 'Request completed');
      metrics?.requestDuration.observe(labels, durationMs / 1000);
    });
    next();
  };
}
