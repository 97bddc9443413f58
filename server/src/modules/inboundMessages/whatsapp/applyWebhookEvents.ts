import { type MessageFailureReason } from '@domkrat/core/messages/schemas';
import { isOptOutText } from '@domkrat/core/messages/sendingRules';
import type { TenantWriteContext } from '../../../context';
import { ACCOUNT_FAILURE_REASONS } from '../../../integrations/messageSender';
import type { WhatsAppEvents } from '../../../integrations/whatsapp/webhookPayload';
import { applyDeliveryStatus } from '../../messages/applyDeliveryStatus';
import { saveInboundMessage } from '../../messages/conversations/saveInboundMessage';
import { withdrawConsent } from '../withdrawConsent';

async function applyOptOut(
  context: TenantWriteContext,
  phoneDigits: string | undefined,
  requestedAt: string,
): Promise<void> {
  if (phoneDigits) {
    await withdrawConsent(
      context,
      { channel: 'whatsapp', sender_address: `+${phoneDigits}` },
      requestedAt,
    );
  }
}

/** Returns the failure of the organisation's account, if a new status reports one. */
export async function applyWebhookEvents(
  context: TenantWriteContext,
  { statuses, messages, optOuts }: WhatsAppEvents,
): Promise<MessageFailureReason | undefined> {
  const failureReasons: (MessageFailureReason | null)[] = [];
  for (const status of statuses) {
    const failureReason = await applyDeliveryStatus(context, status);
    failureReasons.push(failureReason);
    if (failureReason === 'opted_out') {
      await applyOptOut(context, status.recipient_id, context.now);
    }
  }

  for (const message of messages) {
    await saveInboundMessage(context, message);
    if (isOptOutText(message.text)) {
      await withdrawConsent(context, message, message.sent_at);
    }
  }

  for (const { wa_id, timestamp } of optOuts) {
    await applyOptOut(context, wa_id, timestamp);
  }

  return ACCOUNT_FAILURE_REASONS.find((reason) => failureReasons.includes(reason));
}
