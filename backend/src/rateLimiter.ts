import { mapValues, withTimeout } from 'es-toolkit';
import { RateLimiterMemory, RateLimiterRedis, RateLimiterRes } from 'rate-limiter-flexible';

import { AppError } from './appError';
import type { RedisConnection } from './redis/connectRedis';
import { hashToken } from './tokens';

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 3600;
const REDIS_TIMEOUT_MS = 500;

/** Limits per IP address are generous, because a full stadium shares a few addresses. */
export const RATE_LIMITS = {
  accountsPerIp: { count: 5000, windowSeconds: HOUR_SECONDS },
  anonymousRequestsPerIp: { count: 30_000, windowSeconds: MINUTE_SECONDS },
  handshakesPerIp: { count: 10_000, windowSeconds: MINUTE_SECONDS },
  emailCodesPerIp: { count: 1000, windowSeconds: HOUR_SECONDS },
  emailCodesPerAddress: { count: 6, windowSeconds: HOUR_SECONDS },
  emailCodesPerUser: { count: 10, windowSeconds: HOUR_SECONDS },
  requestsPerUser: { count: 1200, windowSeconds: MINUTE_SECONDS },
  handshakesPerUser: { count: 60, windowSeconds: MINUTE_SECONDS },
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
  /** Reverses the count of one action that had no effect. */
  refundAction(limitName: RateLimitName, key: string): Promise<void>;
}

/** `consume` adds one, and rejects with a `RateLimiterRes` over the limit. `reward` subtracts one. */
type UpdateCount = (operation: 'consume' | 'reward', key: string) => Promise<unknown>;

interface CounterOptions {
  keyPrefix: string;
  points: number;
  duration: number;
}

/** The local count stops a flood before it reaches Redis, and still limits while Redis is down. */
function createCounter(options: CounterOptions, redis?: RedisConnection): UpdateCount {
  const localLimiter = new RateLimiterMemory(options);
  if (!redis) return (operation, key) => localLimiter[operation](key);
  const sharedLimiter = new RateLimiterRedis({
    ...options,
    storeClient: redis.client,
    useRedisPackage: true,
  });

  return async (operation, key) => {
    await localLimiter[operation](key);
    if (!redis.isAvailable()) return;
    try {
      // A key can be an email address, so Redis gets its hash.
      await withTimeout(() => sharedLimiter[operation](hashToken(key)), REDIS_TIMEOUT_MS);
    } catch (rejection) {
      if (rejection instanceof RateLimiterRes) throw rejection;
    }
  };
}

/** With `redis`, all instances share the counts. */
export function createRateLimiter(multiplier: number, redis?: RedisConnection): RateLimiter {
  const counters = mapValues(RATE_LIMITS, ({ count, windowSeconds }, limitName) =>
    createCounter(
      { keyPrefix: limitName, points: Math.ceil(count * multiplier), duration: windowSeconds },
      redis,
    ),
  );

  return {
    async enforceLimit(limitName, key) {
      try {
        await counters[limitName]('consume', key);
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        throw new AppError('RATE_LIMITED', `Rate limit ${limitName} exceeded`, {
          retryAfterMs: rejection.msBeforeNext,
        });
      }
    },

    async refundAction(limitName, key) {
      await counters[limitName]('reward', key);
    },
  };
}
