import { memoizeWeakly } from '@domkrat/core/common/memoizeWeakly';
import { createQueryMatcher } from '@domkrat/core/common/search';
import { MAX_SEARCH_ID_COUNT } from '@domkrat/core/orders/inputSchemas';
import { isOrderActive, isOrderFinished } from '@domkrat/core/orders/orderStatus';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { partition } from 'es-toolkit';
import { sortByNewest } from '../../common/sortByNewest';
import { listRows, type Table } from '../../sync/tables';
import { getClientSearchKey, getVehicleSearchKey } from '../clients/clientDirectory';
import type { OrderSearchTables } from './orderSearch';

export type StatusFilter = 'all' | 'active' | 'draft' | 'debt' | 'closed' | 'cancelled';

export function matchesStatusFilter(order: WorkOrder, filter: StatusFilter): boolean {
  if (filter === 'all') return true;
  if (filter === 'active') return isOrderActive(order);
  if (filter === 'debt') return order.status === 'closed' && order.amount_due > 0;
  return order.status === filter;
}

/** Puts unfinished orders before finished ones, and the newest first within each group. */
export function sortOrders(orders: readonly WorkOrder[]): WorkOrder[] {
  const [finishedOrders, unfinishedOrders] = partition(sortByNewest(orders), isOrderFinished);
  return [...unfinishedOrders, ...finishedOrders];
}

const listClientKeys = memoizeWeakly((clients: Table<'clients'>) =>
  listRows(clients).map(getClientSearchKey),
);

const listVehicleKeys = memoizeWeakly((vehicles: Table<'vehicles'>) =>
  listRows(vehicles).map(getVehicleSearchKey),
);

function filterIds(
  table: ReadonlyMap<string, { id: string }>,
  searchKeys: string[],
  matchesQuery: (searchKey: string) => boolean,
): string[] {
  return listRows(table)
    .filter((_row, index) => matchesQuery(searchKeys[index] ?? ''))
    .map(({ id }) => id);
}

/**
 * Converts search text to the `search_*` parameters of `GET /orders`. The result is `no_match`
 * when no order can match, and `too_broad` when the ids would not fit in a request.
 */
export function buildSearchParameters(
  query: string,
  { clients, vehicles }: OrderSearchTables,
): Record<string, string | undefined> | 'no_match' | 'too_broad' {
  if (query.trim() === '') {
    return {};
  }

  const matchesQuery = createQueryMatcher(query);
  const clientIds = filterIds(clients, listClientKeys(clients), matchesQuery);
  const vehicleIds = filterIds(vehicles, listVehicleKeys(vehicles), matchesQuery);
  const idCount = clientIds.length + vehicleIds.length;
  const search_number = /^[№\s]*(\d{1,9})\s*$/.exec(query)?.[1];

  if (idCount === 0) return search_number ? { search_number } : 'no_match';
  if (idCount > MAX_SEARCH_ID_COUNT) return search_number ? { search_number } : 'too_broad';
  return {
    search_number,
    search_client_ids: clientIds.join(',') || undefined,
    search_vehicle_ids: vehicleIds.join(',') || undefined,
  };
}
