import type { OrderSummary } from '@domkrat/core/orders/schemas';
import { useDeferredValue, useMemo } from 'react';
import { listRows } from '../../../sync/tables';
import { useCurrentEmployee, useRows, useTable } from '../../../sync/useCache';
import { matchesStatusFilter, sortOrders, type StatusFilter } from '../model/orderList';
import {
  filterMechanicOrders,
  parseOrderNumber,
  searchOrders,
  sortNumberMatchFirst,
} from '../model/orderSearch';
import { useOlderOrders, type OlderOrders } from './useOlderOrders';

/** A list with fewer rows requests older orders without waiting to be scrolled. */
const SHORT_LIST_LENGTH = 10;

export type OrderFilter = StatusFilter | 'own';

/** Returns the matching cached orders, followed by the older ones loaded from the server. */
export function useOrderList(
  filter: OrderFilter,
  query: string,
): { orders: OrderSummary[]; olderOrders: OlderOrders } {
  const employeeId = useCurrentEmployee().id;
  const orderTable = useTable('work_orders');
  const clients = useTable('clients');
  const vehicles = useTable('vehicles');
  const bookings = useRows('bookings');
  const deferredQuery = useDeferredValue(query);

  const filteredOrders = useMemo(() => {
    const sortedOrders = sortOrders(listRows(orderTable));
    return filter === 'own'
      ? filterMechanicOrders(sortedOrders, employeeId, bookings)
      : sortedOrders.filter((order) => matchesStatusFilter(order, filter));
  }, [orderTable, filter, employeeId, bookings]);

  const cachedMatches = useMemo(
    () => searchOrders(filteredOrders, deferredQuery, { clients, vehicles }),
    [filteredOrders, deferredQuery, clients, vehicles],
  );

  const number = parseOrderNumber(query);
  const isNumberUncached = number !== undefined && cachedMatches[0]?.number !== number;
  const olderOrders = useOlderOrders(
    filter,
    query,
    isNumberUncached || cachedMatches.length < SHORT_LIST_LENGTH,
  );
  const orders = useMemo(() => {
    const uncachedOrders = (olderOrders.rows ?? []).filter(({ id }) => !orderTable.has(id));
    // The request is debounced, so its rows can belong to an earlier query.
    const olderMatches = searchOrders(uncachedOrders, deferredQuery, { clients, vehicles });
    return sortNumberMatchFirst([...cachedMatches, ...olderMatches], deferredQuery);
  }, [cachedMatches, olderOrders.rows, orderTable, deferredQuery, clients, vehicles]);

  return { orders, olderOrders };
}
