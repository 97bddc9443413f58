import { memoizeByReference } from '@domkrat/core/common/memoizeByReference';
import { isOrderActive } from '@domkrat/core/orders/orderStatus';
import { isRecommendationOpen, type Recommendation } from '@domkrat/core/recommendations/schemas';
import { groupBy, sortBy } from 'es-toolkit';
import type { Table } from '../../../sync/tables';

const groupByVehicle = memoizeByReference((recommendations: readonly Recommendation[]) =>
  groupBy(recommendations, (recommendation) => recommendation.vehicle_id ?? ''),
);

/** Returns the oldest first. A null `vehicleId` selects those of all orders without a vehicle. */
export function listVehicleRecommendations(
  recommendations: readonly Recommendation[],
  vehicleId: string | null,
): Recommendation[] {
  return sortBy(groupByVehicle(recommendations)[vehicleId ?? ''] ?? [], ['created_at', 'id']);
}

/** True if an earlier order left the recommendation undone. An uncached order is finished. */
export function isRecommendationDeferred(
  recommendation: Recommendation,
  orders: Table<'work_orders'>,
): boolean {
  const order = orders.get(recommendation.order_id);
  return isRecommendationOpen(recommendation) && (!order || !isOrderActive(order));
}
