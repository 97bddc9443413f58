import { and, eq, lte, notInArray, sql, type SQL } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';
import type { TenantContext } from '../../../context';
import { matchReference, matchRows, matchTenant } from '../../../database/conditions';
import { clients } from '../../../database/schema/clients';
import {
  messageLogs,
  queuedMessages,
  telegramChats,
  type MessageLogRow,
} from '../../../database/schema/messages';
import type { MessageQueue } from '../queueJob';
import { resolveAddress, type Recipient } from '../recipients';
import { calculateBatchSize, matchRecentlySent, RECIPIENT_INTERVALS_MS } from './rateLimits';

export interface ClaimedMessage extends Recipient {
  message: MessageLogRow;
  /** The number of attempts before this one. */
  attemptIndex: number;
}

function matchQueue(context: TenantContext, { channel, origin }: MessageQueue): SQL | undefined {
  return and(
    matchTenant(context, queuedMessages),
    eq(queuedMessages.channel, channel),
    eq(queuedMessages.origin, origin),
  );
}

/** Under the queue's lease, these are messages whose process exited before storing an outcome. */
export async function listInFlightMessageIds(
  context: TenantContext,
  queue: MessageQueue,
): Promise<string[]> {
  const rows = await context.database
    .select({ id: queuedMessages.id })
    .from(queuedMessages)
    .where(and(matchQueue(context, queue), queuedMessages.is_in_flight));

  return rows.map((row) => row.id);
}

async function listDueMessages(
  context: TenantContext,
  queue: MessageQueue,
): Promise<ClaimedMessage[]> {
  const recentClientIds = context.database
    .select({ id: messageLogs.client_id })
    .from(messageLogs)
    .where(
      and(
        matchRecentlySent(context, queue.channel, RECIPIENT_INTERVALS_MS[queue.channel]),
        lte(messageLogs.sent_at, context.now),
      ),
    );

  return context.database
    .select({
      message: messageLogs,
      client: clients,
      telegramChat: telegramChats,
      attemptIndex: queuedMessages.attempt_count,
    })
    .from(queuedMessages)
    .innerJoin(messageLogs, matchReference(queuedMessages, queuedMessages.id, messageLogs))
    .innerJoin(clients, matchReference(messageLogs, messageLogs.client_id, clients))
    .leftJoin(telegramChats, matchReference(clients, clients.id, telegramChats))
    .where(
      and(
        matchQueue(context, queue),
        lte(queuedMessages.next_attempt_at, context.now),
        notInArray(messageLogs.client_id, recentClientIds),
      ),
    )
    .orderBy(queuedMessages.sequence)
    .limit(await calculateBatchSize(context, queue));
}

/** Marks the oldest due messages, one per address, as in flight. The caller holds the lease. */
export async function claimBatch(
  context: TenantContext,
  queue: MessageQueue,
): Promise<ClaimedMessage[]> {
  const batch = uniqBy(
    await listDueMessages(context, queue),
    (dueMessage) => resolveAddress(dueMessage, dueMessage.message).address ?? dueMessage.message.id,
  );
  const messageIds = batch.map(({ message }) => message.id);

  await context.database
    .update(queuedMessages)
    .set({ is_in_flight: true, attempt_count: sql`${queuedMessages.attempt_count} + 1` })
    .where(matchRows(context, queuedMessages, messageIds));
  return batch;
}
