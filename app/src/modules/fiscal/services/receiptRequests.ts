import { buildRequest, type ReadRequest, type WriteRequest } from '@domkrat/core/api/buildRequest';
import { fiscalEndpoints } from '@domkrat/core/fiscal/endpoints';
import type {
  FiscalDocument,
  FiscalDocumentSummary,
  PaymentReceipt,
  RegisterStatus,
} from '@domkrat/core/fiscal/schemas';
import type { ReplaceCodeInput } from '@domkrat/core/marking/schemas';

export function buildGetFiscalDocumentRequest(id: string): ReadRequest<FiscalDocument> {
  return buildRequest(fiscalEndpoints.getFiscalDocument, { params: { id } });
}

export function buildGetRegisterStatusRequest(): ReadRequest<RegisterStatus> {
  return buildRequest(fiscalEndpoints.getRegisterStatus, {});
}

export function buildRetryPaymentReceiptRequest(paymentId: string): WriteRequest<PaymentReceipt> {
  return buildRequest(fiscalEndpoints.retryPaymentReceipt, { params: { id: paymentId } });
}

export function buildRetryFiscalDocumentRequest(id: string): WriteRequest<FiscalDocument> {
  return buildRequest(fiscalEndpoints.retryFiscalDocument, { params: { id } });
}

export function buildResolveRequest(id: string, qr: string): WriteRequest {
  return buildRequest(fiscalEndpoints.resolveReceipt, { params: { id }, body: { qr } });
}

export function buildReplaceCodeRequest(
  id: string,
  body: ReplaceCodeInput,
): WriteRequest<FiscalDocumentSummary> {
  return buildRequest(fiscalEndpoints.replaceMarkingCode, { params: { id }, body });
}
