import type { ResponseCode } from '@domkrat/core/api/codes';
import type { Details } from '@domkrat/core/api/envelope';

/** Failures that the app detects without an answer from the server. */
export type LocalErrorCode =
  | 'network_failure'
  | 'offline'
  | 'order_has_rejected_edits'
  | 'write_in_progress'
  | 'write_unconfirmed';

export class ApiError extends Error {
  constructor(
    /** The HTTP status; 0 without a response. */
    readonly status: number,
    readonly code: ResponseCode | LocalErrorCode,
    message: string,
    readonly details: Details = {},
  ) {
    super(message);
  }
}

/** A request that got 426 is sent again by the updated app. */
const RETRYABLE_CLIENT_STATUSES = [401, 408, 426, 429];

export function isUpdateRequiredError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'app_update_required';
}

/** True when the server refused the request and would refuse it again. */
export function isDefiniteRejection(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    error.status >= 400 &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status) &&
    error.code !== 'organisation_suspended'
  );
}
