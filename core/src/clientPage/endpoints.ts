import type { Endpoints } from '../api/endpoint';
import { messageLogSchema } from '../messages/schemas';
import { orderLinkSchema } from '../recommendations/schemas';

export const clientPageEndpoints = {
  issueOrderLink: {
    method: 'post',
    path: '/orders/:id/links',
    envelope: 'write',
    response: orderLinkSchema,
  },
  sendOrderLink: {
    method: 'post',
    path: '/orders/:id/send-link',
    envelope: 'write',
    response: messageLogSchema,
  },
} as const satisfies Endpoints;
