import { addMilliseconds, SECOND_MS } from '@domkrat/core/common/localTime';
import { type MessageFailureReason } from '@domkrat/core/messages/schemas';
import { isOptOutText } from '@domkrat/core/messages/sendingRules';
import type { TenantWriteContext } from '../../../context';
import { matchClientPhones } from '../../../database/clientConditions';
import { ACCOUNT_FAILURE_REASONS } from '../../../integrations/messageSender';
import type { WhatsAppEvents, WhatsAppReply } from '../../../integrations/whatsapp/webhookPayload';
import { applyDeliveryStatus } from '../../messages/applyDeliveryStatus';
import { withdrawConsent } from '../withdrawConsent';

async function applyReply(
  context: TenantWriteContext,
  { from, text, timestamp }: WhatsAppReply,
): Promise<void> {
  if (from && text && isOptOutText(text.body)) {
    const endOfSecond = addMilliseconds(timestamp * SECOND_MS, SECOND_MS);
    await withdrawConsent(context, matchClientPhones([`+${from}`]), endOfSecond);
  }
}

/** Returns the failure of the organisation's account, if a new status reports one. */
export async function applyWebhookEvents(
  context: TenantWriteContext,
  { statuses, replies }: WhatsAppEvents,
): Promise<MessageFailureReason | undefined> {
  const failureReasons: (MessageFailureReason | null)[] = [];
  for (const status of statuses) {
    failureReasons.push(await applyDeliveryStatus(context, status));
  }
  for (const reply of replies) {
    await applyReply(context, reply);
  }

  return ACCOUNT_FAILURE_REASONS.find((reason) => failureReasons.includes(reason));
}
