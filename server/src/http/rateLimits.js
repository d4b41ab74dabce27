import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import sql from 'sql-template-tag';
import { HttpError } from './errors.js';
import { signValue } from './secrets.js';

/**
 * Counts one use of `key` against `limit`, across all server processes. Throws 429 past it.
 * Call it outside a transaction: it takes its own connection.
 *
 * @param {{ name: string, maxCount: number, windowSeconds: number }} limit
 */
export async function consumeRateLimit({ database, settings }, limit, key) {
  const limiter = new RateLimiterPostgres({
    storeClient: database.pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSeconds,
  });
  try {
    // Keys are email and IP addresses, so only their keyed hash is stored.
    await limiter.consume(signValue(settings, 'rate-limit', key));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) {
      throw rejection;
    }
    const detail = `${limit.name} allows ${limit.maxCount} requests in ${limit.windowSeconds} s`;
    throw new HttpError(429, 'rate_limited', detail, {
      retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000),
    });
  }
}

/** Limits an action that needs no account to the configured count per IP address and hour. */
export function consumeIpRateLimit(context, { name, ipAddress }) {
  const limit = { name, maxCount: context.settings.ipRequestsPerHour, windowSeconds: 3600 };
  return consumeRateLimit(context, limit, ipAddress);
}

export async function deleteExpiredRateLimits({ database, clock }) {
  await database.execute(sql`
    DELETE FROM rate_limits WHERE expire < ${clock.getCurrentTime().getTime()}
  `);
}
