import { ACTIVE_ORDER_STATUSES } from '@domkrat/core/orders/orderStatus';
import { getMinOverlappingStart } from '@domkrat/core/schedule/bookings';
import { and, exists, gt, inArray, isNull, not, sql, type SQL } from 'drizzle-orm';
import type { TenantContext } from '../../context';
import { matchReference } from '../../database/conditions';
import { clients, vehicles } from '../../database/schema/clients';
import { workOrders } from '../../database/schema/orders';
import { bookings } from '../../database/schema/schedule';

function matchUpcomingBooking({ database, now }: TenantContext, ...conditions: SQL[]): SQL {
  const upcomingBookings = database
    .select({ id: bookings.id })
    .from(bookings)
    .where(
      and(
        ...conditions,
        inArray(bookings.status, ['requested', 'booked']),
        gt(bookings.start, getMinOverlappingStart(now)),
        gt(bookings.end, now),
      ),
    );

  return exists(upcomingBookings);
}

/**
 * For a query that joins `vehicles` and their owners in `clients`: neither is archived, and the
 * vehicle has no open order or booking. The owner's booking without a vehicle counts as one.
 */
export function matchVehicleToInvite(context: TenantContext): SQL | undefined {
  const openOrders = context.database
    .select({ id: workOrders.id })
    .from(workOrders)
    .where(
      and(
        matchReference(workOrders, workOrders.vehicle_id, vehicles),
        inArray(workOrders.status, ACTIVE_ORDER_STATUSES),
      ),
    );
  const hasBooking = matchUpcomingBooking(
    context,
    matchReference(bookings, bookings.vehicle_id, vehicles),
  );
  const hasOwnerBooking = matchUpcomingBooking(
    context,
    matchReference(bookings, bookings.client_id, clients),
    isNull(bookings.vehicle_id),
  );
  // Three `not exists` conditions become joins, whose order takes longer to plan than to execute.
  const isExpected = sql`(${exists(openOrders)} or ${hasBooking} or ${hasOwnerBooking})`;

  return and(not(vehicles.archived), not(clients.archived), not(isExpected));
}
