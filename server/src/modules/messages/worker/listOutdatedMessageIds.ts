import type { SkipReason } from '@domkrat/core/marketing/winbackSchemas';
import { and, eq, lt, ne, notExists, or } from 'drizzle-orm';
import { getToday, type TenantContext } from '../../../context';
import { matchRows, matchTenant } from '../../../database/conditions';
import { messageLogs, type MessageLogRow } from '../../../database/schema/messages';
import { instalmentPlans } from '../../../database/schema/payments';
import { bookings } from '../../../database/schema/schedule';
import type { MessageQueue } from '../queueJob';
import { listSkipReasons } from '../winbackEligibility';

const RETURNED_CLIENT_REASONS: SkipReason[] = ['not_listed', 'open_order', 'future_booking'];

async function listOutdatedWinbackIds(
  context: TenantContext,
  messages: MessageLogRow[],
): Promise<string[]> {
  const skipReasons = await listSkipReasons(
    context,
    messages.map((message) => message.client_id),
  );
  const returnedClientIds = skipReasons
    .filter(({ reason }) => reason !== null && RETURNED_CLIENT_REASONS.includes(reason))
    .map((row) => row.client_id);

  return messages
    .filter((message) => returnedClientIds.includes(message.client_id))
    .map((message) => message.id);
}

async function listOutdatedReminderIds(
  context: TenantContext,
  messages: MessageLogRow[],
): Promise<string[]> {
  const messageIds = messages.map((message) => message.id);
  const announcedBooking = context.database
    .select()
    .from(bookings)
    .where(
      and(
        matchTenant(context, bookings),
        eq(bookings.client_id, messageLogs.client_id),
        eq(bookings.start, messageLogs.booking_start),
        eq(bookings.status, 'booked'),
      ),
    );
  const overduePlan = context.database
    .select()
    .from(instalmentPlans)
    .where(
      and(
        matchTenant(context, instalmentPlans),
        eq(instalmentPlans.order_id, messageLogs.order_id),
        ne(instalmentPlans.status, 'closed'),
        lt(instalmentPlans.next_due, getToday(context)),
      ),
    );

  const rows = await context.database
    .select({ id: messageLogs.id })
    .from(messageLogs)
    .where(
      and(
        matchRows(context, messageLogs, messageIds),
        or(
          and(eq(messageLogs.template, 'booking_reminder'), notExists(announcedBooking)),
          and(eq(messageLogs.template, 'instalment_reminder'), notExists(overduePlan)),
        ),
      ),
    );
  return rows.map((row) => row.id);
}

/**
 * Returns the messages whose cause ended while they were queued: the debt was paid, the booking was
 * moved or cancelled, or the client returned. Retries and rate limits can delay a message for days.
 */
export async function listOutdatedMessageIds(
  context: TenantContext,
  { origin }: MessageQueue,
  messages: MessageLogRow[],
): Promise<string[]> {
  switch (origin) {
    case 'automatic':
      return listOutdatedReminderIds(context, messages);
    case 'bulk':
      return listOutdatedWinbackIds(context, messages);
    case 'manual':
      return [];
  }
}
