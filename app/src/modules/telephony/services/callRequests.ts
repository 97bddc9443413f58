import { buildRequest, type WriteRequest } from '@domkrat/core/api/buildRequest';
import { telephonyEndpoints } from '@domkrat/core/telephony/endpoints';

export function buildSetReturnedRequest(callId: string, is_returned: boolean): WriteRequest {
  return buildRequest(telephonyEndpoints.setCallReturned, {
    params: { id: callId },
    body: { is_returned },
  });
}
