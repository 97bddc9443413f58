import { useRows, useTable } from '../../../sync/useCache';
import { searchOrders } from '../../orders/model/orderSearch';
import { hasOpenPlan, listOrdersWithOpenPlan, type OrderWithPlan } from '../model/openPlans';

interface OpenPlanOrders {
  orders: OrderWithPlan[];
  /** Those of `orders` that match the search query. */
  matchingOrders: OrderWithPlan[];
}

/** Lists the orders with an open plan: those of `clientId`, or all when it is undefined. */
export function useOpenPlanOrders(clientId: string | undefined, query: string): OpenPlanOrders {
  const clients = useTable('clients');
  const vehicles = useTable('vehicles');
  const orders = listOrdersWithOpenPlan(useRows('work_orders')).filter(
    (order) => !clientId || order.client_id === clientId,
  );

  return {
    orders,
    matchingOrders: searchOrders(orders, query, { clients, vehicles }).filter(hasOpenPlan),
  };
}
