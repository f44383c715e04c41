import { Router } from 'express';

import { AppError } from '../../appError';
import type { AppConfig } from '../../config';

const APPLICATION_ID = 'com.samesky.app';
const LINK_PATH_PATTERNS = ['/invite/*', '/u/*', '/chat/*', '/channel/*', '/post/*'];

/** The files under `/.well-known` that let iOS and Android open this server's links in the app. */
export function createAppLinkRouter(config: AppConfig): Router {
  const router = Router();

  if (config.appleTeamId) {
    const appIDs = [`${config.appleTeamId}.${APPLICATION_ID}`];
    const components = LINK_PATH_PATTERNS.map(pattern => ({ '/': pattern }));
    router.get('/apple-app-site-association', (_request, response) => {
      response.json({ applinks: { details: [{ appIDs, components }] } });
    });
  }

  if (config.androidCertificateFingerprints.length > 0) {
    const target = {
      namespace: 'android_app',
      package_name: APPLICATION_ID,
      sha256_cert_fingerprints: config.androidCertificateFingerprints,
    };
    router.get('/assetlinks.json', (_request, response) => {
      response.json([{ relation: ['delegate_permission/common.handle_all_urls'], target }]);
    });
  }

  router.use(request => {
    throw new AppError('ROUTE_NOT_FOUND', `${request.originalUrl} is not configured`);
  });
  return router;
}
