import type { SaveTemplateInput } from '@domkrat/core/messages/schemas';
import type { OnlineWriteRequest } from '../../../sync/onlineWrites';

export function buildNotifyReadyRequest(orderId: string): OnlineWriteRequest {
  return { method: 'post', path: `/orders/${orderId}/notify-ready`, orderId };
}

export function buildReminderRequest(orderId: string): OnlineWriteRequest {
  return { method: 'post', path: `/orders/${orderId}/instalment-plan/remind`, orderId };
}

export function buildSaveTemplateRequest(input: SaveTemplateInput): OnlineWriteRequest {
  return { method: 'put', path: '/message-templates', body: input };
}

export function buildTelegramLinkRequest(clientId: string): OnlineWriteRequest {
  return { method: 'post', path: `/clients/${clientId}/telegram-link` };
}

export function buildTelegramUnlinkRequest(clientId: string): OnlineWriteRequest {
  return { method: 'delete', path: `/clients/${clientId}/telegram-chat` };
}
