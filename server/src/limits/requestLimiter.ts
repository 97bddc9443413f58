import { HOUR_MS, SECOND_MS } from '@domkrat/core/common/localTime';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { RateLimitError } from './LimitError';
import type { LimitName, Limits } from './limits';

type RateName = 'session_requests_per_second' | 'link_posts_per_hour';

interface Reservation {
  limit: LimitName;
  /** Identifies the session, the organisation or the address. */
  key: string;
  /** In the unit of the limit. The default is 1. */
  amount?: number;
}

/** Counts in the memory of one process. Both methods throw a 429 above the limit. */
export interface RequestLimiter {
  countRequest(rateName: RateName, key: string): Promise<void>;
  /** Holds the reserved amount until `task` settles. */
  runWithReservation<Result>(
    reservation: Reservation,
    task: () => Promise<Result>,
  ): Promise<Result>;
}

export function createRequestLimiter(limits: Limits): RequestLimiter {
  const reservedAmounts = new Map<string, number>();
  const rateLimiters = {
    session_requests_per_second: createRateLimiter('session_requests_per_second', SECOND_MS),
    link_posts_per_hour: createRateLimiter('link_posts_per_hour', HOUR_MS),
  };

  function createRateLimiter(rateName: RateName, windowMs: number): RateLimiterMemory {
    return new RateLimiterMemory({ points: limits[rateName], duration: windowMs / SECOND_MS });
  }

  function addAmount(counterKey: string, amount: number): number {
    const total = (reservedAmounts.get(counterKey) ?? 0) + amount;
    if (total === 0) reservedAmounts.delete(counterKey);
    else reservedAmounts.set(counterKey, total);
    return total;
  }

  return {
    async countRequest(rateName, key) {
      const { consumedPoints, msBeforeNext } = await rateLimiters[rateName].penalty(key);
      if (consumedPoints > limits[rateName]) {
        throw new RateLimitError(limits, rateName, Math.ceil(msBeforeNext / SECOND_MS));
      }
    },

    async runWithReservation({ limit, key, amount = 1 }, task) {
      const counterKey = `${limit}:${key}`;

      try {
        if (addAmount(counterKey, amount) > limits[limit]) {
          throw new RateLimitError(limits, limit);
        }
        return await task();
      } finally {
        addAmount(counterKey, -amount);
      }
    },
  };
}
