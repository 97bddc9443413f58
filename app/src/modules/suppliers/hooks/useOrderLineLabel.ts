import { useRow, useRows } from '../../../sync/useCache';
import { formatVehicleLabel } from '../../clients/model/clientLabels';

/** Names the vehicle for which a part is bought, while its order is in the cache. */
export function useOrderLineLabel(lineId: string | null | undefined): string | undefined {
  const orders = useRows('work_orders');
  const order = lineId
    ? orders.find(({ lines }) => lines.some(({ id }) => id === lineId))
    : undefined;
  const vehicle = useRow('vehicles', order?.vehicle_id);

  return order && (vehicle ? formatVehicleLabel(vehicle) : `Заказ-наряд № ${order.number}`);
}
