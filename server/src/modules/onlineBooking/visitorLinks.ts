import { addMilliseconds, DAY_MS } from '@domkrat/core/common/localTime';
import { and, eq, gt, not } from 'drizzle-orm';
import type { TenantContext, TenantWriteContext } from '../../context';
import { matchReference } from '../../database/conditions';
import { bookingRequests } from '../../database/schema/onlineBooking';
import { organisations } from '../../database/schema/organisations';
import { bookings, type BookingRow } from '../../database/schema/schedule';
import { hashText } from '../../encryption';
import type { Services } from '../../services';
import { getBooking } from '../schedule/queries';
import { updateBooking } from '../schedule/updateBooking';
import { notifySchedulers } from './notifySchedulers';

/** Counted from the end of the booking. */
const LINK_LIFETIME_MS = 30 * DAY_MS;

export interface LinkedRequest {
  context: TenantContext;
  booking: BookingRow;
  path: string;
}

export function buildRequestPath(token: string): string {
  return `/visit/${token}`;
}

export async function findLinkedRequest(
  services: Services,
  token: string,
): Promise<LinkedRequest | undefined> {
  const { database, clock } = services;
  const now = clock.now().toISOString();

  const [row] = await database
    .select({ organisation: organisations, booking: bookings })
    .from(bookingRequests)
    .innerJoin(bookings, matchReference(bookingRequests, bookingRequests.id, bookings))
    .innerJoin(organisations, eq(organisations.id, bookingRequests.org_id))
    .where(
      and(
        eq(bookingRequests.token_hash, hashText(token)),
        gt(bookings.end, addMilliseconds(now, -LINK_LIFETIME_MS)),
        not(organisations.suspended),
      ),
    );

  return (
    row && {
      context: { services, database, organisation: row.organisation, now },
      booking: row.booking,
      path: buildRequestPath(token),
    }
  );
}

export function canVisitorCancel({ status, start, order_id }: BookingRow, now: string): boolean {
  return (status === 'requested' || status === 'booked') && start > now && order_id === null;
}

/** Changes nothing when the visitor can no longer cancel; the page then shows the actual status. */
export async function cancelByVisitor(context: TenantWriteContext, id: string): Promise<void> {
  const booking = await getBooking(context, id);
  if (!canVisitorCancel(booking, context.now)) {
    return;
  }

  await updateBooking(context, id, { status: 'cancelled' });
  await notifySchedulers(context, booking, {
    kind: 'booking_changed',
    title: 'Клиент отменил запись',
  });
}
