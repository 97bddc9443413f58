import type { ListResponse } from '@domkrat/core/api/envelope';
import { buildSearchKey } from '@domkrat/core/common/search';
import type { SupplierEntryQuery, SupplierOrderQuery } from '@domkrat/core/suppliers/schemas';
import { and, eq, isNull, ne, not, type SQL } from 'drizzle-orm';
import type { TenantContext } from '../../context';
import { matchRow, matchTenant } from '../../database/conditions';
import { defineRowsByIdQuery } from '../../database/defineRowsByIdQuery';
import { createPagination } from '../../database/pagination';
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

export const listSuppliersByIds = defineRowsByIdQuery(suppliers);

export async function getSupplier(context: TenantContext, id: string): Promise<SupplierRow> {
  const [supplier] = await listSuppliersByIds(context, [id]);
  if (!supplier) {
    throw new NotFoundError('Supplier', id);
  }
  return supplier;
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

export async function getSupplierEntry(
  context: TenantContext,
  id: string,
): Promise<SupplierEntryRow> {
  const [entry] = await context.database
    .select()
    .from(supplierEntries)
    .where(matchRow(context, supplierEntries, id));
  if (!entry) {
    throw new NotFoundError('Supplier entry', id);
  }
  return entry;
}

function matchInvoice(invoiceNumber: string): SQL | undefined {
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
        supplier_order_id ? eq(supplierEntries.supplier_order_id, supplier_order_id) : undefined,
        invoice_no ? matchInvoice(invoice_no) : undefined,
        pagination.condition,
      ),
    )
    .orderBy(...pagination.order)
    .limit(pagination.rowLimit);
  return pagination.buildPage(rows);
}
