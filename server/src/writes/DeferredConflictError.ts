import type { ResponseCode } from '@domkrat/core/api/codes';
import type { Details } from '@domkrat/core/api/envelope';
import type { TenantContext } from '../context';
import { ConflictError } from '../errors';

/**
 * A conflict whose details are slow to compute. `runEmployeeWrite` calls `loadDetails` after the
 * rollback, so that it does not hold the organisation's lock.
 */
export class DeferredConflictError extends ConflictError {
  constructor(
    code: ResponseCode,
    message: string,
    readonly loadDetails: (context: TenantContext) => Promise<Details>,
  ) {
    super(code, message);
  }
}
