import type * as contracts from '../contracts';

export type GeneralErrorCode =
  | 'malformed_request'
  | 'unauthenticated'
  | 'permission_denied'
  | 'organisation_suspended'
  | 'not_found'
  | 'already_exists'
  | 'payload_too_large'
  | 'invalid_value'
  | 'idempotency_key_reused'
  | 'write_discarded'
  | 'app_update_required'
  | 'rate_limited'
  | 'request_timeout'
  | 'internal_error'
  | 'service_unavailable';

export type ModuleResponseCode =
  (typeof contracts)[keyof typeof contracts]['responseCodes'][number];

/** The code of an error or a warning. The app has a Russian message for each. */
export type ResponseCode = GeneralErrorCode | ModuleResponseCode;
