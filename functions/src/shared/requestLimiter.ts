import { secondsInMinute } from 'date-fns/constants';
import { RateLimiterMemory } from 'rate-limiter-flexible';

import { ApiError } from './ApiError';

export interface RequestLimiter {
  /** Counts one request of an account or IP address, and throws `rate_limited` beyond the limit. */
  enforceLimit(key: string | undefined): Promise<void>;
}

/** Counts in the memory of one instance, so a refusal is immediate and costs no Firestore read. */
export function createRequestLimiter(requestsPerMinute: number): RequestLimiter {
  const limiter = new RateLimiterMemory({ points: requestsPerMinute, duration: secondsInMinute });
  return {
    async enforceLimit(key = 'unknown') {
      await limiter.consume(key).catch(() => {
        throw new ApiError(
          'TOO_MANY_REQUESTS',
          'rate_limited',
          `request limit allows ${requestsPerMinute} requests a minute`,
        );
      });
    },
  };
}
