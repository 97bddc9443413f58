import { randomUUID } from 'node:crypto';
import type { SendReplyInput } from '@domkrat/core/messages/conversationSchemas';
import type { WriteContext } from '../../../context';
import { findRowById } from '../../../database/rowsById';
import { messageLogs } from '../../../database/schema/messages';
import { ConflictError } from '../../../errors';
import { getClient } from '../../clients/queries';
import { scheduleDelivery } from '../queueMessage';
import { getReplyChannel } from './getReplyChannel';

/** Returns the message's id. A text that was edited after a lost response is a new message. */
export async function sendReply(
  context: WriteContext,
  clientId: string,
  { id = randomUUID(), text }: SendReplyInput,
): Promise<string> {
  const client = await getClient(context, clientId);
  const storedMessage = await findRowById(context, messageLogs, id);
  if (storedMessage?.client_id === client.id && storedMessage.text === text) {
    return id;
  }

  const { channel, phone } = await getReplyChannel(context, client);
  if (channel === null) {
    throw new ConflictError(
      'reply_unavailable',
      `Client ${client.id} has no Telegram chat and no WhatsApp message in the last 24 hours`,
    );
  }

  const messageId = storedMessage ? randomUUID() : id;
  const rows = await context.database
    .insert(messageLogs)
    .values({
      org_id: context.organisation.id,
      id: messageId,
      client_id: client.id,
      author_id: context.employee.id,
      channel,
      reply_phone: channel === 'whatsapp' ? phone : null,
      template: 'reply',
      origin: 'manual',
      status: 'queued',
      text,
      placeholder_values: {},
      at: context.now,
    })
    .returning();
  await scheduleDelivery(context, rows);
  return messageId;
}
