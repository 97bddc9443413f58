import type { OnlineWriteRequest } from '../../../sync/onlineWrites';

export function buildCancelOrderRequest(orderId: string, reason: string): OnlineWriteRequest {
  return { method: 'post', path: `/orders/${orderId}/cancel`, body: { reason }, orderId };
}
