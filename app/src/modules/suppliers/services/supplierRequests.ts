import {
  buildRequest,
  type ListRequest,
  type ReadRequest,
  type WriteRequest,
} from '@domkrat/core/api/buildRequest';
import { supplierEndpoints } from '@domkrat/core/suppliers/endpoints';
import type {
  CreateSupplierInput,
  GoodsReceiptInput,
  Supplier,
  SupplierEntry,
  SupplierEntryQuery,
  SupplierOpeningDebtInput,
  SupplierPaymentInput,
  SupplyDocumentInput,
  UpdateSupplierInput,
} from '@domkrat/core/suppliers/schemas';

export function buildCreateSupplierRequest(body: CreateSupplierInput): WriteRequest<Supplier> {
  return buildRequest(supplierEndpoints.createSupplier, { body });
}

export function buildUpdateSupplierRequest({
  id,
  ...body
}: UpdateSupplierInput & { id: string }): WriteRequest<Supplier> {
  return buildRequest(supplierEndpoints.updateSupplier, { params: { id }, body });
}

export function buildListSupplierEntriesRequest(
  supplierId: string,
  query: Partial<SupplierEntryQuery> = {},
): ListRequest<SupplierEntry> {
  return buildRequest(supplierEndpoints.listSupplierEntries, { params: { id: supplierId }, query });
}

export function buildGetSupplierEntryRequest(id: string): ReadRequest<SupplierEntry> {
  return buildRequest(supplierEndpoints.getSupplierEntry, { params: { id } });
}

export function buildGoodsReceiptRequest(body: GoodsReceiptInput): WriteRequest {
  return buildRequest(supplierEndpoints.receiveGoods, { body });
}

export function buildSupplierReturnRequest(body: SupplyDocumentInput): WriteRequest {
  return buildRequest(supplierEndpoints.returnGoods, { body });
}

export function buildSupplierPaymentRequest(body: SupplierPaymentInput): WriteRequest {
  return buildRequest(supplierEndpoints.paySupplier, { body });
}

export function buildOpeningDebtRequest(body: SupplierOpeningDebtInput): WriteRequest {
  return buildRequest(supplierEndpoints.recordOpeningDebt, { body });
}

export function buildReverseSupplierEntryRequest(id: string): WriteRequest {
  return buildRequest(supplierEndpoints.reverseSupplierEntry, { params: { id } });
}
