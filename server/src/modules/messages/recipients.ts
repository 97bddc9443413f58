import type { MessageChannel, MessageFailureReason } from '@domkrat/core/messages/schemas';
import type { TenantContext } from '../../context';
import { matchReference, matchRows } from '../../database/conditions';
import { clients, type ClientRow } from '../../database/schema/clients';
import { telegramChats } from '../../database/schema/messages';

export interface Recipient {
  client: ClientRow;
  telegramChatId: number | null;
}

/** `address` is a phone for WhatsApp and a chat id for Telegram. */
type AddressResolution =
  { address: string; failureReason: null } | { address: null; failureReason: MessageFailureReason };

export function listRecipients(context: TenantContext, clientIds: string[]): Promise<Recipient[]> {
  return context.database
    .select({ client: clients, telegramChatId: telegramChats.chat_id })
    .from(clients)
    .leftJoin(telegramChats, matchReference(clients, clients.id, telegramChats))
    .where(matchRows(context, clients, clientIds));
}

export function resolveAddress(
  { client, telegramChatId }: Recipient,
  channel: MessageChannel | 'none',
): AddressResolution {
  if (client.messenger === 'none') {
    return { address: null, failureReason: 'no_messenger' };
  }
  if (channel === 'telegram') {
    return telegramChatId === null
      ? { address: null, failureReason: 'telegram_not_linked' }
      : { address: String(telegramChatId), failureReason: null };
  }
  return client.phone === null
    ? { address: null, failureReason: 'no_phone' }
    : { address: client.phone, failureReason: null };
}
