import type {
  CashTransferInput,
  CloseShiftInput,
  OpenShiftInput,
} from '@domkrat/core/shifts/schemas';
import type { OnlineWriteRequest } from '../../../sync/onlineWrites';

export function buildOpenShiftRequest(body: OpenShiftInput): OnlineWriteRequest {
  return { method: 'post', path: '/shifts', body };
}

export function buildCashTransferRequest(
  shiftId: string,
  body: CashTransferInput,
): OnlineWriteRequest {
  return { method: 'post', path: `/shifts/${shiftId}/collections`, body };
}

export function buildCashReversalRequest(transferId: string): OnlineWriteRequest {
  return { method: 'post', path: `/cash-collections/${transferId}/reverse` };
}

export function buildCloseShiftRequest(shiftId: string, body: CloseShiftInput): OnlineWriteRequest {
  return { method: 'post', path: `/shifts/${shiftId}/close`, body };
}

export function buildXReportRequest(shiftId: string): OnlineWriteRequest {
  return { method: 'post', path: `/shifts/${shiftId}/x-report` };
}
