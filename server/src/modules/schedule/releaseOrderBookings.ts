import { MINUTE_MS } from '@domkrat/core/common/localTime';
import { getJobId } from '@domkrat/core/schedule/jobs';
import { ACTIVE_BOOKING_STATUSES } from '@domkrat/core/schedule/schemas';
import { and, eq, gt } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import type { TenantWriteContext } from '../../context';
import { matchAny, matchTenant } from '../../database/conditions';
import { selectInstant } from '../../database/opaqueValues';
import { bookings, type BookingRow } from '../../database/schema/schedule';
import { saveJobEdits } from './jobEdits';

async function editUnendedBookings(
  context: TenantWriteContext,
  orderId: string,
  editPart: (part: BookingRow) => BookingRow,
): Promise<void> {
  const rows = await context.database
    .select()
    .from(bookings)
    .where(
      and(
        matchTenant(context, bookings),
        eq(bookings.order_id, orderId),
        matchAny(bookings.status, ACTIVE_BOOKING_STATUSES),
        gt(bookings.end, selectInstant(context.now)),
      ),
    )
    .orderBy(bookings.start);

  const jobs = Object.values(groupBy(rows, getJobId));
  await saveJobEdits(
    context,
    jobs.map((previousParts) => ({ previousParts, parts: previousParts.map(editPart) })),
  );
}

/** Frees the slots of a cancelled order: cancels each of its bookings that has not ended. */
export function cancelFutureBookings(context: TenantWriteContext, orderId: string): Promise<void> {
  return editUnendedBookings(context, orderId, (part) => ({ ...part, status: 'cancelled' }));
}

/** At a handover, ends the order's current booking in this minute and cancels the later ones. */
export function releaseRemainingTime(context: TenantWriteContext, orderId: string): Promise<void> {
  const end = new Date(Math.floor(Date.parse(context.now) / MINUTE_MS) * MINUTE_MS).toISOString();

  return editUnendedBookings(context, orderId, (part) =>
    part.start < end ? { ...part, end } : { ...part, status: 'cancelled' },
  );
}
