import type { ResponseCode } from '@domkrat/core/api/codes';
import type { Details } from '@domkrat/core/api/envelope';

/** An expected failure. The error handler sends it as `{ error: { code, message, details } }`. */
export class RequestError extends Error {
  constructor(
    readonly status: number,
    readonly code: ResponseCode,
    message: string,
    readonly details?: Details,
  ) {
    super(message);
  }
}

export class AuthenticationError extends RequestError {
  constructor(code: ResponseCode, message: string, details?: Details) {
    super(401, code, message, details);
  }
}

export class ForbiddenError extends RequestError {
  constructor(code: ResponseCode, message: string, details?: Details) {
    super(403, code, message, details);
  }
}

export class NotFoundError extends RequestError {
  constructor(entityName: string, id: string) {
    super(404, 'not_found', `${entityName} ${id} does not exist`);
  }
}

export class ConflictError extends RequestError {
  constructor(code: ResponseCode, message: string, details?: Details) {
    super(409, code, message, details);
  }
}

export class ValidationError extends RequestError {
  constructor(code: ResponseCode, message: string, details?: Details) {
    super(422, code, message, details);
  }
}
