import {
  buildRequest,
  type ApiRequest,
  type ListRequest,
  type ReadRequest,
  type WriteRequest,
} from '@domkrat/core/api/buildRequest';
import { supplierEndpoints } from '@domkrat/core/suppliers/endpoints';
import type {
  CreateSupplierOrderInput,
  SupplierOrder,
  SupplierOrderChanges,
  SupplyLine,
} from '@domkrat/core/suppliers/schemas';

/** Without `supplierId` it lists the open orders of all suppliers. */
export function buildListSupplierOrdersRequest(supplierId?: string): ListRequest<SupplierOrder> {
  const query = supplierId ? { supplier_id: supplierId } : { is_open: 'true' };

  return buildRequest(supplierEndpoints.listSupplierOrders, { query });
}

export function buildGetSupplierOrderRequest(id: string): ReadRequest<SupplierOrder> {
  return buildRequest(supplierEndpoints.getSupplierOrder, { params: { id } });
}

export function buildExportSupplierOrderRequest(id: string): ApiRequest {
  return buildRequest(supplierEndpoints.exportSupplierOrder, { params: { id } });
}

export function buildListReorderLinesRequest(): ReadRequest<SupplyLine[]> {
  return buildRequest(supplierEndpoints.listReorderLines, {});
}

export function buildCreateSupplierOrderRequest(
  body: CreateSupplierOrderInput,
): WriteRequest<SupplierOrder> {
  return buildRequest(supplierEndpoints.createSupplierOrder, { body });
}

export function buildUpdateSupplierOrderRequest(
  id: string,
  changes: SupplierOrderChanges,
): WriteRequest<SupplierOrder> {
  return buildRequest(supplierEndpoints.updateSupplierOrder, {
    params: { id },
    body: { changed_fields: changes },
  });
}

export function buildDeleteSupplierOrderRequest(id: string): WriteRequest {
  return buildRequest(supplierEndpoints.deleteSupplierOrder, { params: { id } });
}
