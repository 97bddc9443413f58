import { buildRequest, type ReadRequest, type WriteRequest } from '@domkrat/core/api/buildRequest';
import { partEndpoints } from '@domkrat/core/parts/endpoints';
import type { CashPurchaseInput, UnfittedPart } from '@domkrat/core/parts/schemas';

export function buildCashPurchaseRequest(body: CashPurchaseInput): WriteRequest {
  return buildRequest(partEndpoints.recordCashPurchase, { body });
}

export function buildListUnfittedPartsRequest(): ReadRequest<UnfittedPart[]> {
  return buildRequest(partEndpoints.listUnfittedParts, {});
}

export function buildKeepPartRequest(id: string): WriteRequest {
  return buildRequest(partEndpoints.keepUnfittedPart, { params: { id } });
}
