import { messageEndpoints } from '@domkrat/core/messages/endpoints';
import { getRowById } from '../../database/rowsById';
import { messageTemplates } from '../../database/schema/messages';
import { defineListRoute, defineWriteRoute } from '../../http/defineRoute';
import { getClient, getVisibleClient } from '../clients/queries';
import { notifyCarReady } from './notifyCarReady';
import { getMessage, listMessages } from './queries';
import { remindAboutInstalment } from './remindAboutInstalment';
import { saveTemplate } from './saveTemplate';
import { getTelegramLink, issueTelegramLink, unlinkTelegramChat } from './telegramLinks';

export const messageRoutes = [
  defineWriteRoute({
    ...messageEndpoints.notifyCarReady,
    summary: 'Tell the client that the car is ready',
    permission: 'orders.edit',
    write: (context, { params }) => notifyCarReady(context, params.id),
    read: getMessage,
  }),

  defineWriteRoute({
    ...messageEndpoints.remindAboutInstalment,
    summary: 'Remind the client about an instalment',
    permission: 'till.operate',
    write: (context, { params }) => remindAboutInstalment(context, params.id),
    read: getMessage,
  }),

  defineListRoute({
    ...messageEndpoints.listClientMessages,
    summary: "List a client's messages, newest first",
    permission: 'authenticated',
    async list(context, { params, query }) {
      const client = await getClient(context, params.id);
      return listMessages(context, { ...query, client_id: client.id });
    },
  }),

  defineListRoute({
    ...messageEndpoints.listMessages,
    summary: "List the organisation's messages, newest first",
    permission: ['clients.edit', 'marketing.manage'],
    list: (context, { query }) => listMessages(context, query),
  }),

  defineWriteRoute({
    ...messageEndpoints.saveTemplate,
    summary: 'Change the text or the switch of one template',
    permission: 'settings.manage',
    write: (context, { body }) => saveTemplate(context, body),
    read: (context, id) => getRowById(context, messageTemplates, id),
  }),

  defineWriteRoute({
    ...messageEndpoints.issueTelegramLink,
    summary: "Issue the single-use link that connects a client to the organisation's bot",
    permission: ['clients.edit', 'orders.edit'],
    write: (context, { params }) => issueTelegramLink(context, params.id),
    read: getTelegramLink,
  }),

  defineWriteRoute({
    ...messageEndpoints.unlinkTelegramChat,
    summary: "Disconnect a client from the organisation's bot",
    permission: 'clients.edit',
    write: (context, { params }) => unlinkTelegramChat(context, params.id),
    read: getVisibleClient,
  }),
];
