import { addMilliseconds, DAY_MS, SECOND_MS } from '@domkrat/core/common/localTime';
import type { MessageChannel, MessageOrigin } from '@domkrat/core/messages/schemas';
import { and, countDistinct, eq, gt, type SQL } from 'drizzle-orm';
import { clamp } from 'es-toolkit';
import type { TenantContext } from '../../../context';
import { matchTenant } from '../../../database/conditions';
import { messageLogs } from '../../../database/schema/messages';
import { findWhatsAppSettings } from '../messengerSettings';
import type { MessageQueue } from '../queueJob';

/** The pause from the end of a queue's batch to the start of its next one. */
export const BATCH_INTERVAL_MS = SECOND_MS;

/** A channel's sizes sum to less than its limit per second: 30 for Telegram, 80 for WhatsApp. */
const BATCH_SIZES: Record<MessageChannel, Record<MessageOrigin, number>> = {
  telegram: { manual: 4, automatic: 4, bulk: 20 },
  whatsapp: { manual: 10, automatic: 10, bulk: 50 },
};

/** The minimum time between two messages to one recipient. */
export const RECIPIENT_INTERVALS_MS: Record<MessageChannel, number> = {
  telegram: SECOND_MS,
  whatsapp: 6 * SECOND_MS,
};

/** The rest of WhatsApp's daily recipient limit is reserved for manual and automatic messages. */
const BULK_SHARE_OF_DAILY_LIMIT = 0.8;

export function matchRecentlySent(
  context: TenantContext,
  channel: MessageChannel,
  periodMs: number,
): SQL | undefined {
  return and(
    matchTenant(context, messageLogs),
    eq(messageLogs.channel, channel),
    gt(messageLogs.sent_at, addMilliseconds(context.now, -periodMs)),
  );
}

async function countRemainingBulkRecipients(context: TenantContext): Promise<number> {
  const settings = await findWhatsAppSettings(context);
  if (!settings) {
    return Infinity;
  }

  const [usage] = await context.database
    .select({ recipientCount: countDistinct(messageLogs.client_id) })
    .from(messageLogs)
    .where(matchRecentlySent(context, 'whatsapp', DAY_MS));

  return (
    Math.floor(settings.daily_recipient_limit * BULK_SHARE_OF_DAILY_LIMIT) -
    (usage?.recipientCount ?? 0)
  );
}

export async function calculateBatchSize(
  context: TenantContext,
  { channel, origin }: MessageQueue,
): Promise<number> {
  const maxSize = BATCH_SIZES[channel][origin];

  return channel === 'whatsapp' && origin === 'bulk'
    ? clamp(await countRemainingBulkRecipients(context), 0, maxSize)
    : maxSize;
}
