import path from 'node:path';

import express, { Router } from 'express';

/** Serves the web version from `webDirectory`. Every screen's URL returns the same page. */
export function createWebRouter(webDirectory: string): Router {
  const router = Router();
  // The names of these files contain a hash of their content.
  router.use(
    '/_expo',
    express.static(path.join(webDirectory, '_expo'), { immutable: true, maxAge: '1y' }),
  );
  router.use(express.static(webDirectory));
  router.get('/{*screenPath}', (_request, response) => {
    response.sendFile('index.html', { root: webDirectory });
  });
  return router;
}
