// A part that an order awaits has left the records but has not arrived, so a count ignores it.
import { sumQuantities } from '@domkrat/core/common/quantity';
import type { CountInput } from '@domkrat/core/stock/stocktakeSchemas';
import { and, gt, inArray, isNotNull, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import type { TenantContext } from '../../context';
import { matchAny, matchReference, matchTenant } from '../../database/conditions';
import { orderLines, workOrders } from '../../database/schema/orders';
import { items } from '../../database/schema/stock';
import {
  allocatedLotCondition,
  stockAllocations,
  stockLots,
} from '../../database/schema/stockLots';
import { supplierEntries, supplierOrders } from '../../database/schema/suppliers';
import type { StockMovementInput } from './insertMovements';
import type { ItemBalance } from './itemBalances';
import { isAfterCount } from './stockTime';

/** True when an order takes a part that is known to be bought for it. */
export function isPlannedPurchase(item: ItemBalance, movement: StockMovementInput): boolean {
  return (
    movement.source === 'order' &&
    (item.is_made_to_order || typeof movement.expected_cost === 'number')
  );
}

/** True while a sent supplier order lists the item. */
export function matchOrderedItem(context: TenantContext, itemId: SQLWrapper): SQL<boolean> {
  return sql`exists (
    select from ${supplierOrders}
    where ${matchTenant(context, supplierOrders)} and ${supplierOrders.status} = 'sent'
      and not ${supplierOrders.archived}
      and ${supplierOrders.lines} @> jsonb_build_array(jsonb_build_object('item_id', ${itemId}))
  )`;
}

/**
 * Returns, by item id, the shortfall at `counted_at` of the lines that were unfinished then and
 * have an `expected_cost`, a made-to-order item or a supplier order.
 */
export async function sumAwaitedQuantities(
  context: TenantContext,
  counts: readonly Required<CountInput>[],
): Promise<Map<string, number>> {
  if (counts.length === 0) {
    return new Map();
  }

  const itemIds = counts.map(({ item_id }) => item_id);
  const [firstCountedAt = context.now] = counts.map(({ counted_at }) => counted_at).sort();

  const allocations = await context.database
    .select({
      item_id: stockAllocations.item_id,
      qty: stockAllocations.qty,
      covered_at: stockLots.at,
      closed_at: workOrders.closed_at,
    })
    .from(workOrders)
    .innerJoin(orderLines, matchReference(orderLines, orderLines.order_id, workOrders))
    .innerJoin(
      stockAllocations,
      matchReference(stockAllocations, stockAllocations.origin_id, orderLines),
    )
    .innerJoin(items, matchReference(orderLines, orderLines.item_id, items))
    .leftJoin(stockLots, allocatedLotCondition)
    .leftJoin(supplierEntries, matchReference(stockLots, stockLots.ref_id, supplierEntries))
    .where(
      and(
        matchTenant(context, workOrders),
        or(
          inArray(workOrders.status, ['open', 'ready']),
          and(sql`${workOrders.status} = 'closed'`, gt(workOrders.closed_at, firstCountedAt)),
        ),
        matchAny(orderLines.item_id, itemIds),
        or(
          isNotNull(orderLines.expected_cost),
          items.is_made_to_order,
          isNotNull(supplierEntries.supplier_order_id),
          matchOrderedItem(context, orderLines.item_id),
        ),
      ),
    );
  const allocationsByItemId = groupBy(allocations, ({ item_id }) => item_id);

  return new Map(
    counts.map(({ item_id, counted_at }) => {
      const awaitedQuantities = (allocationsByItemId[item_id] ?? [])
        .filter(
          ({ covered_at }) => covered_at === null || isAfterCount(context, covered_at, counted_at),
        )
        .filter(
          ({ closed_at }) => closed_at === null || isAfterCount(context, closed_at, counted_at),
        )
        .map(({ qty }) => qty);
      return [item_id, sumQuantities(awaitedQuantities)];
    }),
  );
}
