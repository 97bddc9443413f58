import type { MessageFailureReason } from '@domkrat/core/messages/schemas';
import type { TenantContext } from '../../context';
import { matchReference, matchRows } from '../../database/conditions';
import { clients, type ClientRow } from '../../database/schema/clients';
import { telegramChats, type MessageLogRow } from '../../database/schema/messages';

export interface Recipient {
  client: ClientRow;
  telegramChat: typeof telegramChats.$inferSelect | null;
}

/** `address` is a phone for WhatsApp and a chat id for Telegram. */
type AddressResolution =
  { address: string; failureReason: null } | { address: null; failureReason: MessageFailureReason };

export function listRecipients(context: TenantContext, clientIds: string[]): Promise<Recipient[]> {
  return context.database
    .select({ client: clients, telegramChat: telegramChats })
    .from(clients)
    .leftJoin(telegramChats, matchReference(clients, clients.id, telegramChats))
    .where(matchRows(context, clients, clientIds));
}

/** A review request bypasses a restricted chat, so connecting one cannot suppress a review. */
export function selectChannel(
  { client, telegramChat }: Recipient,
  template: MessageLogRow['template'],
): MessageLogRow['channel'] {
  const isRestricted = client.messenger === 'telegram' && telegramChat?.accepts_feedback === false;
  return isRestricted && template === 'review_request' ? 'whatsapp' : client.messenger;
}

type AddressedMessage = Pick<
  MessageLogRow,
  'channel' | 'template' | 'placeholder_values' | 'reply_phone'
>;

function hasFeedbackLink({ template, placeholder_values }: AddressedMessage): boolean {
  const { link, restricted_link = link } = placeholder_values;
  return template === 'review_request' || link !== restricted_link;
}

export function resolveAddress(
  { client, telegramChat }: Recipient,
  message: AddressedMessage,
): AddressResolution {
  if (client.messenger === 'none' && message.template !== 'reply') {
    return { address: null, failureReason: 'no_messenger' };
  }

  if (message.channel === 'telegram') {
    if (!telegramChat) {
      return { address: null, failureReason: 'telegram_not_linked' };
    }
    return !telegramChat.accepts_feedback && hasFeedbackLink(message)
      ? { address: null, failureReason: 'chat_restricted' }
      : { address: String(telegramChat.chat_id), failureReason: null };
  }

  const phone = message.reply_phone ?? client.phone;
  return phone === null
    ? { address: null, failureReason: 'no_phone' }
    : { address: phone, failureReason: null };
}
