import { buildRequest, type ListRequest, type WriteRequest } from '@domkrat/core/api/buildRequest';
import { fiscalEndpoints } from '@domkrat/core/fiscal/endpoints';
import type { FiscalDocumentSummary } from '@domkrat/core/fiscal/schemas';
import type {
  UnmatchedReceipt,
  UnmatchedReceiptStatus,
} from '@domkrat/core/fiscal/unmatchedReceipts';

export function buildListUnmatchedRequest(
  status: UnmatchedReceiptStatus,
): ListRequest<UnmatchedReceipt> {
  return buildRequest(fiscalEndpoints.listUnmatchedReceipts, { query: { status } });
}

export function buildAttachRequest(id: string, fiscal_document_id: string): WriteRequest {
  return buildRequest(fiscalEndpoints.attachUnmatchedReceipt, {
    params: { id },
    body: { fiscal_document_id },
  });
}

export function buildDismissRequest(id: string, reason: string): WriteRequest {
  return buildRequest(fiscalEndpoints.dismissUnmatchedReceipt, {
    params: { id },
    body: { reason },
  });
}

export function buildReopenRequest(id: string): WriteRequest {
  return buildRequest(fiscalEndpoints.reopenUnmatchedReceipt, { params: { id } });
}

export function buildConfirmNewRequest(id: string): WriteRequest<FiscalDocumentSummary> {
  return buildRequest(fiscalEndpoints.confirmNewReceipt, { params: { id } });
}
