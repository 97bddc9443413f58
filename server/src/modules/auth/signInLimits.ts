import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { hashText } from '../../encryption';
import { RequestError } from '../../errors';
import type { Services, SignInLimits } from '../../services';

export const DEFAULT_SIGN_IN_LIMITS: SignInLimits = {
  requestsIn10Minutes: 100,
  codesIn10Minutes: 5,
  codesInDay: 20,
  incorrectCodesInDay: 50,
};

const WINDOW_SECONDS: Record<keyof SignInLimits, number> = {
  requestsIn10Minutes: 600,
  codesIn10Minutes: 600,
  codesInDay: 86_400,
  incorrectCodesInDay: 86_400,
};

export interface LimitCounter {
  /** Counts one event. Throws a 429 above the limit. */
  consumePoint(): Promise<void>;
  /** Reverts `consumePoint`. */
  refundPoint(): Promise<void>;
}

/** Counters with the same `limitName` and `keyParts` share one count across all processes. */
export function createLimitCounter(
  services: Services,
  limitName: keyof SignInLimits,
  keyParts: string[],
): LimitCounter {
  const key = hashText(keyParts.join(' '));
  const limit = services.settings.signInLimits[limitName];
  const limiter = new RateLimiterPostgres({
    storeClient: services.pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limitName,
    points: limit,
    duration: WINDOW_SECONDS[limitName],
  });

  return {
    async consumePoint() {
      try {
        await limiter.consume(key);
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;

        throw new RequestError(429, 'rate_limited', `Limit ${limitName} of ${limit} is exceeded`, {
          retry_after_seconds: Math.ceil(error.msBeforeNext / 1000),
        });
      }
    },

    async refundPoint() {
      await limiter.reward(key);
    },
  };
}

export function enforceRequestRate(
  services: Services,
  routeName: string,
  requesterKey: string,
): Promise<void> {
  const counter = createLimitCounter(services, 'requestsIn10Minutes', [routeName, requesterKey]);
  return counter.consumePoint();
}
