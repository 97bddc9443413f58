import { buildRequest, type ListRequest, type ReadRequest } from '@domkrat/core/api/buildRequest';
import { orderEndpoints } from '@domkrat/core/orders/endpoints';
import type { orderListQuerySchema } from '@domkrat/core/orders/inputSchemas';
import type { OrderSummary, WorkOrder } from '@domkrat/core/orders/schemas';
import type { z } from 'zod';
import type { OnlineWriteRequest } from '../../../sync/onlineWrites';

export function buildListOrdersRequest(
  query: z.input<typeof orderListQuerySchema>,
): ListRequest<OrderSummary> {
  return buildRequest(orderEndpoints.listOrders, { query });
}

export function buildGetOrderRequest(id: string): ReadRequest<WorkOrder> {
  return buildRequest(orderEndpoints.getOrder, { params: { id } });
}

export function buildCancelOrderRequest(orderId: string, reason: string): OnlineWriteRequest {
  return {
    ...buildRequest(orderEndpoints.cancelOrder, { params: { id: orderId }, body: { reason } }),
    orderId,
  };
}
