import type { SupplyLine } from '@domkrat/core/suppliers/schemas';
import { and, getTableColumns, inArray, sql } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import type { TenantContext, WriteContext } from '../../context';
import { matchReference, matchTenant } from '../../database/conditions';
import { listRowsByIds } from '../../database/rowsById';
import { orderLines, workOrders, type OrderLineRow } from '../../database/schema/orders';
import { ConflictError, ValidationError } from '../../errors';
import { assertLineDeleted } from '../orders/deleteLine';

/** Returns the lines of active orders that have a shortfall, oldest first. */
export function listAwaitedLines(context: TenantContext): Promise<OrderLineRow[]> {
  return context.database
    .select(getTableColumns(orderLines))
    .from(orderLines)
    .innerJoin(workOrders, matchReference(orderLines, orderLines.order_id, workOrders))
    .where(
      and(
        matchTenant(context, orderLines),
        sql`${orderLines.shortfall_qty} > 0`,
        inArray(workOrders.status, ['open', 'ready']),
      ),
    )
    .orderBy(orderLines.sequence);
}

/** Refuses to buy for an order line that is deleted, or whose required quantity is 0. */
export async function assertLinesAwaited(
  context: WriteContext,
  lines: readonly Pick<SupplyLine, 'item_id' | 'order_line_id'>[],
  getRequiredQty: (line: OrderLineRow) => number,
): Promise<void> {
  const rows = await listRowsByIds(
    context,
    orderLines,
    compact(lines.map((line) => line.order_line_id)),
  );

  for (const { item_id, order_line_id } of lines) {
    if (!order_line_id) continue;

    const row = rows.find(({ id }) => id === order_line_id);
    if (!row) {
      await assertLineDeleted(context, null, order_line_id);
    } else if (row.item_id !== item_id) {
      throw new ValidationError(
        'invalid_value',
        `Order line ${order_line_id} has item_id ${row.item_id}, expected ${item_id}`,
      );
    }

    if (!row || getRequiredQty(row) === 0) {
      throw new ConflictError(
        'part_not_awaited',
        `Order line ${order_line_id} is deleted, or its shortfall is already covered`,
      );
    }
  }
}
