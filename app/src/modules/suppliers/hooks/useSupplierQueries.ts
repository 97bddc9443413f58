import type { SupplierEntry, SupplierOrder } from '@domkrat/core/suppliers/schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ServerList, useServerList, useServerQuery } from '../../../api/useServerQuery';
import {
  buildGetSupplierOrderRequest,
  buildListSupplierOrdersRequest,
} from '../services/supplierOrderRequests';
import {
  buildGetSupplierEntryRequest,
  buildListSupplierEntriesRequest,
} from '../services/supplierRequests';

const MAX_DELIVERY_COUNT = 200;

export function useSupplierEntryList(supplierId: string): ServerList<SupplierEntry> {
  return useServerList(buildListSupplierEntriesRequest(supplierId));
}

export function useSupplierEntryQuery(entryId: string): UseQueryResult<SupplierEntry> {
  return useServerQuery(buildGetSupplierEntryRequest(entryId));
}

export function useSupplierOrderList(supplierId?: string): ServerList<SupplierOrder> {
  return useServerList(buildListSupplierOrdersRequest(supplierId));
}

export function useSupplierOrderQuery(orderId: string): UseQueryResult<SupplierOrder> {
  return useServerQuery(buildGetSupplierOrderRequest(orderId));
}

export function useDeliveryList(order: SupplierOrder): ServerList<SupplierEntry> {
  return useServerList(
    buildListSupplierEntriesRequest(order.supplier_id, {
      supplier_order_id: order.id,
      limit: MAX_DELIVERY_COUNT,
    }),
  );
}
