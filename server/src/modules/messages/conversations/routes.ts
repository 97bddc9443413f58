import { conversationEndpoints } from '@domkrat/core/messages/conversationEndpoints';
import { defineListRoute, defineReadRoute, defineWriteRoute } from '../../../http/defineRoute';
import { getClient } from '../../clients/queries';
import { getMessage } from '../queries';
import { getReplyChannel } from './getReplyChannel';
import { markMessagesRead } from './markMessagesRead';
import {
  countUnreadMessages,
  listConversationMessages,
  listConversations,
  listSenderMessages,
} from './queries';
import { sendReply } from './sendReply';

export const conversationRoutes = [
  defineListRoute({
    ...conversationEndpoints.listConversations,
    summary: 'List the last received message of each conversation, newest first',
    permission: 'clients.edit',
    list: (context, { query }) => listConversations(context, query),
  }),

  defineListRoute({
    ...conversationEndpoints.listConversationMessages,
    summary: "List a client's sent and received messages, newest first",
    permission: 'authenticated',
    list: async (context, { params, query }) =>
      listConversationMessages(context, await getClient(context, params.id), query),
  }),

  defineListRoute({
    ...conversationEndpoints.listSenderMessages,
    summary: "List the messages of a message's sender, newest first",
    permission: 'clients.edit',
    list: (context, { params, query }) => listSenderMessages(context, params.id, query),
  }),

  defineReadRoute({
    ...conversationEndpoints.getReplyChannel,
    summary: 'Get the messenger in which a client can be answered now',
    permission: 'clients.edit',
    read: async (context, { params }) =>
      getReplyChannel(context, await getClient(context, params.id)),
  }),

  defineWriteRoute({
    ...conversationEndpoints.sendReply,
    summary: 'Send a typed text to a client',
    permission: 'clients.edit',
    write: (context, { params, body }) => sendReply(context, params.id, body),
    read: getMessage,
  }),

  defineWriteRoute({
    ...conversationEndpoints.markMessagesRead,
    summary: 'Mark received messages as read',
    permission: 'clients.edit',
    write: (context, { body }) => markMessagesRead(context, body.inbound_message_ids),
    read: async (context) => ({ unread_count: await countUnreadMessages(context) }),
  }),
];
