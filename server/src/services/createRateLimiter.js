import { memoize } from 'es-toolkit';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { hashText } from '../domain/hashText.js';
import { HttpError } from '../HttpError.js';

/**
 * @typedef {object} RateLimit
 * @property {string} name Unique to the limit.
 * @property {number} maxCount
 * @property {number} windowS
 * @property {boolean} [isPerProcess] Counts in memory, which saves a database write.
 */

export function createRateLimiter(database) {
  function createCounter({ name, maxCount, windowS, isPerProcess }) {
    const options = { keyPrefix: name, points: maxCount, duration: windowS };
    if (isPerProcess) {
      return new RateLimiterMemory(options);
    }
    return new RateLimiterPostgres({
      ...options,
      storeClient: database.pool,
      tableName: 'rate_limits',
      tableCreated: true,
    });
  }

  const getCounter = memoize(createCounter, { getCacheKey: limit => limit.name });

  /**
   * Counts one use by `subject`, and throws a 429 once the limit is exceeded. Call it outside any
   * transaction, because it takes a connection of its own.
   * @param {RateLimit} limit
   * @param {string} subject A rider id, an IP address or an email address. It is stored hashed.
   */
  async function enforceLimit(limit, subject) {
    try {
      await getCounter(limit).consume(hashText(subject).toString('base64url'));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) {
        throw rejection;
      }
      const retryAfterMinutes = Math.max(1, Math.ceil(rejection.msBeforeNext / 60_000));
      throw new HttpError(429, 'RATE_LIMITED', { values: { retryAfterMinutes } });
    }
  }

  return { enforceLimit };
}
