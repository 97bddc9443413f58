import type { Endpoints } from '../api/endpoint';
import { pageQuerySchema } from '../api/envelope';
import { clientSchema } from '../clients/schemas';
import {
  messageListQuerySchema,
  messageLogSchema,
  messageTemplateSchema,
  saveTemplateSchema,
  telegramLinkSchema,
} from './schemas';

export const messageEndpoints = {
  notifyCarReady: {
    method: 'post',
    path: '/orders/:id/notify-ready',
    envelope: 'write',
    response: messageLogSchema,
  },
  remindAboutInstalment: {
    method: 'post',
    path: '/orders/:id/instalment-plan/remind',
    envelope: 'write',
    response: messageLogSchema,
  },
  listClientMessages: {
    method: 'get',
    path: '/clients/:id/messages',
    envelope: 'list',
    query: pageQuerySchema,
    response: messageLogSchema,
  },
  listMessages: {
    method: 'get',
    path: '/messages',
    envelope: 'list',
    query: messageListQuerySchema,
    response: messageLogSchema,
  },
  saveTemplate: {
    method: 'put',
    path: '/message-templates',
    envelope: 'write',
    body: saveTemplateSchema,
    response: messageTemplateSchema,
  },
  issueTelegramLink: {
    method: 'post',
    path: '/clients/:id/telegram-link',
    envelope: 'write',
    response: telegramLinkSchema,
  },
  unlinkTelegramChat: {
    method: 'delete',
    path: '/clients/:id/telegram-chat',
    envelope: 'write',
    response: clientSchema,
  },
} as const satisfies Endpoints;
