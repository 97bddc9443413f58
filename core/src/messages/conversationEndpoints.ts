import type { Endpoints } from '../api/endpoint';
import { pageQuerySchema } from '../api/envelope';
import {
  conversationMessageSchema,
  inboundMessageSchema,
  markMessagesReadSchema,
  replyChannelSchema,
  sendReplySchema,
  unreadCountSchema,
} from './conversationSchemas';
import { messageLogSchema } from './schemas';

export const conversationEndpoints = {
  listConversations: {
    method: 'get',
    path: '/conversations',
    envelope: 'list',
    query: pageQuerySchema,
    response: inboundMessageSchema,
  },
  listConversationMessages: {
    method: 'get',
    path: '/clients/:id/conversation',
    envelope: 'list',
    query: pageQuerySchema,
    response: conversationMessageSchema,
  },
  listSenderMessages: {
    method: 'get',
    path: '/inbound-messages/:id/history',
    envelope: 'list',
    query: pageQuerySchema,
    response: inboundMessageSchema,
  },
  getReplyChannel: {
    method: 'get',
    path: '/clients/:id/reply-channel',
    envelope: 'data',
    response: replyChannelSchema,
  },
  sendReply: {
    method: 'post',
    path: '/clients/:id/messages',
    envelope: 'write',
    body: sendReplySchema,
    response: messageLogSchema,
  },
  markMessagesRead: {
    method: 'post',
    path: '/inbound-messages/mark-read',
    envelope: 'write',
    body: markMessagesReadSchema,
    response: unreadCountSchema,
  },
} as const satisfies Endpoints;
