import type { SupplierEntryLine, SupplyLine } from '@domkrat/core/suppliers/schemas';
import { listOutstandingLines } from '@domkrat/core/suppliers/supplierRules';
import { allocateSupplies } from '@domkrat/core/suppliers/supplyAllocation';
import { and, eq, not } from 'drizzle-orm';
import { compact, differenceBy, uniq } from 'es-toolkit';
import type { TenantContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import {
  supplierOrders,
  type SupplierEntryRow,
  type SupplierOrderRow,
} from '../../database/schema/suppliers';

export function listSentOrders(
  context: TenantContext,
  supplierId: string,
): Promise<SupplierOrderRow[]> {
  return context.database
    .select()
    .from(supplierOrders)
    .where(
      and(
        matchTenant(context, supplierOrders),
        eq(supplierOrders.supplier_id, supplierId),
        eq(supplierOrders.status, 'sent'),
        not(supplierOrders.archived),
      ),
    )
    .orderBy(supplierOrders.number);
}

/** The items of `replacedEntry` arrived earlier, so they deliver only the orders that it delivered. */
function listDeliverableLines(
  order: SupplierOrderRow,
  replacedEntry: SupplierEntryRow | undefined,
): SupplyLine[] {
  const lines = listOutstandingLines(order);
  const isUnrelatedOrder =
    replacedEntry?.supplier_id === order.supplier_id &&
    !listDeliveredOrderIds(replacedEntry).includes(order.id);

  return isUnrelatedOrder
    ? differenceBy(lines, replacedEntry.lines, (line) => line.item_id)
    : lines;
}

/** Distributes received lines over what the supplier's sent orders have yet to deliver. */
export async function addDeliveries(
  context: TenantContext,
  supplierId: string,
  lines: readonly SupplierEntryLine[],
  replacedEntry: SupplierEntryRow | undefined,
): Promise<SupplierEntryLine[]> {
  const outstandingLines = (await listSentOrders(context, supplierId)).flatMap((order) =>
    listDeliverableLines(order, replacedEntry).map((line) => ({
      ...line,
      supplier_order_id: order.id,
    })),
  );

  return allocateSupplies(lines, outstandingLines).map(({ demand: line, supplies }) => {
    const deliveries = supplies.map(({ supplier_order_id, qty }) => ({ supplier_order_id, qty }));
    return deliveries.length > 0 ? { ...line, deliveries } : line;
  });
}

export function listDeliveredOrderIds(entry: SupplierEntryRow): string[] {
  const deliveries = entry.lines.flatMap((line) => line.deliveries ?? []);
  return uniq(compact([entry, ...deliveries].map((delivery) => delivery.supplier_order_id)));
}

/** Returns the entry's lines with the quantities that belong to the supplier order. */
export function listDeliveredLines(entry: SupplierEntryRow, orderId: string): SupplierEntryLine[] {
  if (entry.supplier_order_id === orderId) {
    return entry.lines;
  }

  return entry.lines.flatMap((line) =>
    (line.deliveries ?? [])
      .filter((delivery) => delivery.supplier_order_id === orderId)
      .map(({ qty }) => ({ ...line, qty })),
  );
}
