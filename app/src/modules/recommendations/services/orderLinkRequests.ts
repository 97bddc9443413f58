import { buildRequest } from '@domkrat/core/api/buildRequest';
import { clientPageEndpoints } from '@domkrat/core/clientPage/endpoints';
import type { OrderLink } from '@domkrat/core/recommendations/schemas';
import type { OnlineWriteRequest } from '../../../sync/onlineWrites';

export function buildIssueLinkRequest(orderId: string): OnlineWriteRequest<OrderLink> {
  return {
    ...buildRequest(clientPageEndpoints.issueOrderLink, { params: { id: orderId } }),
    orderId,
  };
}
