import type { WorkOrder } from '@domkrat/core/orders/schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import { useServerQuery } from '../../../api/useServerQuery';
import { useRow } from '../../../sync/useCache';
import { useRowWithEdits } from '../../../sync/useRowWithEdits';
import { buildGetOrderRequest } from '../services/orderRequests';

interface OrderLookup {
  order: WorkOrder | undefined;
  /** The state of the request while `order` is undefined. */
  query: UseQueryResult<WorkOrder>;
}

/** An order outside the cached set is read from the server. */
export function useOrder(orderId: string): OrderLookup {
  const cachedOrder = useRow('work_orders', orderId);
  const query = useServerQuery(buildGetOrderRequest(orderId), { enabled: !cachedOrder });
  const fetchedOrder = useRowWithEdits('work_orders', cachedOrder ? undefined : query.data);

  return { order: cachedOrder ?? fetchedOrder, query };
}
