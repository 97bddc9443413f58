import { idSchema } from '@domkrat/core/common/fieldSchemas';
import { addMilliseconds, SECOND_MS } from '@domkrat/core/common/localTime';
import { DELIVERY_STATUSES, type MessageFailureReason } from '@domkrat/core/messages/schemas';
import { isOptOutText } from '@domkrat/core/messages/sendingRules';
import { and, eq, inArray, isNull, or, sql } from 'drizzle-orm';
import type { TenantWriteContext } from '../../../context';
import { matchRow } from '../../../database/conditions';
import { clients } from '../../../database/schema/clients';
import { messageLogs, queuedMessages } from '../../../database/schema/messages';
import { ACCOUNT_FAILURE_REASONS } from '../../../integrations/messageSender';
import { classifyWhatsAppError } from '../../../integrations/whatsapp/errorCodes';
import type {
  WhatsAppEvents,
  WhatsAppReply,
  WhatsAppStatus,
} from '../../../integrations/whatsapp/webhookPayload';
import { withdrawConsent } from '../withdrawConsent';

/**
 * A status replaces only one of lower precedence, so the result does not depend on their order.
 * Returns the reason when the status has failed the message.
 */
async function applyStatus(
  context: TenantWriteContext,
  { status, biz_opaque_callback_data, errors: [error] }: WhatsAppStatus,
): Promise<MessageFailureReason | null> {
  const deliveryStatus = DELIVERY_STATUSES.find((knownStatus) => knownStatus === status);
  const messageId = idSchema.safeParse(biz_opaque_callback_data).data;
  if (!deliveryStatus || !messageId) {
    return null;
  }

  const lowerStatuses = DELIVERY_STATUSES.slice(0, DELIVERY_STATUSES.indexOf(deliveryStatus));
  const isFailed = deliveryStatus === 'failed';
  const failureReason = error ? classifyWhatsAppError(error.code) : 'undeliverable';

  const { rowCount } = await context.database
    .update(messageLogs)
    .set({
      status: isFailed ? 'failed' : 'sent',
      delivery_status: deliveryStatus,
      failure_reason: isFailed ? failureReason : null,
      sent_at: sql`coalesce(${messageLogs.sent_at}, ${context.now})`,
    })
    .where(
      and(
        matchRow(context, messageLogs, messageId),
        eq(messageLogs.channel, 'whatsapp'),
        or(
          isNull(messageLogs.delivery_status),
          inArray(messageLogs.delivery_status, lowerStatuses),
        ),
      ),
    );

  if (rowCount === 0) {
    return null;
  }

  // A status can precede the response to the send request, or follow a request that timed out.
  await context.database.delete(queuedMessages).where(matchRow(context, queuedMessages, messageId));
  return isFailed ? failureReason : null;
}

async function applyReply(
  context: TenantWriteContext,
  { from, text, timestamp }: WhatsAppReply,
): Promise<void> {
  if (from && text && isOptOutText(text.body)) {
    const endOfSecond = addMilliseconds(timestamp * SECOND_MS, SECOND_MS);
    await withdrawConsent(context, eq(clients.phone, `+${from}`), endOfSecond);
  }
}

/** Returns the failure of the organisation's account, if a new status reports one. */
export async function applyWebhookEvents(
  context: TenantWriteContext,
  { statuses, replies }: WhatsAppEvents,
): Promise<MessageFailureReason | undefined> {
  const failureReasons: (MessageFailureReason | null)[] = [];
  for (const status of statuses) {
    failureReasons.push(await applyStatus(context, status));
  }
  for (const reply of replies) {
    await applyReply(context, reply);
  }

  return ACCOUNT_FAILURE_REASONS.find((reason) => failureReasons.includes(reason));
}
