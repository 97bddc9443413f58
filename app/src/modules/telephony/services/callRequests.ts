import type { WriteRequest } from '@domkrat/core/api/buildRequest';

export function buildSetReturnedRequest(callId: string, is_returned: boolean): WriteRequest {
  return { method: 'put', path: `/calls/${callId}/returned`, body: { is_returned } };
}
