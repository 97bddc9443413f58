import { addMilliseconds, MINUTE_MS } from '@domkrat/core/common/localTime';
import { and, eq, gt, lte, or } from 'drizzle-orm';
import type { TenantContext } from '../../../context';
import { matchTenant } from '../../../database/conditions';
import { messageQueueLeases } from '../../../database/schema/messages';
import { SEND_TIMEOUT_MS } from '../../../integrations/messageSender';
import type { MessageQueue } from '../queueJob';

const LEASE_DURATION_MS = 2 * SEND_TIMEOUT_MS;
const MAX_CLOCK_SKEW_MS = MINUTE_MS;

/** Returns false while another batch of `queue` is in flight or the pause after one lasts. */
export async function acquireLease(
  { database, organisation, now }: TenantContext,
  queue: MessageQueue,
): Promise<boolean> {
  const period = { acquired_at: now, expires_at: addMilliseconds(now, LEASE_DURATION_MS) };
  const hasClockMovedBack = gt(
    messageQueueLeases.acquired_at,
    addMilliseconds(now, MAX_CLOCK_SKEW_MS),
  );

  const { rowCount } = await database
    .insert(messageQueueLeases)
    .values({ org_id: organisation.id, ...queue, ...period })
    .onConflictDoUpdate({
      target: [messageQueueLeases.org_id, messageQueueLeases.channel, messageQueueLeases.origin],
      set: period,
      setWhere: or(lte(messageQueueLeases.expires_at, now), hasClockMovedBack),
    });
  return rowCount === 1;
}

/** Lets the queue's next batch start after `pauseMs`. */
export async function releaseLease(
  context: TenantContext,
  { channel, origin }: MessageQueue,
  pauseMs: number,
): Promise<void> {
  await context.database
    .update(messageQueueLeases)
    .set({ expires_at: addMilliseconds(context.now, pauseMs) })
    .where(
      and(
        matchTenant(context, messageQueueLeases),
        eq(messageQueueLeases.channel, channel),
        eq(messageQueueLeases.origin, origin),
      ),
    );
}
