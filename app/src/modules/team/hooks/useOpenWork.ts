import { listOrderMechanicIds } from '@domkrat/core/orders/listOrderMechanicIds';
import { isOrderFinished } from '@domkrat/core/orders/orderStatus';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { compareByStart, isActiveBooking } from '@domkrat/core/schedule/bookings';
import type { Booking } from '@domkrat/core/schedule/schemas';
import { sortBy } from 'es-toolkit';
import { useNow } from '../../../common/useNow';
import { useRows } from '../../../sync/useCache';

/** The employee's unfinished orders and upcoming bookings. The cache holds all of both. */
export function useOpenWork(employeeId: string): { orders: WorkOrder[]; bookings: Booking[] } {
  const now = useNow();
  const orders = useRows('work_orders')
    .filter((order) => !isOrderFinished(order))
    .filter((order) => listOrderMechanicIds(order).includes(employeeId));
  const bookings = useRows('bookings')
    .filter((booking) => booking.mechanic_id === employeeId)
    .filter((booking) => isActiveBooking(booking) && Date.parse(booking.end) > now)
    .sort(compareByStart);

  return { orders: sortBy(orders, ['created_at']), bookings };
}
