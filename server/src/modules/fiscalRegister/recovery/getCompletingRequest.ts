// A shift report or a cash task has no tag for a document id. So the uuid of the request that
// completes it is derived from that id, and after a restore the register still knows the uuid.
import { deriveRequestId } from '@domkrat/core/fiscal/deriveRequestId';
import type { TenantContext } from '../../../context';
import { findRowById } from '../../../database/rowsById';
import { fiscalAttempts } from '../../../database/schema/fiscal';
import type { RegisterClient } from '../../../integrations/fiscalRegister/registerClient';

export interface CompletingRequest {
  id: string;
  /** True when the register has this request although the database has no attempt for it. */
  isSubmitted: boolean;
}

/** Returns the first request for the document that has no attempt in the database. */
export async function getCompletingRequest(
  context: TenantContext,
  register: RegisterClient,
  documentId: string,
): Promise<CompletingRequest> {
  for (let requestIndex = 0; ; requestIndex++) {
    const id = deriveRequestId(documentId, requestIndex);

    if (!(await findRowById(context, fiscalAttempts, id))) {
      return { id, isSubmitted: !!(await register.findTaskResult(id)) };
    }
  }
}
