import type { OnlineWriteRequest } from '../../../sync/onlineWrites';

export function buildIssueLinkRequest(orderId: string): OnlineWriteRequest {
  return { method: 'post', path: `/orders/${orderId}/links`, orderId };
}

export function buildSendLinkRequest(orderId: string): OnlineWriteRequest {
  return { method: 'post', path: `/orders/${orderId}/send-link`, orderId };
}
