import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';

import type { AppContext, AppDependencies } from './context';
import { createApiRouter } from './http/apiRouter';
import { createErrorHandler } from './http/errorHandler';
import { createRequestLogger } from './http/requestLogger';
import { createSecurityHeaders } from './http/securityHeaders';
import { registerMessageEvents } from './modules/messages/messages.socket';
import { registerNotificationEvents } from './modules/notifications/notifications.socket';
import { registerPostEvents } from './modules/posts/posts.socket';
import { registerSelfieEvents } from './modules/selfie/selfie.socket';
import { createAppLinkRouter } from './modules/system/appLinks.router';
import { acceptConnections } from './realtime/acceptConnections';
import { drainConnections } from './realtime/connections';
import { createTaskTracker } from './taskTracker';

/** Longer than a proxy's usual 60 s, so that the proxy never reuses a connection as it closes. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
/** Holds a burst of simultaneous connections. The default is 511. */
const CONNECTION_BACKLOG = 4096;
const IDLE_CONNECTION_CHECK_MS = 20;

export interface App {
  context: AppContext;
  /** Resolves to the bound port. Without `host`, listens on every interface. */
  listen(port: number, host?: string): Promise<number>;
  /** Stops accepting work, then waits for running requests and tasks. */
  close(): Promise<void>;
}

function createRequestHandler(context: AppContext, webHandler?: RequestHandler): Express {
  const handler = express();
  handler.set('trust proxy', context.config.trustProxy);
  handler.set('etag', false);
  handler.use(createSecurityHeaders(context.config.publicUrl));
  handler.use(compression());
  handler.use('/api', createRequestLogger(context), createApiRouter(context));
  handler.use('/.well-known', createAppLinkRouter(context.config));
  if (webHandler) handler.use(webHandler);
  handler.use(createErrorHandler(context.logger));
  return handler;
}

/** `webHandler` serves the web version on every path that the API does not use. */
export function createApp(dependencies: AppDependencies, webHandler?: RequestHandler): App {
  const context: AppContext = { ...dependencies, tasks: createTaskTracker(dependencies.logger) };
  const httpServer = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createRequestHandler(context, webHandler),
  );

  context.io.attach(httpServer);
  acceptConnections(context);
  registerMessageEvents(context);
  registerNotificationEvents(context);
  registerPostEvents(context);
  registerSelfieEvents(context);

  return {
    context,

    async listen(port, host) {
      httpServer.listen({ port, host, backlog: CONNECTION_BACKLOG });
      await once(httpServer, 'listening');
      return (httpServer.address() as AddressInfo).port;
    },

    async close() {
      httpServer.close();
      // A keep-alive connection would otherwise stay open after its running request.
      const timer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CONNECTION_CHECK_MS);
      await drainConnections(context.io, context.tasks);
      // This also waits for the requests of `httpServer`.
      await context.io.close();
      clearInterval(timer);
      await context.tasks.waitUntilIdle();
    },
  };
}
