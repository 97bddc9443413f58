import { randomUUID } from 'node:crypto';
import { calculateQtyToOrder } from '@domkrat/core/orders/supplyStatus';
import type {
  CreateSupplierOrderInput,
  SupplierOrderChanges,
  SupplierOrderLine,
  SupplierOrderStatus,
  SupplyLine,
} from '@domkrat/core/suppliers/schemas';
import { isSupplierOrderEditable } from '@domkrat/core/suppliers/supplierRules';
import { max } from 'drizzle-orm';
import { difference, differenceBy, uniq } from 'es-toolkit';
import type { TenantContext, TenantWriteContext, WriteContext } from '../../context';
import { matchRow, matchTenant } from '../../database/conditions';
import { listRowsByIds } from '../../database/rowsById';
import { items } from '../../database/schema/stock';
import { supplierOrders, type SupplierOrderRow } from '../../database/schema/suppliers';
import { ConflictError, NotFoundError } from '../../errors';
import { refreshLineSupply } from '../orderLines/refreshLineSupply';
import { assertLinesAwaited } from './awaitedLines';
import { getSupplierOrder } from './queries';

const REACHABLE_STATUSES: Record<SupplierOrderStatus, SupplierOrderStatus[]> = {
  draft: ['draft', 'sent'],
  sent: ['sent', 'received'],
  received: ['received'],
};

function listItemIds(lines: readonly SupplyLine[]): string[] {
  return uniq(lines.map((line) => line.item_id));
}

async function buildOrderLines(
  context: TenantContext,
  lines: SupplyLine[],
): Promise<SupplierOrderLine[]> {
  const itemIds = listItemIds(lines);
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
  context: WriteContext,
  { id = randomUUID(), ...fields }: CreateSupplierOrderInput,
): Promise<string> {
  const lines = await buildOrderLines(context, fields.lines);
  await assertLinesAwaited(context, lines, calculateQtyToOrder);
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
  await refreshLineSupply(context, listItemIds(lines));
  return id;
}

/** Setting the status `received` closes an order whose remaining goods will not arrive. */
export async function updateSupplierOrder(
  context: WriteContext,
  id: string,
  changes: SupplierOrderChanges,
): Promise<string> {
  const order = await getSupplierOrder(context, id);
  const { status = order.status, comment, expected_at } = changes;

  if (!REACHABLE_STATUSES[order.status].includes(status)) {
    throw new ConflictError(
      'supplier_order_locked',
      `Supplier order ${id} cannot change status from ${order.status} to ${status}`,
    );
  }
  if (changes.lines) {
    assertEditable(order);
  }

  const lines = changes.lines ? await buildOrderLines(context, changes.lines) : order.lines;
  // A draft reserves nothing, so all its lines are checked again when it is sent.
  const isBeingSent = order.status === 'draft' && status === 'sent';
  const addedLines = differenceBy(lines, order.lines, (line) => line.order_line_id);
  await assertLinesAwaited(context, isBeingSent ? lines : addedLines, calculateQtyToOrder);

  await context.database
    .update(supplierOrders)
    .set({ status, comment, expected_at, lines })
    .where(matchRow(context, supplierOrders, id));
  await refreshLineSupply(context, listItemIds([...order.lines, ...lines]));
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
  await refreshLineSupply(context, listItemIds(order.lines));
  context.auditEvents.push({
    action: 'supplier_order.deleted',
    entity_id: id,
    details: { number: order.number },
  });
  return id;
}
