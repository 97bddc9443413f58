import { buildRequest, type ReadRequest } from '@domkrat/core/api/buildRequest';
import { supplierEndpoints } from '@domkrat/core/suppliers/endpoints';
import type { ReturnableLine } from '@domkrat/core/suppliers/schemas';

export function buildListReturnableLinesRequest(
  supplierId: string,
  itemId: string,
): ReadRequest<ReturnableLine[]> {
  return buildRequest(supplierEndpoints.listReturnableLines, {
    params: { id: supplierId },
    query: { item_id: itemId },
  });
}
