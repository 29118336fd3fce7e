import { HOUR_MS, SECOND_MS } from '@earthshine/domain/time/durations';
import type { RequestHandler } from 'express';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from 'rate-limiter-flexible';
import { computeHmac } from '../auth/computeHmac';
import type { AppDependencies } from '../dependencies';
import { ApiError } from './ApiError';
import { getClientNetwork } from './clientNetwork';

const MIN_SIGN_IN_REQUESTS_PER_HOUR = 600;
/** Raising RATE_LIMIT_PER_MINUTE above its default raises the sign-in limit in proportion. */
const SIGN_IN_LIMIT_RATIO = 1 / 50;

export interface RateLimit {
  name: string;
  maxCount: number;
  /** Under 23 h, because the privacy policy promises that rows are gone within a day. */
  durationMs: number;
}

/** rate-limiter-flexible rejects with a `RateLimiterRes` at the limit, and with an error when its store fails. */
function throwLimiterError(rejection: unknown): never {
  if (!(rejection instanceof RateLimiterRes)) {
    throw rejection;
  }
  const seconds = Math.max(1, Math.ceil(rejection.msBeforeNext / SECOND_MS));
  throw new ApiError(
    429,
    'rate_limited',
    `Too many requests; retry after ${seconds} s`,
    { 'Retry-After': String(seconds) },
  );
}

function createSharedLimiter(
  { pool }: AppDependencies,
  { name, maxCount, durationMs }: RateLimit,
): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: maxCount,
    duration: durationMs / SECOND_MS,
  });
}

/** Counts one use by `key` in PostgreSQL, for all processes. Throws a 429 over the limit. */
export async function consumeSharedLimit(
  dependencies: AppDependencies,
  limit: RateLimit,
  key: string,
): Promise<void> {
  await createSharedLimiter(dependencies, limit)
    .consume(computeHmac(dependencies.settings, key))
    .catch(throwLimiterError);
}

export async function refundSharedLimit(
  dependencies: AppDependencies,
  limit: RateLimit,
  key: string,
): Promise<void> {
  await createSharedLimiter(dependencies, limit).reward(
    computeHmac(dependencies.settings, key),
  );
}

/** Limits, per client IP, the routes that send mail, check credentials or create users. */
export function createSignInLimit(
  dependencies: AppDependencies,
): RequestHandler {
  const maxCount = Math.max(
    MIN_SIGN_IN_REQUESTS_PER_HOUR,
    Math.round(
      dependencies.settings.RATE_LIMIT_PER_MINUTE * SIGN_IN_LIMIT_RATIO,
    ),
  );
  const limit = { name: 'signIn', maxCount, durationMs: HOUR_MS };
  return async ({ ip = '' }, _response, next) => {
    await consumeSharedLimit(dependencies, limit, getClientNetwork(ip));
    next();
  };
}

/** Limits all requests per client IP. It counts in memory, so that a cached read costs no database write. */
export function createRequestLimit({
  settings,
}: AppDependencies): RequestHandler {
  const limiter = new RateLimiterMemory({
    points: settings.RATE_LIMIT_PER_MINUTE,
    duration: 60,
  });
  return async ({ ip = '' }, _response, next) => {
    await limiter.consume(getClientNetwork(ip)).catch(throwLimiterError);
    next();
  };
}
