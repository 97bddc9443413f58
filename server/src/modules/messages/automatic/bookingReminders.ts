import { addDays, getDayStart, MINUTE_MS } from '@domkrat/core/common/localTime';
import { buildVisitValues } from '@domkrat/core/messages/placeholderValues';
import { and, eq, gte, isNull, lt, notExists, or } from 'drizzle-orm';
import { getToday, type TenantContext } from '../../../context';
import { matchReference, matchTenant } from '../../../database/conditions';
import { clients } from '../../../database/schema/clients';
import { messageLogs } from '../../../database/schema/messages';
import { workOrders } from '../../../database/schema/orders';
import { bookings } from '../../../database/schema/schedule';
import { queueMessages } from '../queueMessage';
import { defineAutomaticMessageTask } from './automaticMessageTask';

/** Returns each client's first booking of tomorrow, unless its car is already in the shop. */
function listVisitsToRemind(
  context: TenantContext,
): Promise<{ clientId: string; start: string }[]> {
  const { database, organisation } = context;
  const getDayStartAfter = (dayCount: number): string =>
    getDayStart(addDays(getToday(context), dayCount), organisation.time_zone).toISOString();

  const visits = database
    .selectDistinctOn([clients.id], { clientId: clients.id, start: bookings.start })
    .from(bookings)
    .innerJoin(clients, matchReference(bookings, bookings.client_id, clients))
    .leftJoin(workOrders, matchReference(bookings, bookings.order_id, workOrders))
    .where(
      and(
        matchTenant(context, bookings),
        eq(bookings.status, 'booked'),
        gte(bookings.start, getDayStartAfter(1)),
        lt(bookings.start, getDayStartAfter(2)),
        // Only the first part of a group is a visit.
        or(isNull(bookings.booking_group_id), eq(bookings.booking_group_id, bookings.id)),
        or(isNull(bookings.order_id), eq(workOrders.status, 'draft')),
      ),
    )
    .orderBy(clients.id, bookings.start)
    .as('visits');
  const reminder = database
    .select()
    .from(messageLogs)
    .where(
      and(
        matchTenant(context, messageLogs),
        eq(messageLogs.client_id, visits.clientId),
        eq(messageLogs.booking_start, visits.start),
      ),
    );

  return database.select().from(visits).where(notExists(reminder));
}

export const bookingReminderTask = defineAutomaticMessageTask({
  template: 'booking_reminder',
  intervalMs: 5 * MINUTE_MS,
  listDueSubjects: listVisitsToRemind,
  queueSubjectMessages(context, visits) {
    const { time_zone } = context.organisation;

    return queueMessages(
      context,
      visits.map(({ clientId, start }) => ({
        template: 'booking_reminder',
        origin: 'automatic',
        client_id: clientId,
        booking_start: start,
        values: buildVisitValues(start, time_zone),
      })),
    );
  },
});
