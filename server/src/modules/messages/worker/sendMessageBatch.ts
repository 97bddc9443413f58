import type { MessageChannel, MessageFailureReason } from '@domkrat/core/messages/schemas';
import { canSendAt } from '@domkrat/core/messages/sendingRules';
import { isAdvertisingTemplate } from '@domkrat/core/messages/templates';
import type { TenantContext } from '../../../context';
import {
  ACCOUNT_FAILURE_REASONS,
  type MessageSender,
  type SendFailure,
} from '../../../integrations/messageSender';
import { runTenantWrite } from '../../../writes/runTenantWrite';
import { reportIntegrationStatus } from '../../organisations/integrations';
import { CAUSE_CHECKS } from '../causeChecks';
import { findMessageSender } from '../messengerSettings';
import type { MessageQueue } from '../queueJob';
import { resolveAddress } from '../recipients';
import { claimBatch, listInFlightMessageIds, type ClaimedMessage } from './claimBatch';
import { acquireLease, releaseLease } from './queueLease';
import { BATCH_INTERVAL_MS } from './rateLimits';
import { finishMessages, recordOutcomes, type SendOutcome } from './recordOutcomes';

/** The reasons that concern the organisation's connection and not one recipient. */
const CONNECTION_FAILURE_REASONS: MessageFailureReason[] = [
  ...ACCOUNT_FAILURE_REASONS,
  'unreachable',
  'outcome_unknown',
];

/** Neither messenger has an idempotency key, so a message that may have arrived is not resent. */
async function failInterruptedMessages(context: TenantContext, queue: MessageQueue): Promise<void> {
  const ids = await listInFlightMessageIds(context, queue);

  if (ids.length > 0) {
    await runTenantWrite(context.services, context.organisation.id, (writeContext) =>
      finishMessages(writeContext, ids, 'outcome_unknown'),
    );
  }
}

async function listOutdatedMessageIds(
  context: TenantContext,
  batch: ClaimedMessage[],
): Promise<string[]> {
  const outdatedIds: string[] = [];

  for (const { message } of batch) {
    if (message.template !== 'reply' && !(await CAUSE_CHECKS[message.template](context, message))) {
      outdatedIds.push(message.id);
    }
  }
  return outdatedIds;
}

/** Checks the client again, since the address or the consent can change while a message is queued. */
async function attemptDelivery(
  claimedMessage: ClaimedMessage,
  sendMessage: MessageSender | undefined,
): Promise<SendFailure | null> {
  const { message, client } = claimedMessage;
  const { address, failureReason } = resolveAddress(claimedMessage, message);

  if (address === null) {
    return { reason: failureReason };
  }
  if (isAdvertisingTemplate(message.template) && client.marketing_consent_at === null) {
    return { reason: 'opted_out' };
  }
  return sendMessage ? sendMessage(address, message) : { reason: 'not_configured' };
}

async function reportChannelStatus(
  context: TenantContext,
  channel: MessageChannel,
  outcomes: SendOutcome[],
): Promise<void> {
  const reasons = outcomes.map(({ failure }) => failure?.reason ?? null);
  const connectionFailure = CONNECTION_FAILURE_REASONS.find((reason) => reasons.includes(reason));

  if (reasons.includes(null)) {
    await reportIntegrationStatus(context, channel, null);
  } else if (connectionFailure) {
    await reportIntegrationStatus(context, channel, connectionFailure);
  }
}

/** Sends one batch of `queue`. If this throws, the lease expires by itself. */
export async function sendMessageBatch(context: TenantContext, queue: MessageQueue): Promise<void> {
  const { services, organisation, now } = context;
  if (
    !canSendAt(queue.origin, now, organisation.time_zone) ||
    !(await acquireLease(context, queue))
  ) {
    return;
  }

  await failInterruptedMessages(context, queue);
  const sendMessage = await findMessageSender(context, queue.channel);
  const batch = await claimBatch(context, queue);
  if (batch.length === 0) {
    return releaseLease(context, queue, 0);
  }

  const outdatedIds = await listOutdatedMessageIds(context, batch);
  const outcomes = await Promise.all(
    batch.map(async (claimedMessage): Promise<SendOutcome> => ({
      ...claimedMessage,
      failure: outdatedIds.includes(claimedMessage.message.id)
        ? { reason: 'outdated' }
        : await attemptDelivery(claimedMessage, sendMessage),
    })),
  );
  const retryAfterMs = Math.max(...outcomes.map(({ failure }) => failure?.retryAfterMs ?? 0));

  await runTenantWrite(services, organisation.id, async (writeContext) => {
    await recordOutcomes(writeContext, outcomes);
    await releaseLease(writeContext, queue, Math.max(BATCH_INTERVAL_MS, retryAfterMs));
  });
  await reportChannelStatus(context, queue.channel, outcomes);
}
