import { addMilliseconds, HOUR_MS, MINUTE_MS, SECOND_MS } from '@domkrat/core/common/localTime';
import type { MessageFailureReason } from '@domkrat/core/messages/schemas';
import { and, inArray } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import type { TenantWriteContext } from '../../../context';
import { matchRow, matchRows, matchTenant } from '../../../database/conditions';
import { messageLogs, queuedMessages, telegramChats } from '../../../database/schema/messages';
import type { SendFailure } from '../../../integrations/messageSender';
import type { ClaimedMessage } from './claimBatch';

const RETRYABLE_REASONS: MessageFailureReason[] = ['rate_limited', 'unreachable'];

/** An employee waits for a manual message, so it fails early enough to be sent another way. */
const MANUAL_RETRY_DELAYS_MS = [6 * SECOND_MS, 20 * SECOND_MS];
const BACKGROUND_RETRY_DELAYS_MS = [MINUTE_MS, 5 * MINUTE_MS, 30 * MINUTE_MS, 2 * HOUR_MS];

export interface SendOutcome extends ClaimedMessage {
  failure: SendFailure | null;
}

/** Sets `sent`, or `failed` with a reason. Skips a message that a status webhook has finished. */
export async function finishMessages(
  context: TenantWriteContext,
  ids: string[],
  failureReason: MessageFailureReason | null,
): Promise<void> {
  const dequeuedRows = await context.database
    .delete(queuedMessages)
    .where(matchRows(context, queuedMessages, ids))
    .returning({ id: queuedMessages.id });
  const dequeuedIds = dequeuedRows.map((row) => row.id);

  await context.database
    .update(messageLogs)
    .set({
      status: failureReason ? 'failed' : 'sent',
      failure_reason: failureReason,
      sent_at: failureReason ? null : context.now,
    })
    .where(matchRows(context, messageLogs, dequeuedIds));
}

/** Returns undefined when the failure is permanent or the attempts are exhausted. */
function findRetryDelayMs(
  { message, attemptIndex }: ClaimedMessage,
  failure: SendFailure,
): number | undefined {
  const delaysMs =
    message.origin === 'manual' ? MANUAL_RETRY_DELAYS_MS : BACKGROUND_RETRY_DELAYS_MS;
  const isRetryable = RETRYABLE_REASONS.includes(failure.reason) && attemptIndex < delaysMs.length;

  return isRetryable ? (failure.retryAfterMs ?? delaysMs[attemptIndex]) : undefined;
}

async function recordFailure(
  context: TenantWriteContext,
  claimedMessage: ClaimedMessage,
  failure: SendFailure,
): Promise<void> {
  const { id } = claimedMessage.message;
  const retryDelayMs = findRetryDelayMs(claimedMessage, failure);
  context.services.logger.info(
    { org_id: context.organisation.id, message_id: id, ...failure },
    'Message attempt failed',
  );
  if (retryDelayMs === undefined) {
    return finishMessages(context, [id], failure.reason);
  }

  const { rowCount } = await context.database
    .update(queuedMessages)
    .set({ is_in_flight: false, next_attempt_at: addMilliseconds(context.now, retryDelayMs) })
    .where(matchRow(context, queuedMessages, id));
  if (rowCount === 1) {
    await context.database
      .update(messageLogs)
      .set({ failure_reason: failure.reason })
      .where(matchRow(context, messageLogs, id));
  }
}

export async function recordOutcomes(
  context: TenantWriteContext,
  outcomes: SendOutcome[],
): Promise<void> {
  const sentIds = outcomes.filter(({ failure }) => !failure).map(({ message }) => message.id);
  await finishMessages(context, sentIds, null);

  for (const outcome of outcomes) {
    if (outcome.failure) {
      await recordFailure(context, outcome, outcome.failure);
    }
  }

  const blockedChatIds = compact(
    outcomes.map(
      ({ failure, telegramChat }) => failure?.reason === 'bot_blocked' && telegramChat?.chat_id,
    ),
  );
  if (blockedChatIds.length > 0) {
    await context.database
      .delete(telegramChats)
      .where(
        and(matchTenant(context, telegramChats), inArray(telegramChats.chat_id, blockedChatIds)),
      );
  }
}
