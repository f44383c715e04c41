import type { Request, RequestHandler } from 'express';

import { AppError } from '../appError';
import type { AppContext } from '../context';
import { authenticateToken, type Session } from '../modules/sessions/sessions.service';

const sessionsByRequest = new WeakMap<Request, Session>();

export function getClientIp(request: Request): string {
  return request.ip ?? 'unknown';
}

/** Resolves the bearer token, if there is one, and applies the general request limits. */
export function createSessionResolver(context: AppContext): RequestHandler {
  return async (request, _response, next) => {
    const authorization = request.get('Authorization');
    if (authorization === undefined) {
      await context.rateLimiter.enforceLimit('anonymousRequestsPerIp', getClientIp(request));
    } else {
      const session = await authenticateToken(context, authorization.replace(/^Bearer /i, ''));
      await context.rateLimiter.enforceLimit('requestsPerUser', session.user.id);
      sessionsByRequest.set(request, session);
    }
    next();
  };
}

/** For routes that work with or without a token. */
export function findSession(request: Request): Session | null {
  return sessionsByRequest.get(request) ?? null;
}

export function getSession(request: Request): Session {
  const session = findSession(request);
  if (!session) throw new AppError('UNAUTHENTICATED', 'The Authorization header is missing');
  return session;
}

export function getUserId(request: Request): string {
  return getSession(request).user.id;
}

export const requireSession: RequestHandler = (request, _response, next) => {
  getSession(request);
  next();
};
