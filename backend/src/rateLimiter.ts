import { mapValues } from 'es-toolkit';
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';

import { AppError } from './appError';

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 3600;

/** Limits per IP address are generous, because a full stadium shares a few addresses. */
const RATE_LIMITS = {
  accountsPerIp: { count: 5000, windowSeconds: HOUR_SECONDS },
  anonymousRequestsPerIp: { count: 30_000, windowSeconds: MINUTE_SECONDS },
  emailCodesPerIp: { count: 1000, windowSeconds: HOUR_SECONDS },
  emailCodesPerAddress: { count: 6, windowSeconds: HOUR_SECONDS },
  emailCodesPerUser: { count: 10, windowSeconds: HOUR_SECONDS },
  requestsPerUser: { count: 1200, windowSeconds: MINUTE_SECONDS },
  capturesPerUser: { count: 20, windowSeconds: MINUTE_SECONDS },
  uploadsPerUser: { count: 30, windowSeconds: MINUTE_SECONDS },
  messagesPerUser: { count: 120, windowSeconds: MINUTE_SECONDS },
  reactionsPerUser: { count: 120, windowSeconds: MINUTE_SECONDS },
  chatsPerUser: { count: 30, windowSeconds: HOUR_SECONDS },
  channelsPerUser: { count: 10, windowSeconds: HOUR_SECONDS },
  postsPerUser: { count: 60, windowSeconds: HOUR_SECONDS },
  dmRequestsPerUser: { count: 30, windowSeconds: HOUR_SECONDS },
  reportsPerUser: { count: 20, windowSeconds: HOUR_SECONDS },
};

export type RateLimitName = keyof typeof RATE_LIMITS;

export interface RateLimiter {
  /** Counts one action of `key` (a user id or an address). Throws RATE_LIMITED over the limit. */
  enforceLimit(limitName: RateLimitName, key: string): Promise<void>;
}

export function createRateLimiter(multiplier: number): RateLimiter {
  const limiters = mapValues(
    RATE_LIMITS,
    ({ count, windowSeconds }) =>
      new RateLimiterMemory({ points: Math.ceil(count * multiplier), duration: windowSeconds }),
  );

  return {
    async enforceLimit(limitName, key) {
      try {
        await limiters[limitName].consume(key);
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        throw new AppError('RATE_LIMITED', `Rate limit ${limitName} exceeded`, {
          retryAfterMs: rejection.msBeforeNext,
        });
      }
    },
  };
}
