import { pageQuerySchema } from '@domkrat/core/api/envelope';
import { clientSchema } from '@domkrat/core/clients/schemas';
import {
  messageListQuerySchema,
  messageLogSchema,
  messageTemplateSchema,
  saveTemplateSchema,
  telegramLinkSchema,
} from '@domkrat/core/messages/schemas';
import { defineListRoute, defineWriteRoute } from '../../http/defineRoute';
import { getClient } from '../clients/queries';
import { notifyCarReady } from './notifyCarReady';
import { getMessage, getMessageTemplate, listMessages } from './queries';
import { remindAboutInstalment } from './remindAboutInstalment';
import { saveTemplate } from './saveTemplate';
import { getTelegramLink, issueTelegramLink, unlinkTelegramChat } from './telegram/chatLinks';

export const messageRoutes = [
  defineWriteRoute({
    method: 'post',
    path: '/orders/:id/notify-ready',
    summary: 'Tell the client that the car is ready',
    permission: 'orders.edit',
    response: messageLogSchema,
    write: (context, { params }) => notifyCarReady(context, params.id),
    read: getMessage,
  }),

  defineWriteRoute({
    method: 'post',
    path: '/orders/:id/instalment-plan/remind',
    summary: 'Remind the client about an instalment',
    permission: 'till.operate',
    response: messageLogSchema,
    write: (context, { params }) => remindAboutInstalment(context, params.id),
    read: getMessage,
  }),

  defineListRoute({
    path: '/clients/:id/messages',
    summary: "List a client's messages, newest first",
    permission: 'authenticated',
    query: pageQuerySchema,
    response: messageLogSchema,
    async list(context, { params, query }) {
      const client = await getClient(context, params.id);
      return listMessages(context, { ...query, client_id: client.id });
    },
  }),

  defineListRoute({
    path: '/messages',
    summary: "List the organisation's messages, newest first",
    permission: ['clients.edit', 'marketing.manage'],
    query: messageListQuerySchema,
    response: messageLogSchema,
    list: (context, { query }) => listMessages(context, query),
  }),

  defineWriteRoute({
    method: 'put',
    path: '/message-templates',
    summary: 'Change the text or the switch of one template',
    permission: 'settings.manage',
    body: saveTemplateSchema,
    response: messageTemplateSchema,
    write: (context, { body }) => saveTemplate(context, body),
    read: getMessageTemplate,
  }),

  defineWriteRoute({
    method: 'post',
    path: '/clients/:id/telegram-link',
    summary: "Issue the single-use link that connects a client to the organisation's bot",
    permission: ['clients.edit', 'orders.edit'],
    response: telegramLinkSchema,
    write: (context, { params }) => issueTelegramLink(context, params.id),
    read: getTelegramLink,
  }),

  defineWriteRoute({
    method: 'delete',
    path: '/clients/:id/telegram-chat',
    summary: "Disconnect a client from the organisation's bot",
    permission: 'clients.edit',
    response: clientSchema,
    write: (context, { params }) => unlinkTelegramChat(context, params.id),
    read: getClient,
  }),
];
