import { spawn, type ChildProcess } from 'node:child_process';

import type { RequestHandler } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';

export const METRO_PORT = Number(process.env.RCT_METRO_PORT ?? 8081);

/** Metro serves the phone bundles and the web version. */
export function startMetro(): ChildProcess {
  const expoCli = require.resolve('expo/bin/cli');
  return spawn(process.execPath, [expoCli, 'start', '--dev-client', '--port', String(METRO_PORT)], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
    },
  });
}

/** Serves Metro's web version from the backend's origin, as production does. */
export function createMetroProxy(): RequestHandler {
  return createProxyMiddleware({
    target: `http://localhost:${METRO_PORT}`,
    pathFilter: requestPath => !requestPath.startsWith('/socket.io'),
    ws: true,
    on: {
      // Fast Refresh evaluates the modules that it receives, which the production policy forbids.
      proxyRes: (_proxyResponse, _request, response) =>
        response.removeHeader('Content-Security-Policy'),
    },
  });
}
