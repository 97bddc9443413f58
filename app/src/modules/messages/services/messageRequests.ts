import { buildRequest, type ListRequest, type WriteRequest } from '@domkrat/core/api/buildRequest';
import { clientPageEndpoints } from '@domkrat/core/clientPage/endpoints';
import { messageEndpoints } from '@domkrat/core/messages/endpoints';
import type {
  MessageLog,
  MessageStatus,
  SaveTemplateInput,
  TelegramLink,
} from '@domkrat/core/messages/schemas';
import type { OnlineWriteRequest } from '../../../sync/onlineWrites';
import type { OrderTemplateName } from '../model/orderTemplateName';

const ORDER_MESSAGE_ENDPOINTS = {
  car_ready: messageEndpoints.notifyCarReady,
  instalment_reminder: messageEndpoints.remindAboutInstalment,
  order_link: clientPageEndpoints.sendOrderLink,
};

export function buildOrderMessageRequest(
  orderId: string,
  template: OrderTemplateName,
): OnlineWriteRequest<MessageLog> {
  return {
    ...buildRequest(ORDER_MESSAGE_ENDPOINTS[template], { params: { id: orderId } }),
    orderId,
  };
}

export function buildListMessagesRequest(
  status: MessageStatus | undefined,
): ListRequest<MessageLog> {
  return buildRequest(messageEndpoints.listMessages, { query: { status } });
}

export function buildListClientMessagesRequest(clientId: string): ListRequest<MessageLog> {
  return buildRequest(messageEndpoints.listClientMessages, { params: { id: clientId }, query: {} });
}

export function buildSaveTemplateRequest(body: SaveTemplateInput): WriteRequest {
  return buildRequest(messageEndpoints.saveTemplate, { body });
}

export function buildTelegramLinkRequest(clientId: string): WriteRequest<TelegramLink> {
  return buildRequest(messageEndpoints.issueTelegramLink, { params: { id: clientId } });
}

export function buildTelegramUnlinkRequest(clientId: string): WriteRequest {
  return buildRequest(messageEndpoints.unlinkTelegramChat, { params: { id: clientId } });
}
