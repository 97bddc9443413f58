import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { hashText } from '../../encryption';
import { RequestError } from '../../errors';
import type { CodeRequestLimits, Services } from '../../services';

export const DEFAULT_CODE_REQUEST_LIMITS: CodeRequestLimits = {
  perLoginIn10Minutes: 5,
  perLoginInDay: 20,
  perAddressIn10Minutes: 100,
};

const WINDOW_SECONDS: Record<keyof CodeRequestLimits, number> = {
  perLoginIn10Minutes: 600,
  perLoginInDay: 86_400,
  perAddressIn10Minutes: 600,
};

async function consumeLimit(
  services: Services,
  limitName: keyof CodeRequestLimits,
  subject: string,
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: services.pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limitName,
    points: services.settings.codeRequestLimits[limitName],
    duration: WINDOW_SECONDS[limitName],
  });

  try {
    await limiter.consume(hashText(subject));
  } catch (error) {
    if (error instanceof RateLimiterRes) {
      throw new RequestError(429, 'rate_limited', `Code request limit ${limitName} is exceeded`, {
        retry_after_seconds: Math.ceil(error.msBeforeNext / 1000),
      });
    }
    throw error;
  }
}

export async function enforceCodeRequestLimits(
  services: Services,
  login: string,
  clientAddress: string,
): Promise<void> {
  await consumeLimit(services, 'perAddressIn10Minutes', clientAddress);
  await consumeLimit(services, 'perLoginIn10Minutes', login);
  await consumeLimit(services, 'perLoginInDay', login);
}
