import { ACTIVE_ORDER_STATUSES } from '@domkrat/core/orders/orderStatus';
import { getMinOverlappingStart } from '@domkrat/core/schedule/bookings';
import { and, gt, inArray, isNull, not, notExists, type SQL } from 'drizzle-orm';
import type { TenantContext } from '../../context';
import { matchReference } from '../../database/conditions';
import { clients, vehicles } from '../../database/schema/clients';
import { workOrders } from '../../database/schema/orders';
import { bookings } from '../../database/schema/schedule';

function matchNoUpcomingBooking({ database, now }: TenantContext, ...conditions: SQL[]): SQL {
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

  return notExists(upcomingBookings);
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

  return and(
    not(vehicles.archived),
    not(clients.archived),
    notExists(openOrders),
    matchNoUpcomingBooking(context, matchReference(bookings, bookings.vehicle_id, vehicles)),
    matchNoUpcomingBooking(
      context,
      matchReference(bookings, bookings.client_id, clients),
      isNull(bookings.vehicle_id),
    ),
  );
}
