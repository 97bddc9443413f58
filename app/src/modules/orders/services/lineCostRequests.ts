import { buildRequest } from '@domkrat/core/api/buildRequest';
import { orderEndpoints } from '@domkrat/core/orders/endpoints';
import type { OrderLine, WorkOrder } from '@domkrat/core/orders/schemas';
import type { OnlineWriteRequest } from '../../../sync/onlineWrites';

export function buildSetLineCostRequest(
  { id, order_id }: Pick<OrderLine, 'id' | 'order_id'>,
  cost: number,
): OnlineWriteRequest<WorkOrder> {
  const params = { id: order_id, line_id: id };

  return {
    ...buildRequest(orderEndpoints.setLineCost, { params, body: { cost } }),
    orderId: order_id,
  };
}
