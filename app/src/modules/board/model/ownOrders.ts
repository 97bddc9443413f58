import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { sortBy } from 'es-toolkit';
import type { Table } from '../../../sync/tables';
import { listAssignedMechanicIds } from './boardCard';

/** Returns the mechanic's unfinished orders: the earliest deadline first, then the oldest. */
export function listOwnOrders(
  orders: readonly WorkOrder[],
  bookings: Table<'bookings'>,
  mechanicId: string,
): WorkOrder[] {
  const ownOrders = orders.filter(
    (order) =>
      order.status === 'open' && listAssignedMechanicIds(order, bookings).includes(mechanicId),
  );

  return sortBy(ownOrders, [
    ({ promised_at }) => (promised_at ? Date.parse(promised_at) : Infinity),
    'created_at',
  ]);
}
