import type { Vehicle } from '@domkrat/core/clients/schemas';
import { memoizeByReference } from '@domkrat/core/common/memoizeByReference';
import { createQueryMatcher } from '@domkrat/core/common/search';
import { MAX_SEARCH_ID_COUNT } from '@domkrat/core/orders/inputSchemas';
import { isOrderActive, isOrderFinished } from '@domkrat/core/orders/orderStatus';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { partition } from 'es-toolkit';
import { sortByNewest } from '../../../common/sortByNewest';
import { listRows, type Table } from '../../../sync/tables';
import {
  getClientDirectory,
  getClientSearchKey,
  getVehicleSearchKey,
  searchClients,
} from '../../clients/model/clientDirectory';
import { parseOrderNumber, type OrderSearchTables } from './orderSearch';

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

/** The client directory omits these vehicles. */
const listArchivedVehicles = memoizeByReference((vehicles: Table<'vehicles'>) =>
  listRows(vehicles).filter((vehicle) => vehicle.archived),
);

/** The lists are incomplete when they hold more than `MAX_SEARCH_ID_COUNT` ids together. */
export function findMatchingIds(
  query: string,
  tables: OrderSearchTables,
): { clientIds: string[]; vehicleIds: string[] } {
  const matchesQuery = createQueryMatcher(query);
  const filterVehicleIds = (vehicles: Vehicle[]): string[] =>
    vehicles.filter((vehicle) => matchesQuery(getVehicleSearchKey(vehicle))).map(({ id }) => id);

  const clientIds: string[] = [];
  const vehicleIds = filterVehicleIds(listArchivedVehicles(tables.vehicles));
  const directory = getClientDirectory(tables.clients, tables.vehicles);

  for (const { client, vehicles } of searchClients(directory, query)) {
    if (clientIds.length + vehicleIds.length > MAX_SEARCH_ID_COUNT) break;

    if (matchesQuery(getClientSearchKey(client))) clientIds.push(client.id);
    vehicleIds.push(...filterVehicleIds(vehicles));
  }
  return { clientIds, vehicleIds };
}

/**
 * Converts search text to the `search_*` parameters of `GET /orders`. The result is `no_match`
 * when no order can match, and `too_broad` when the ids would not fit in a request.
 */
export function buildSearchParameters(
  query: string,
  tables: OrderSearchTables,
): Record<string, string | undefined> | 'no_match' | 'too_broad' {
  if (query.trim() === '') {
    return {};
  }

  const { clientIds, vehicleIds } = findMatchingIds(query, tables);
  const idCount = clientIds.length + vehicleIds.length;
  const search_number = parseOrderNumber(query)?.toString();

  if (idCount === 0) return search_number ? { search_number } : 'no_match';
  if (idCount > MAX_SEARCH_ID_COUNT) return search_number ? { search_number } : 'too_broad';
  return {
    search_number,
    search_client_ids: clientIds.join(',') || undefined,
    search_vehicle_ids: vehicleIds.join(',') || undefined,
  };
}
