import { buildRequest, type ListRequest } from '@domkrat/core/api/buildRequest';
import { orderEndpoints } from '@domkrat/core/orders/endpoints';
import type { OrderSummary } from '@domkrat/core/orders/schemas';

const PREVIOUS_ORDER_COUNT = 10;

/** The lines of a vehicle's previous orders come first in the picker. */
export function buildPreviousOrdersRequest(
  vehicleId: string | undefined,
): ListRequest<OrderSummary> {
  return buildRequest(orderEndpoints.listOrders, {
    query: { vehicle_id: vehicleId, status: 'closed', limit: PREVIOUS_ORDER_COUNT },
  });
}
