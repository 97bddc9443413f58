import { createQueryMatcher } from '@domkrat/core/common/search';
import { listOrderMechanicIds } from '@domkrat/core/orders/listOrderMechanicIds';
import type { OrderSummary, WorkOrder } from '@domkrat/core/orders/schemas';
import { partition } from 'es-toolkit';
import { findRow } from '../../../sync/findRow';
import type { Tables } from '../../../sync/tables';
import { getClientSearchKey, getVehicleSearchKey } from '../../clients/model/clientDirectory';

export type OrderSearchTables = Pick<Tables, 'clients' | 'vehicles'>;

interface BookingAssignment {
  order_id: string | null;
  mechanic_id: string;
  status: string;
}

/** Reads `25` and `№ 25`. */
export function parseOrderNumber(query: string): number | undefined {
  const digits = /^[№#\s]*(\d{1,9})\s*$/.exec(query)?.[1];
  return digits === undefined ? undefined : Number(digits);
}

/** Moves the order whose number is `query` to the start. */
export function sortNumberMatchFirst<Order extends OrderSummary>(
  orders: readonly Order[],
  query: string,
): Order[] {
  const number = parseOrderNumber(query);
  return partition(orders, (order) => order.number === number).flat();
}

/** Matches any part of the order number, the client's name or phone, the plate, VIN or model. */
export function searchOrders<Order extends OrderSummary>(
  orders: readonly Order[],
  query: string,
  { clients, vehicles }: OrderSearchTables,
): readonly Order[] {
  if (query.trim() === '') {
    return orders;
  }

  const matchesQuery = createQueryMatcher(query);
  const matches = orders.filter((order) => {
    const client = findRow(clients, order.client_id);
    const vehicle = findRow(vehicles, order.vehicle_id);
    const clientKey = client ? getClientSearchKey(client) : '';
    const vehicleKey = vehicle ? getVehicleSearchKey(vehicle) : '';

    return matchesQuery(`${order.number ?? ''}\n${clientKey}\n${vehicleKey}`);
  });

  return sortNumberMatchFirst(matches, query);
}

/** The «Мои» filter: keeps the orders whose lines or bookings name the mechanic or nobody. */
export function filterMechanicOrders(
  orders: readonly WorkOrder[],
  mechanicId: string,
  bookings: readonly BookingAssignment[],
): WorkOrder[] {
  const bookedOrderIds = new Set<string | null>();
  const ownOrderIds = new Set<string | null>();
  for (const booking of bookings) {
    if (booking.status === 'booked' || booking.status === 'arrived') {
      bookedOrderIds.add(booking.order_id);
      if (booking.mechanic_id === mechanicId) ownOrderIds.add(booking.order_id);
    }
  }

  return orders.filter((order) => {
    const mechanicIds = listOrderMechanicIds(order);
    const isUnassigned = mechanicIds.length === 0 && !bookedOrderIds.has(order.id);

    return isUnassigned || mechanicIds.includes(mechanicId) || ownOrderIds.has(order.id);
  });
}
