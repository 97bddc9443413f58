import type {
  ConversationMessage,
  InboundMessage,
  ReplyChannel,
} from '@domkrat/core/messages/conversationSchemas';
import { useServerList, useServerQuery, type ServerList } from '../../../api/useServerQuery';
import { useNow } from '../../../common/useNow';
import { useHasPermission, useRow } from '../../../sync/useCache';
import {
  buildGetReplyChannelRequest,
  buildListConversationMessagesRequest,
  buildListConversationsRequest,
  buildListSenderMessagesRequest,
} from '../services/conversationRequests';

export function useConversationList(): ServerList<InboundMessage> {
  return useServerList(buildListConversationsRequest());
}

export function useConversationMessages(clientId: string): ServerList<ConversationMessage> {
  return useServerList(buildListConversationMessagesRequest(clientId));
}

export function useSenderMessages(messageId: string): ServerList<InboundMessage> {
  return useServerList(buildListSenderMessagesRequest(messageId));
}

/** Closes WhatsApp's window by the clock, because its expiry changes nothing on the server. */
export function useReplyChannel(clientId: string): ReplyChannel | undefined {
  const enabled = useHasPermission('clients.edit');
  const { data } = useServerQuery(buildGetReplyChannelRequest(clientId), { enabled });
  const chat = useRow('telegram_chats', clientId);
  const now = useNow();

  return data?.whatsapp_expires_at && Date.parse(data.whatsapp_expires_at) <= now
    ? { ...data, channel: chat ? 'telegram' : null }
    : data;
}
