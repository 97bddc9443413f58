import type { ListResponse } from '@domkrat/core/api/envelope';
import { buildSearchKey } from '@domkrat/core/common/search';
import type { SupplierEntryQuery, SupplierOrderQuery } from '@domkrat/core/suppliers/schemas';
import { and, eq, isNull, ne, not, or, sql, type SQL } from 'drizzle-orm';
import type { TenantContext } from '../../context';
import { matchRow, matchTenant } from '../../database/conditions';
import { createPagination } from '../../database/pagination';
import { getRowById } from '../../database/rowsById';
import {
  supplierEntries,
  supplierOrders,
  suppliers,
  type SupplierEntryRow,
  type SupplierOrderRow,
  type SupplierRow,
} from '../../database/schema/suppliers';
import { NotFoundError } from '../../errors';

/** Excludes reversed entries and their reversals. */
export const effectiveEntryCondition = and(
  isNull(supplierEntries.reversed_at),
  isNull(supplierEntries.reversed_entry_id),
);

export function getSupplier(context: TenantContext, id: string): Promise<SupplierRow> {
  return getRowById(context, suppliers, id);
}

export async function getSupplierOrder(
  context: TenantContext,
  id: string,
): Promise<SupplierOrderRow> {
  const [order] = await context.database
    .select()
    .from(supplierOrders)
    .where(and(matchRow(context, supplierOrders, id), not(supplierOrders.archived)));
  if (!order) {
    throw new NotFoundError('Supplier order', id);
  }
  return order;
}

export async function listSupplierOrders(
  context: TenantContext,
  query: SupplierOrderQuery,
): Promise<ListResponse<SupplierOrderRow>> {
  const pagination = createPagination(query, supplierOrders.number, supplierOrders.id);

  const rows = await context.database
    .select()
    .from(supplierOrders)
    .where(
      and(
        matchTenant(context, supplierOrders),
        not(supplierOrders.archived),
        query.supplier_id ? eq(supplierOrders.supplier_id, query.supplier_id) : undefined,
        query.is_open ? ne(supplierOrders.status, 'received') : undefined,
        pagination.condition,
      ),
    )
    .orderBy(...pagination.order)
    .limit(pagination.rowLimit);
  return pagination.buildPage(rows);
}

export function getSupplierEntry(context: TenantContext, id: string): Promise<SupplierEntryRow> {
  return getRowById(context, supplierEntries, id);
}

/** Selects the entries that deliver a supplier order, wholly or in some of their lines. */
export function matchOrderDelivery(orderId: string): SQL | undefined {
  const lines = JSON.stringify([{ deliveries: [{ supplier_order_id: orderId }] }]);
  return or(
    eq(supplierEntries.supplier_order_id, orderId),
    sql`${supplierEntries.lines} @> ${lines}::jsonb`,
  );
}

export function matchInvoice(invoiceNumber: string): SQL | undefined {
  return and(
    eq(supplierEntries.invoice_key, buildSearchKey([invoiceNumber])),
    ne(supplierEntries.invoice_key, ''),
    effectiveEntryCondition,
  );
}

export async function listSupplierEntries(
  context: TenantContext,
  supplierId: string,
  { supplier_order_id, invoice_no, ...pageQuery }: SupplierEntryQuery,
): Promise<ListResponse<SupplierEntryRow>> {
  const supplier = await getSupplier(context, supplierId);
  const pagination = createPagination(pageQuery, supplierEntries.sequence, supplierEntries.id);

  const rows = await context.database
    .select()
    .from(supplierEntries)
    .where(
      and(
        matchTenant(context, supplierEntries),
        eq(supplierEntries.supplier_id, supplier.id),
        supplier_order_id ? matchOrderDelivery(supplier_order_id) : undefined,
        invoice_no ? matchInvoice(invoice_no) : undefined,
        pagination.condition,
      ),
    )
    .orderBy(...pagination.order)
    .limit(pagination.rowLimit);
  return pagination.buildPage(rows);
}
