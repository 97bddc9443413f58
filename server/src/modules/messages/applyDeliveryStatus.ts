import { idSchema } from '@domkrat/core/common/fieldSchemas';
import { DELIVERY_STATUSES, type MessageFailureReason } from '@domkrat/core/messages/schemas';
import { and, eq, inArray, isNull, or, sql } from 'drizzle-orm';
import type { TenantWriteContext } from '../../context';
import { matchRow } from '../../database/conditions';
import { messageLogs, queuedMessages } from '../../database/schema/messages';
import { classifyWhatsAppError } from '../../integrations/whatsapp/errorCodes';
import type { WhatsAppStatus } from '../../integrations/whatsapp/webhookPayload';

/**
 * A status replaces only one of lower precedence, so the result does not depend on their order.
 * Returns the reason when the status has failed the message.
 */
export async function applyDeliveryStatus(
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
