import type { PointsAdjustmentInput } from '@domkrat/core/balances/schemas';
import { formatSignedNumber } from '@domkrat/core/common/numberFormat';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { useMoneyWrite, type MoneyWrite } from '../../../api/useMoneyWrite';
import { useOnlineWrite, type OnlineWrite } from '../../../api/useOnlineWrite';
import { formatOrderNumber } from '../../orders/model/orderLabels';
import {
  buildAdjustPointsRequest,
  buildCancelImportedOrderRequest,
  buildReverseWriteOffRequest,
  buildWriteOffRequest,
} from '../services/debtRequests';

export function useWriteOffWrite(orderId: string): OnlineWrite<string> {
  return useOnlineWrite((reason: string) => buildWriteOffRequest(orderId, reason));
}

export function useCancelImportedOrderWrite(orderId: string): OnlineWrite<string> {
  return useOnlineWrite((reason: string) => buildCancelImportedOrderRequest(orderId, reason));
}

export function useWriteOffReversalWrite(order: WorkOrder): MoneyWrite {
  return useMoneyWrite({
    scope: `write-off-reversal:${order.id}`,
    buildRequest: () => buildReverseWriteOffRequest(order.id),
    describeWrite: () => `Отмена списания долга, заказ ${formatOrderNumber(order)}`,
  });
}

export function usePointsAdjustmentWrite(clientId: string): MoneyWrite<PointsAdjustmentInput> {
  return useMoneyWrite({
    scope: `points:${clientId}`,
    buildRequest: (adjustment) => buildAdjustPointsRequest(clientId, adjustment),
    describeWrite: ({ points }) => `Изменение баллов: ${formatSignedNumber(points)}`,
  });
}
