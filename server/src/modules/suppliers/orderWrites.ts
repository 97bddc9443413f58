import { randomUUID } from 'node:crypto';
import type {
  SupplierOrderChanges,
  SupplierOrderLine,
  SupplierOrderStatus,
  SupplyDocumentInput,
  SupplyLine,
} from '@domkrat/core/suppliers/schemas';
import { isSupplierOrderEditable } from '@domkrat/core/suppliers/supplierRules';
import { max } from 'drizzle-orm';
import { difference } from 'es-toolkit';
import type { TenantContext, TenantWriteContext } from '../../context';
import { matchRow, matchTenant } from '../../database/conditions';
import { listRowsByIds } from '../../database/rowsById';
import { items } from '../../database/schema/stock';
import { supplierOrders, type SupplierOrderRow } from '../../database/schema/suppliers';
import { ConflictError, NotFoundError } from '../../errors';
import { getSupplierOrder } from './queries';

const REACHABLE_STATUSES: Record<SupplierOrderStatus, SupplierOrderStatus[]> = {
  draft: ['draft', 'sent'],
  sent: ['sent', 'received'],
  received: ['received'],
};

async function buildOrderLines(
  context: TenantContext,
  lines: SupplyLine[],
): Promise<SupplierOrderLine[]> {
  const itemIds = lines.map((line) => line.item_id);
  const existingIds = (await listRowsByIds(context, items, itemIds)).map((item) => item.id);

  const [missingId] = difference(itemIds, existingIds);
  if (missingId) {
    throw new NotFoundError('Item', missingId);
  }
  return lines.map((line) => ({ ...line, received_qty: 0 }));
}

function assertEditable(order: SupplierOrderRow): void {
  if (!isSupplierOrderEditable(order)) {
    throw new ConflictError(
      'supplier_order_locked',
      `Supplier order ${order.id} has a delivery or status received`,
    );
  }
}

export async function createSupplierOrder(
  context: TenantWriteContext,
  { id = randomUUID(), ...fields }: SupplyDocumentInput,
): Promise<string> {
  const lines = await buildOrderLines(context, fields.lines);
  const [lastOrder] = await context.database
    .select({ number: max(supplierOrders.number) })
    .from(supplierOrders)
    .where(matchTenant(context, supplierOrders));

  await context.database.insert(supplierOrders).values({
    ...fields,
    org_id: context.organisation.id,
    id,
    number: (lastOrder?.number ?? 0) + 1,
    lines,
    created_at: context.now,
  });
  return id;
}

/** Setting the status `received` closes an order whose remaining goods will not arrive. */
export async function updateSupplierOrder(
  context: TenantWriteContext,
  id: string,
  changes: SupplierOrderChanges,
): Promise<string> {
  const order = await getSupplierOrder(context, id);
  const { status = order.status, comment } = changes;

  if (!REACHABLE_STATUSES[order.status].includes(status)) {
    throw new ConflictError(
      'supplier_order_locked',
      `Supplier order ${id} cannot change status from ${order.status} to ${status}`,
    );
  }
  if (changes.lines) {
    assertEditable(order);
  }

  const lines = changes.lines && (await buildOrderLines(context, changes.lines));
  await context.database
    .update(supplierOrders)
    .set({ status, comment, lines })
    .where(matchRow(context, supplierOrders, id));
  return id;
}

export async function deleteSupplierOrder(
  context: TenantWriteContext,
  id: string,
): Promise<string> {
  const order = await getSupplierOrder(context, id);
  assertEditable(order);

  await context.database
    .update(supplierOrders)
    .set({ archived: true })
    .where(matchRow(context, supplierOrders, id));
  context.auditEvents.push({
    action: 'supplier_order.deleted',
    entity_id: id,
    details: { number: order.number },
  });
  return id;
}
