import path from 'node:path';

import express, { Router } from 'express';
import serveCompressedFiles from 'express-static-gzip';

/** Serves the web version from `webDirectory`. Every screen's URL returns the same page. */
export function createWebRouter(webDirectory: string): Router {
  const router = Router();
  // The names of these files contain a hash of their content, and the build has compressed them.
  router.use(
    '/_expo',
    serveCompressedFiles(path.join(webDirectory, '_expo'), {
      enableBrotli: true,
      orderPreference: ['br'],
      index: false,
      serveStatic: { immutable: true, maxAge: '1y' },
    }),
  );
  router.get('/{*screenPath}', (request, response, next) => {
    // No screen's path has a file extension.
    const isPage = request.path === '/index.html' || path.extname(request.path).length <= 1;
    if (!isPage) return next();
    response.set('Cache-Control', 'no-cache').sendFile('index.html', { root: webDirectory });
  });
  // Fonts and icons keep their names between releases.
  router.use(express.static(webDirectory, { maxAge: '7d' }));
  router.use((_request, response) => {
    response.sendStatus(404);
  });
  return router;
}
