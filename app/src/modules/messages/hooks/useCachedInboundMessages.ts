import { listClientPhones } from '@domkrat/core/clients/clientFields';
import type { Client } from '@domkrat/core/clients/schemas';
import type { InboundMessage } from '@domkrat/core/messages/conversationSchemas';
import { useRows } from '../../../sync/useCache';

/** The cache holds the unread messages, and those whose read mark is still in the outbox. */
export function useCachedInboundMessages(client: Client): InboundMessage[] {
  const phones = listClientPhones(client);

  return useRows('inbound_messages').filter(
    ({ client_id, sender_address }) => client_id === client.id || phones.includes(sender_address),
  );
}
