import { listClientPhones } from '@domkrat/core/clients/clientFields';
import type { InboundMessage } from '@domkrat/core/messages/conversationSchemas';
import { and, desc, eq, inArray, max, sql, type SQL } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import type { TenantContext } from '../../../context';
import { matchClientPhones } from '../../../database/clientConditions';
import { matchAny, matchReference, matchTenant } from '../../../database/conditions';
import { clients, type ClientRow } from '../../../database/schema/clients';
import { inboundMessages, messageLogs, telegramChats } from '../../../database/schema/messages';

export type Sender = Pick<InboundMessage, 'channel' | 'sender_address'>;

/** Matches the inbound messages from the client's current phones and chat. */
export function matchClientAddresses(
  client: ClientRow,
  chat: { chat_id: number } | undefined,
): SQL {
  const addresses = compact([...listClientPhones(client), chat?.chat_id.toString()]);
  return matchAny(inboundMessages.sender_address, addresses);
}

/** Returns the clients who have the sender's phone or chat, the last one written to first. */
export function listSenderClients(
  context: TenantContext,
  { channel, sender_address }: Sender,
): Promise<ClientRow[]> {
  const { database } = context;
  const hasAddress =
    channel === 'whatsapp'
      ? matchClientPhones([sender_address])
      : inArray(
          clients.id,
          database
            .select({ id: telegramChats.id })
            .from(telegramChats)
            .where(
              and(
                matchTenant(context, telegramChats),
                eq(telegramChats.chat_id, Number(sender_address)),
              ),
            ),
        );
  const lastMessageTime = database
    .select({ at: max(messageLogs.at) })
    .from(messageLogs)
    .where(matchReference(messageLogs, messageLogs.client_id, clients));

  return database
    .select()
    .from(clients)
    .where(and(matchTenant(context, clients), hasAddress))
    .orderBy(clients.archived, sql`${lastMessageTime} desc nulls last`, desc(clients.created_at));
}
