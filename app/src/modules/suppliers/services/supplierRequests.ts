import type { WriteRequest } from '@domkrat/core/api/buildRequest';
import type {
  CreateSupplierInput,
  GoodsReceiptInput,
  SupplierOrderChanges,
  SupplierPaymentInput,
  SupplyDocumentInput,
  UpdateSupplierInput,
} from '@domkrat/core/suppliers/schemas';

export function buildCreateSupplierRequest(body: CreateSupplierInput): WriteRequest {
  return { method: 'post', path: '/suppliers', body };
}

export function buildUpdateSupplierRequest({
  id,
  ...body
}: UpdateSupplierInput & { id: string }): WriteRequest {
  return { method: 'patch', path: `/suppliers/${id}`, body };
}

export function buildCreateOrderRequest(body: SupplyDocumentInput): WriteRequest {
  return { method: 'post', path: '/supplier-orders', body };
}

export function buildUpdateOrderRequest(id: string, changes: SupplierOrderChanges): WriteRequest {
  return { method: 'patch', path: `/supplier-orders/${id}`, body: { changed_fields: changes } };
}

export function buildDeleteOrderRequest(id: string): WriteRequest {
  return { method: 'delete', path: `/supplier-orders/${id}` };
}

export function buildGoodsReceiptRequest(body: GoodsReceiptInput): WriteRequest {
  return { method: 'post', path: '/goods-receipts', body };
}

export function buildReturnRequest(body: SupplyDocumentInput): WriteRequest {
  return { method: 'post', path: '/supplier-returns', body };
}

export function buildSupplierPaymentRequest(body: SupplierPaymentInput): WriteRequest {
  return { method: 'post', path: '/supplier-payments', body };
}

export function buildReverseSupplierEntryRequest(id: string): WriteRequest {
  return { method: 'post', path: `/supplier-entries/${id}/reverse` };
}
