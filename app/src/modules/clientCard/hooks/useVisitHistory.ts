import type { OrderSummary } from '@domkrat/core/orders/schemas';
import { orderBy, uniqBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useServerList, type ServerList } from '../../../api/useServerQuery';
import { useRows } from '../../../sync/useCache';
import { buildListOrdersRequest } from '../../orders/services/orderRequests';

/** Returns the cached orders of a client or a vehicle at once, and older ones from the server. */
export function useVisitHistory(
  field: 'client_id' | 'vehicle_id',
  id: string,
): ServerList<OrderSummary> {
  const cachedOrders = useRows('work_orders');
  const list = useServerList(buildListOrdersRequest({ [field]: id }));

  const orders = useMemo(() => {
    const matchingOrders = cachedOrders.filter((order) => order[field] === id);
    const allOrders = uniqBy([...matchingOrders, ...(list.rows ?? [])], (order) => order.id);
    return orderBy(allOrders, ['created_at'], ['desc']);
  }, [cachedOrders, list.rows, field, id]);

  return orders.length > 0 ? { ...list, rows: orders } : list;
}
