import type { ResponseCode } from '@domkrat/core/api/codes';
import { RequestError } from '../errors';
import type { LimitName, Limits } from './limits';

interface Refusal {
  status: number;
  code: ResponseCode;
  limit: LimitName;
  retryAfterSeconds?: number;
}

/** A refusal whose message and details name the exceeded limit and its value. */
export class LimitError extends RequestError {
  readonly limit: LimitName;

  constructor(limits: Limits, { status, code, limit, retryAfterSeconds }: Refusal) {
    super(status, code, `Limit ${limit} of ${limits[limit]} is exceeded`, {
      limit,
      max_value: limits[limit],
      retry_after_seconds: retryAfterSeconds,
    });
    this.limit = limit;
  }
}

export class RateLimitError extends LimitError {
  constructor(limits: Limits, limit: LimitName, retryAfterSeconds = 1) {
    super(limits, { status: 429, code: 'rate_limited', limit, retryAfterSeconds });
  }
}
