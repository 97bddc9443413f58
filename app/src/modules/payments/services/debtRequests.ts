import { buildRequest } from '@domkrat/core/api/buildRequest';
import { balanceEndpoints } from '@domkrat/core/balances/endpoints';
import type { PointsAdjustmentInput } from '@domkrat/core/balances/schemas';
import type { OnlineWriteRequest } from '../../../sync/onlineWrites';

export function buildWriteOffRequest(orderId: string, reason: string): OnlineWriteRequest {
  return {
    ...buildRequest(balanceEndpoints.writeOffDebt, { params: { id: orderId }, body: { reason } }),
    orderId,
  };
}

export function buildReverseWriteOffRequest(orderId: string): OnlineWriteRequest {
  return {
    ...buildRequest(balanceEndpoints.reverseDebtWriteOff, { params: { id: orderId } }),
    orderId,
  };
}

export function buildCancelImportedOrderRequest(
  orderId: string,
  reason: string,
): OnlineWriteRequest {
  return {
    ...buildRequest(balanceEndpoints.cancelImportedOrder, {
      params: { id: orderId },
      body: { reason },
    }),
    orderId,
  };
}

export function buildAdjustPointsRequest(
  clientId: string,
  body: PointsAdjustmentInput,
): OnlineWriteRequest {
  return buildRequest(balanceEndpoints.adjustPoints, { params: { id: clientId }, body });
}
