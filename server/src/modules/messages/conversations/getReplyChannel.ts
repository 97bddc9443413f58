import { addMilliseconds } from '@domkrat/core/common/localTime';
import type { ReplyChannel } from '@domkrat/core/messages/conversationSchemas';
import { WHATSAPP_REPLY_WINDOW_MS } from '@domkrat/core/messages/sendingRules';
import { and, desc } from 'drizzle-orm';
import type { TenantContext } from '../../../context';
import { matchTenant } from '../../../database/conditions';
import { findRowById } from '../../../database/rowsById';
import type { ClientRow } from '../../../database/schema/clients';
import { inboundMessages, telegramChats } from '../../../database/schema/messages';
import { matchClientAddresses } from './senders';

/** A reply goes where the client last wrote, or to Telegram once WhatsApp's window has closed. */
export async function getReplyChannel(
  context: TenantContext,
  client: ClientRow,
): Promise<ReplyChannel> {
  const chat = await findRowById(context, telegramChats, client.id);
  const [lastMessage] = await context.database
    .select()
    .from(inboundMessages)
    .where(and(matchTenant(context, inboundMessages), matchClientAddresses(client, chat)))
    .orderBy(desc(inboundMessages.sent_at), desc(inboundMessages.sequence))
    .limit(1);

  const defaultChannel = chat ? 'telegram' : null;
  if (lastMessage?.channel !== 'whatsapp') {
    return { channel: defaultChannel, phone: null, whatsapp_expires_at: null };
  }

  const expiresAt = addMilliseconds(lastMessage.sent_at, WHATSAPP_REPLY_WINDOW_MS);
  return {
    channel: context.now < expiresAt ? 'whatsapp' : defaultChannel,
    phone: lastMessage.sender_address,
    whatsapp_expires_at: expiresAt,
  };
}
