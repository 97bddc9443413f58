import { ACTIVE_BOOKING_STATUSES } from '@domkrat/core/schedule/schemas';
import { and, eq, gt } from 'drizzle-orm';
import type { TenantWriteContext } from '../../context';
import { matchAny, matchTenant } from '../../database/conditions';
import { bookings } from '../../database/schema/schedule';

/** Frees the slots of a cancelled order: cancels each of its bookings that has not ended. */
export async function cancelFutureBookings(
  context: TenantWriteContext,
  orderId: string,
): Promise<void> {
  const cancelledBookings = await context.database
    .update(bookings)
    .set({ status: 'cancelled' })
    .where(
      and(
        matchTenant(context, bookings),
        eq(bookings.order_id, orderId),
        matchAny(bookings.status, ACTIVE_BOOKING_STATUSES),
        gt(bookings.end, context.now),
      ),
    )
    .returning({ id: bookings.id, start: bookings.start, end: bookings.end });

  for (const { id, ...details } of cancelledBookings) {
    context.auditEvents.push({
      action: 'booking.cancelled',
      entity_id: id,
      order_id: orderId,
      details,
    });
  }
}
