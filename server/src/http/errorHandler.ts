import { DrizzleQueryError } from 'drizzle-orm';
import type { ErrorRequestHandler } from 'express';
import { DatabaseError } from 'pg';
import { RequestError } from '../errors';
import { LimitError } from '../limits/LimitError';
import type { Services } from '../services';

const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';
// lock_not_available, deadlock_detected, idle_in_transaction_session_timeout
const RETRYABLE_CODES = ['55P03', '40P01', '25P03'];
const DATA_EXCEPTION_CLASS = '22';
const UNAVAILABILITY_CLASSES = ['08', '53', '57'];

// node-postgres reports these as plain errors without a SQLSTATE.
const CONNECTION_FAILURE_PATTERN =
  /ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|Connection terminated|not queryable|timeout exceeded when trying to connect/;

function convertDatabaseError({ code = '', constraint }: DatabaseError): RequestError | undefined {
  if (code === FOREIGN_KEY_VIOLATION) {
    return new RequestError(404, 'not_found', `A referenced row does not exist: ${constraint}`);
  }
  if (code === UNIQUE_VIOLATION) {
    return new RequestError(409, 'already_exists', `The row already exists: ${constraint}`);
  }
  if (code.startsWith(DATA_EXCEPTION_CLASS)) {
    return new RequestError(422, 'invalid_value', `A value cannot be stored: SQLSTATE ${code}`);
  }
  if (RETRYABLE_CODES.includes(code) || UNAVAILABILITY_CLASSES.includes(code.slice(0, 2))) {
    return new RequestError(503, 'service_unavailable', `The database is busy: SQLSTATE ${code}`);
  }
  return undefined;
}

function convertError(error: unknown): RequestError | undefined {
  if (error instanceof RequestError) return error;
  if (error instanceof DrizzleQueryError) return convertError(error.cause);
  if (error instanceof DatabaseError) return convertDatabaseError(error);
  // Node reports one error per address of a host that refuses connections.
  if (error instanceof AggregateError) return convertError(error.errors[0]);
  if (!(error instanceof Error)) return undefined;

  // Express and its body parsers set `status` on the errors that a request caused.
  if ('status' in error && typeof error.status === 'number' && error.status < 500) {
    const code = error.status === 413 ? 'payload_too_large' : 'malformed_request';
    return new RequestError(error.status, code, error.message);
  }

  if (CONNECTION_FAILURE_PATTERN.test(error.message)) {
    return new RequestError(503, 'service_unavailable', 'The database is unreachable');
  }
  return undefined;
}

export function createErrorHandler({ logger, counters }: Services): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    const { status, code, message, details } =
      convertError(error) ?? new RequestError(500, 'internal_error', 'Internal server error');

    if (status >= 500) {
      logger.error({ error }, 'Request failed');
    }
    if (error instanceof LimitError) {
      counters.limitRefusals.inc({ limit: error.limit });
    }

    if (response.headersSent) {
      next(new Error(message));
      return;
    }
    if (typeof details?.retry_after_seconds === 'number') {
      response.set('Retry-After', String(details.retry_after_seconds));
    }
    response.status(status).json({ error: { code, message, details } });
  };
}
