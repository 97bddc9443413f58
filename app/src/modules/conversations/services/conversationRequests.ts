import {
  buildRequest,
  type ListRequest,
  type ReadRequest,
  type WriteRequest,
} from '@domkrat/core/api/buildRequest';
import { conversationEndpoints } from '@domkrat/core/messages/conversationEndpoints';
import type {
  ConversationMessage,
  InboundMessage,
  ReplyChannel,
  SendReplyInput,
} from '@domkrat/core/messages/conversationSchemas';
import type { OperationDefinition } from '../../../sync/operation';

export const markMessagesReadOperation: OperationDefinition<{ ids: string[]; read_at: string }> = {
  type: 'inbound_message.mark_read',
  buildRequest: ({ ids }) =>
    buildRequest(conversationEndpoints.markMessagesRead, { body: { inbound_message_ids: ids } }),
  describeEdit: () => ({ title: 'Отметка о прочтении сообщений', values: [] }),
  applyEdit: (draft, { ids, read_at }) =>
    ids.forEach((id) => draft.updateRow('inbound_messages', id, { read_at })),
};

export function buildListConversationsRequest(): ListRequest<InboundMessage> {
  return buildRequest(conversationEndpoints.listConversations, { query: {} });
}

export function buildListConversationMessagesRequest(
  clientId: string,
): ListRequest<ConversationMessage> {
  return buildRequest(conversationEndpoints.listConversationMessages, {
    params: { id: clientId },
    query: {},
  });
}

export function buildListSenderMessagesRequest(messageId: string): ListRequest<InboundMessage> {
  return buildRequest(conversationEndpoints.listSenderMessages, {
    params: { id: messageId },
    query: {},
  });
}

export function buildGetReplyChannelRequest(clientId: string): ReadRequest<ReplyChannel> {
  return buildRequest(conversationEndpoints.getReplyChannel, { params: { id: clientId } });
}

export function buildSendReplyRequest(clientId: string, body: SendReplyInput): WriteRequest {
  return buildRequest(conversationEndpoints.sendReply, { params: { id: clientId }, body });
}
