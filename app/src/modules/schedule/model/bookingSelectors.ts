import type { WorkOrder } from '@domkrat/core/orders/schemas';
import {
  calculateDurationMinutes,
  getDurationMinutes,
  isActiveBooking,
} from '@domkrat/core/schedule/bookings';
import type { Booking } from '@domkrat/core/schedule/schemas';
import { sumBy } from 'es-toolkit';
import type { Table } from '../../../sync/tables';

/** Returns the open orders that have no active booking, oldest first. */
export function listUnscheduledOrders(
  orders: readonly WorkOrder[],
  bookings: readonly Booking[],
): WorkOrder[] {
  const scheduledIds = new Set(bookings.filter(isActiveBooking).map(({ order_id }) => order_id));

  return orders
    .filter((order) => order.status === 'open' && !scheduledIds.has(order.id))
    .sort((first, second) => Date.parse(first.created_at) - Date.parse(second.created_at));
}

/** Returns the labour time of the order's services that its active bookings do not cover. */
export function calculateUnscheduledMinutes(
  order: WorkOrder,
  services: Table<'services'>,
  bookings: readonly Booking[],
): number {
  const labourHours = order.lines
    .filter((line) => line.kind === 'service')
    .map(({ unit, qty, service_id }) =>
      unit === 'hour' ? qty : qty * (services.get(service_id ?? '')?.labour_hours ?? 0),
    );
  const orderBookings = bookings.filter(
    (booking) => booking.order_id === order.id && isActiveBooking(booking),
  );

  return Math.max(
    0,
    calculateDurationMinutes(labourHours) - sumBy(orderBookings, getDurationMinutes),
  );
}
