import type { RequestHandler } from 'express';
import helmet from 'helmet';

export function createSecurityHeaders(publicUrl: string): RequestHandler {
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        connectSrc: ["'self'", 'blob:', publicUrl.replace(/^http/, 'ws')],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        objectSrc: ["'none'"],
        // react-native-web inserts its style sheet at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
      },
    },
  });
}
