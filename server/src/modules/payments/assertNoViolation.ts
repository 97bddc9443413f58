import type { Violation } from '@domkrat/core/payments/violation';
import { ConflictError, ValidationError } from '../../errors';

export function assertNoViolation(violation: Violation | null): void {
  if (!violation) {
    return;
  }

  const { type, code, message, details } = violation;
  throw type === 'conflict'
    ? new ConflictError(code, message, details)
    : new ValidationError(code, message, details);
}
