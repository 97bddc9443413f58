// Every statement that changes `bookings` is in this file.
import { and, eq, gt } from 'drizzle-orm';
import type { TenantWriteContext } from '../../context';
import { matchRow, matchTenant } from '../../database/conditions';
import type { WorkOrderRow } from '../../database/schema/orders';
import { bookings, type BookingRow } from '../../database/schema/schedule';

export async function insertBooking(
  context: TenantWriteContext,
  booking: BookingRow,
): Promise<void> {
  await context.database.insert(bookings).values(booking);
}

export async function saveBookingChanges(
  context: TenantWriteContext,
  id: string,
  changes: Partial<BookingRow>,
): Promise<void> {
  await context.database
    .update(bookings)
    .set(changes)
    .where(matchRow(context, bookings, id));
}

export async function copyOwnerToBookings(
  context: TenantWriteContext,
  { id, client_id, vehicle_id }: WorkOrderRow,
): Promise<void> {
  await context.database
    .update(bookings)
    .set({ client_id, vehicle_id })
    .where(and(matchTenant(context, bookings), eq(bookings.order_id, id)));
}

/** Clears `bay_id` of the bay's bookings that have not ended. */
export async function clearBayOfFutureBookings(
  context: TenantWriteContext,
  bayId: string,
): Promise<void> {
  await context.database
    .update(bookings)
    .set({ bay_id: null })
    .where(
      and(
        matchTenant(context, bookings),
        eq(bookings.bay_id, bayId),
        gt(bookings.end, context.now),
      ),
    );
}

export async function deleteBooking(context: TenantWriteContext, id: string): Promise<void> {
  await context.database.delete(bookings).where(matchRow(context, bookings, id));
}
