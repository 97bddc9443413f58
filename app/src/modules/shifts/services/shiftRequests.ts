import {
  buildRequest,
  type ListRequest,
  type ReadRequest,
  type WriteRequest,
} from '@domkrat/core/api/buildRequest';
import { fiscalEndpoints } from '@domkrat/core/fiscal/endpoints';
import { shiftEndpoints } from '@domkrat/core/shifts/endpoints';
import type {
  CashShift,
  CashTransferInput,
  CloseShiftInput,
  OpenShiftInput,
  ShiftPayment,
} from '@domkrat/core/shifts/schemas';

export function buildListShiftsRequest(): ListRequest<CashShift> {
  return buildRequest(shiftEndpoints.listShifts, { query: {} });
}

export function buildGetShiftRequest(id: string): ReadRequest<CashShift> {
  return buildRequest(shiftEndpoints.getShift, { params: { id } });
}

export function buildListShiftPaymentsRequest(id: string): ListRequest<ShiftPayment> {
  return buildRequest(shiftEndpoints.listShiftPayments, { params: { id }, query: {} });
}

export function buildOpenShiftRequest(body: OpenShiftInput): WriteRequest {
  return buildRequest(shiftEndpoints.openShift, { body });
}

export function buildCashTransferRequest(shiftId: string, body: CashTransferInput): WriteRequest {
  return buildRequest(shiftEndpoints.transferCash, { params: { id: shiftId }, body });
}

export function buildCashReversalRequest(transferId: string): WriteRequest {
  return buildRequest(shiftEndpoints.reverseCashTransfer, { params: { id: transferId } });
}

export function buildUnconfirmedWritesRequest(
  shiftId: string,
  idempotency_keys: string[],
): WriteRequest {
  return buildRequest(shiftEndpoints.reportUnconfirmedWrites, {
    params: { id: shiftId },
    body: { idempotency_keys },
  });
}

export function buildCloseShiftRequest(shiftId: string, body: CloseShiftInput): WriteRequest {
  return buildRequest(shiftEndpoints.closeShift, { params: { id: shiftId }, body });
}

export function buildXReportRequest(shiftId: string): WriteRequest {
  return buildRequest(fiscalEndpoints.printXReport, { params: { id: shiftId } });
}

export function buildRetryPrintingRequest(shiftId: string): WriteRequest<CashShift> {
  return buildRequest(fiscalEndpoints.retryShiftPrinting, { params: { id: shiftId } });
}
