import { canSendAt } from '@domkrat/core/messages/sendingRules';
import { and, eq, lte, not } from 'drizzle-orm';
import { queuedMessages } from '../../../database/schema/messages';
import { organisations } from '../../../database/schema/organisations';
import type { Services } from '../../../services';
import { enqueueMessageBatchJob } from '../queueJob';

/** Enqueues a job for each queue that has a message due by the injected clock. */
export async function enqueueDueBatches({ database, clock }: Services): Promise<void> {
  const now = clock.now().toISOString();
  const dueQueues = await database
    .selectDistinct({
      orgId: organisations.id,
      timeZone: organisations.time_zone,
      channel: queuedMessages.channel,
      origin: queuedMessages.origin,
    })
    .from(queuedMessages)
    .innerJoin(organisations, eq(organisations.id, queuedMessages.org_id))
    .where(and(lte(queuedMessages.next_attempt_at, now), not(organisations.suspended)));

  for (const { orgId, timeZone, ...queue } of dueQueues) {
    if (canSendAt(queue.origin, now, timeZone)) {
      await enqueueMessageBatchJob(database, orgId, queue);
    }
  }
}
